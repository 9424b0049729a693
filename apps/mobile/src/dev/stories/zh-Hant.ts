import type { Stories } from './story';

export default {
  move: {
    title: '搬去里斯本',
    options: ['今年秋天就搬', '再留一年'],
    rationale: '租約到期了，工作也可以遠端。',
    expectedOutcome: '到那時已有家的感覺，還交到兩個真正的朋友。',
    letter:
      '箱子都打包好了，其實我比說出口的更害怕。如果這些日子很孤單，請別怪我。如果沒有，今晚就去河邊看看吧。這是你想了很多年的事。',
  },
  course: {
    title: '報名晚間陶藝課',
    options: ['現在報名', '等到春天'],
    rationale: '我需要一個不看螢幕的晚上。',
    expectedOutcome: '每週都去。',
  },
  offer: {
    title: '婉拒經理職位',
    options: ['繼續待在第一線', '接受職位'],
    rationale: '比起開會，我更喜歡做東西。',
    expectedOutcome: '別人上任時，我不會羨慕。',
    letter: '你拒絕的時候聲音很穩。記得原因嗎？你想把早晨還給自己。你用上它們了嗎？',
  },
  car: {
    title: '把車賣掉',
    options: ['賣掉', '留著週末開'],
    rationale: '一週有六天它都停著。',
    expectedOutcome: '一個月最多想念它兩次。',
  },
  shares: {
    title: '買進人人都在聊的股票',
    options: ['現在買進', '繼續持有指數基金'],
    rationale: '三個朋友都已經翻倍了。',
    expectedOutcome: '上漲兩成。',
    letter: '這次我很有把握。去訂機票吧。',
    review: {
      actualOutcome: '跌了三分之一，我每小時都在看盤。',
      lesson: '如果理由只是別人都在做，就先等一週。',
    },
  },
  week: {
    title: '申請每週工作四天',
    options: ['開口申請', '什麼都不說'],
    rationale: '這種累，週末已經補不回來了。',
    expectedOutcome: '被拒絕，而且很尷尬。',
    letter: '不管他們怎麼說，我都為你開了口而驕傲。',
    review: {
      actualOutcome: '十分鐘就同意了。',
      lesson: '早點開口。',
    },
  },
  dog: {
    title: '領養味噌',
    options: ['領養牠', '先中途試試'],
    rationale: '我在家工作，而且是牠選了我。',
    expectedOutcome: '睡得更少，走得更多。',
    review: {
      actualOutcome: '正是如此，還少了一張沙發。',
      lesson: '提早找好幫忙照顧的人。',
    },
  },
} satisfies Stories;
