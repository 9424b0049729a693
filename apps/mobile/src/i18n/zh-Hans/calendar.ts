import type en from '../en/calendar';
import type { Translation } from '../translation';

export default {
  previous: '上个月',
  next: '下个月',
  previousYear: '上一年',
  nextYear: '下一年',
  logForDay: '记录一个在这天复盘的决定',
  showToday: '回到今天',
  nothingDue: '没有到期的复盘',
  pickMonth: '选择月份',
  hasReviewDays: '有复盘日',
  decidedThisDay: '这一天做的决定',
  reviewDay: { previous: '上一个复盘日', next: '下一个复盘日', none: '无' },
  marks: {
    waiting: '{{count}} 项待复盘',
    sealed: '{{count}} 封信待开启',
    reviewed: '{{count}} 项已复盘',
  },
  key: {
    waiting: '待复盘',
    sealed: '封存的信',
    reviewed: '已复盘',
  },
} satisfies Translation<typeof en>;
