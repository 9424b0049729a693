import type { Stories } from './story';

export default {
  move: {
    title: '搬去里斯本',
    options: ['今年秋天就搬', '再留一年'],
    rationale: '租约到期了，工作也可以远程。',
    expectedOutcome: '到那时已有家的感觉，还交到两个真正的朋友。',
    letter:
      '箱子都打包好了，其实我比说出口的更害怕。如果这些日子很孤单，请别怪我。如果没有，今晚就去河边看看吧。这是你想了很多年的事。',
  },
  course: {
    title: '报名晚间陶艺课',
    options: ['现在报名', '等到春天'],
    rationale: '我需要一个不看屏幕的晚上。',
    expectedOutcome: '每周都去。',
  },
  offer: {
    title: '婉拒经理职位',
    options: ['继续做一线', '接受职位'],
    rationale: '比起开会，我更喜欢做东西。',
    expectedOutcome: '别人上任时，我不会羡慕。',
    letter: '你拒绝的时候声音很稳。记得原因吗？你想把早晨还给自己。你用上它们了吗？',
  },
  car: {
    title: '把车卖掉',
    options: ['卖掉', '留着周末开'],
    rationale: '一周有六天它都停着。',
    expectedOutcome: '一个月最多想念它两次。',
  },
  shares: {
    title: '买入人人都在聊的股票',
    options: ['现在买入', '继续持有指数基金'],
    rationale: '三个朋友都已经翻倍了。',
    expectedOutcome: '上涨两成。',
    letter: '这次我很有把握。去订机票吧。',
    review: {
      actualOutcome: '跌了三分之一，我每小时都在看盘。',
      lesson: '如果理由只是别人都在做，就先等一周。',
    },
  },
  week: {
    title: '申请每周工作四天',
    options: ['开口申请', '什么都不说'],
    rationale: '这种累，周末已经补不回来了。',
    expectedOutcome: '被拒绝，而且很尴尬。',
    letter: '不管他们怎么说，我都为你开了口而骄傲。',
    review: {
      actualOutcome: '十分钟就同意了。',
      lesson: '早点开口。',
    },
  },
  dog: {
    title: '领养味噌',
    options: ['领养它', '先寄养试试'],
    rationale: '我在家办公，而且是它选了我。',
    expectedOutcome: '睡得更少，走得更多。',
    review: {
      actualOutcome: '正是如此，还少了一张沙发。',
      lesson: '提前找好帮忙照看的人。',
    },
  },
} satisfies Stories;
