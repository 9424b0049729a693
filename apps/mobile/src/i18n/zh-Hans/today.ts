import type en from '../en/today';
import type { Translation } from '../translation';

export default {
  newDecision: '新建决定',
  logDecision: '记下一个决定',
  reviewAll: '复盘全部到期项',
  sections: { ready: '可以开启', overdue: '已逾期', upcoming: '即将到来' },
  nothingNear: '未来 {{days}} 天没有复盘。',
  later: '之后还有 {{count}} 项，最近在{{date}}',
  empty: {
    message: '还没有决定，记下第一个吧',
    detail: '搬家、换工作、一笔大开销，任何日后想回头看看的事。',
    practice: '试拆一封练习信',
    steps: {
      decide: '写下你的选择和预期。',
      seal: '给未来的自己封存一封信。',
      open: '到了复盘日，开启它，看看后来怎样了。',
    },
  },
  hero: {
    letters: '过去的你寄来 {{count}} 封信',
    sealedOn: '封存于{{date}}',
    reviews: '有 {{count}} 次复盘在等你',
    noRush: '等你静下来的时候就好。',
    dueInAll: '共有 {{count}} 次复盘在等你。',
    openLetter: '开启你的信',
    writeReview: '写下复盘',
    dayUnit: '天',
    untilLetter: '距离信件开启',
    untilReview: '距离下次复盘',
    caughtUp: '都复盘完了',
    caughtUpDetail: '每个决定都已回头看过。',
  },
  notices: { more: '还有 {{count}} 条提示', fewer: '收起' },
  row: { letterHere: '你的信到了', continue: '继续复盘', important: '重要', sealed: '有一封待开启的信' },
  all: {
    title: '全部决定',
    search: '搜索',
    searchHint: '搜索你的决定',
    clearSearch: '清除文字',
    status: '状态',
    filters: { all: '全部', due: '待复盘', scheduled: '已安排', reviewed: '已复盘' },
    noMatch: '没有符合的结果',
    noMatchDetail: '换个词，或减少筛选条件。封存的信不会被搜索。',
    showAll: '显示全部',
  },
} satisfies Translation<typeof en>;
