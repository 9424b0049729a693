import type en from '../en/letterBox';
import type { Translation } from '../translation';

export default {
  shelves: '要显示的信',
  sealed: '已封存',
  opened: '已开启',
  replies: '回信',
  sealedLetter: '封存的信',
  ready: '可以开启了',
  openedOn: '{{date}}开启',
  youWrote: '{{date}}，你写道',
  youReplied: '{{date}}，你回信',
  readAgain: '再读一遍',
  replay: '重温拆信',
  about: '{{action}}：{{title}}',
  photos: '{{count}} 张照片',
  voice: '语音',
  toDecisions: '查看你的决定',
  empty: {
    sealed: '没有封存的信',
    sealedDetail: '只要复盘日还没到，就可以从那个决定里给未来的自己写信。',
    opened: '还没有开启的信',
    openedDetail: '到了那天开启的信会留在这里，随时可以再读。',
    replies: '还没有回信',
    repliesDetail: '复盘时写下的“下次会怎么做”，就是你给这封信的回信。',
  },
  paper: {
    addressed: '致{{date}}的你',
    photo: '第 {{number}} 张照片，共 {{total}} 张',
    photoMissing: '这张照片不在这台设备上。',
    previous: '上一张',
    next: '下一张',
  },
} satisfies Translation<typeof en>;
