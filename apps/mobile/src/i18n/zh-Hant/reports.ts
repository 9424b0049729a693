import type en from '../en/reports';
import type { Translation } from '../translation';

export default {
  year: '{{year}}年',
  quarter: '{{year}}年第{{quarter}}季',
  wholeYear: '{{year}}年全年',
  empty: '還沒有報告',
  emptyDetail: '第一次回顧或開啟信件後，就會有當季和當年的報告。',
  byReviewDay: '回顧依寫下的那一天歸類，與到期日無關；仍然逾期的依到期日歸類。',
  opened: '開啟 {{count}} 封信',
  highlights: { satisfaction: '最滿意', regret: '最後悔' },
  card: {
    year: '我這一年的決定',
    quarter: '我這一季的決定',
    onTime: '準時回顧',
    due: '到期 {{count}} 次，準時 {{part}} 次',
    average: '來自 {{count}} 次評分',
    written: '寫於{{date}}',
  },
  quotes: {
    title: '引用信件',
    none: '不引用',
    chosen: '已選 {{part}} 封，最多 {{total}} 封',
    note: '只有你選取的已開啟的信會出現在卡片上。',
  },
  yearbook: {
    years: '年份',
    opened: '{{count}} 封來自過去自己的信',
    waited: '封存 {{count}} 天後，於{{date}}開啟',
    empty: '每開啟一封信，那一年的年鑑就多一頁。',
  },
} satisfies Translation<typeof en>;
