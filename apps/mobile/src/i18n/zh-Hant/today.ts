import type en from '../en/today';
import type { Translation } from '../translation';

export default {
  newDecision: '新增決定',
  logDecision: '記下一個決定',
  reviewAll: '回顧所有到期項目',
  sections: { ready: '可以開啟', overdue: '已逾期', upcoming: '即將到來' },
  nothingNear: '未來 {{days}} 天沒有回顧。',
  later: '之後還有 {{count}} 項，最近在{{date}}',
  empty: {
    message: '還沒有決定，記下第一個吧',
    detail: '搬家、換工作、一筆大開銷，任何日後想回頭看看的事。',
    practice: '試拆一封練習信',
    steps: {
      decide: '寫下你的選擇和預期。',
      seal: '給未來的自己封存一封信。',
      open: '到了回顧日，開啟它，看看後來怎麼樣了。',
    },
  },
  hero: {
    letters: '過去的你寄來 {{count}} 封信',
    sealedOn: '封存於{{date}}',
    reviews: '有 {{count}} 次回顧在等你',
    noRush: '等你靜下來的時候就好。',
    dueInAll: '共有 {{count}} 次回顧在等你。',
    openLetter: '開啟你的信',
    writeReview: '寫下回顧',
    dayUnit: '天',
    untilLetter: '距離信件開啟',
    untilReview: '距離下次回顧',
    caughtUp: '都回顧完了',
    caughtUpDetail: '每個決定都已回頭看過。',
  },
  notices: { more: '還有 {{count}} 則提示', fewer: '收合' },
  row: { letterHere: '你的信到了', continue: '繼續回顧', important: '重要', sealed: '有一封待開啟的信' },
  all: {
    title: '所有決定',
    search: '搜尋',
    searchHint: '搜尋你的決定',
    clearSearch: '清除文字',
    status: '狀態',
    filters: { all: '全部', due: '待回顧', scheduled: '已安排', reviewed: '已回顧' },
    noMatch: '沒有符合的結果',
    noMatchDetail: '換個詞，或減少篩選條件。封存的信不會被搜尋。',
    showAll: '顯示全部',
  },
} satisfies Translation<typeof en>;
