import type en from '../en/letterBox';
import type { Translation } from '../translation';

export default {
  shelves: '要顯示的信',
  sealed: '已封存',
  opened: '已開啟',
  replies: '回信',
  sealedLetter: '封存的信',
  ready: '可以開啟了',
  openedOn: '{{date}}開啟',
  youWrote: '{{date}}，你寫道',
  youReplied: '{{date}}，你回信',
  readAgain: '再讀一遍',
  replay: '重溫拆信',
  about: '{{action}}：{{title}}',
  photos: '{{count}} 張照片',
  voice: '語音',
  toDecisions: '查看你的決定',
  empty: {
    sealed: '沒有封存的信',
    sealedDetail: '只要回顧日還沒到，就可以從那個決定裡寫信給未來的自己。',
    opened: '還沒有開啟的信',
    openedDetail: '到了那天開啟的信會留在這裡，隨時可以再讀。',
    replies: '還沒有回信',
    repliesDetail: '回顧時寫下的「下次會怎麼做」，就是你給這封信的回信。',
  },
  paper: {
    addressed: '致{{date}}的你',
    photo: '第 {{number}} 張照片，共 {{total}} 張',
    photoMissing: '這張照片不在這部裝置上。',
    previous: '上一張',
    next: '下一張',
  },
} satisfies Translation<typeof en>;
