import type en from '../en/reports';
import type { Translation } from '../translation';

export default {
  year: '{{year}}年',
  quarter: '{{year}}年第{{quarter}}季度',
  wholeYear: '{{year}}年全年',
  empty: '还没有报告',
  emptyDetail: '第一次复盘或开启信件后，就会有当季和当年的报告。',
  byReviewDay: '复盘按写下的那一天归类，与到期日无关；仍然逾期的按到期日归类。',
  opened: '开启 {{count}} 封信',
  highlights: { satisfaction: '最满意', regret: '最后悔' },
  card: {
    year: '我这一年的决定',
    quarter: '我这一季的决定',
    onTime: '按时复盘',
    due: '到期 {{count}} 次，按时 {{part}} 次',
    average: '来自 {{count}} 次评分',
    written: '写于{{date}}',
  },
  quotes: {
    title: '引用信件',
    none: '不引用',
    chosen: '已选 {{part}} 封，最多 {{total}} 封',
    note: '只有你选中的已开启的信会出现在卡片上。',
  },
  yearbook: {
    years: '年份',
    opened: '{{count}} 封来自过去自己的信',
    waited: '封存 {{count}} 天后，于{{date}}开启',
    empty: '每开启一封信，那一年的年鉴就多一页。',
  },
} satisfies Translation<typeof en>;
