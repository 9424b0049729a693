import type en from '../en/calendar';
import type { Translation } from '../translation';

export default {
  previous: '上個月',
  next: '下個月',
  showToday: '回到今天',
  nothingDue: '沒有到期的回顧',
  nextReviewDay: '下一個回顧日',
  logDetail: '它的回顧日會出現在這裡',
  marks: {
    waiting: '{{count}} 項待回顧',
    sealed: '{{count}} 封待開啟的信',
    reviewed: '{{count}} 項已回顧',
  },
  key: {
    waiting: '待回顧',
    sealed: '封存的信',
    reviewed: '已回顧',
  },
} satisfies Translation<typeof en>;
