import type en from '../en/calendar';
import type { Translation } from '../translation';

export default {
  previous: '上個月',
  next: '下個月',
  previousYear: '上一年',
  nextYear: '下一年',
  logForDay: '記錄一個在這天回顧的決定',
  showToday: '回到今天',
  nothingDue: '沒有到期的回顧',
  pickMonth: '選擇月份',
  hasReviewDays: '有回顧日',
  decidedThisDay: '這一天做的決定',
  reviewDay: { previous: '上一個回顧日', next: '下一個回顧日', none: '無' },
  marks: {
    waiting: '{{count}} 項待回顧',
    sealed: '{{count}} 封信待開啟',
    reviewed: '{{count}} 項已回顧',
  },
  key: {
    waiting: '待回顧',
    sealed: '封存的信',
    reviewed: '已回顧',
  },
} satisfies Translation<typeof en>;
