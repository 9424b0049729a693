import type en from '../en/review';
import type { Translation } from '../translation';

export default {
  title: '回顧',
  correctTitle: '修改回顧',
  begun: '{{date}} · {{days}}前',
  chose: '你選擇了：{{option}}',
  outcomePrompt: '後來怎麼樣了？一句話就夠。',
  lessonPrompt: '給當時做決定的自己回一封信。',
  remembered: {
    name: '記憶中的信心',
    question: '你記得自己當時有多確定？',
  },
  expected: {
    title: '你當時的預期',
    reveal: '翻開當時的預期',
    hint: '先蓋著，免得影響你的回憶。',
    shown: '當時的預期已翻開，就在評分上方。',
    none: '當時沒有寫下預期。',
  },
  satisfaction: { low: '很不滿意', high: '非常滿意' },
  regret: { low: '毫不後悔', high: '非常後悔' },
  soundness: {
    question: '只憑當時所知，這是個合理的決定嗎？',
    yes: '是',
    partly: '部分是',
    no: '不是',
  },
  emotion: '現在的心情如何？',
  save: '儲存回顧',
  savedElsewhere: '另一部裝置剛剛儲存了一份回顧。在這裡儲存後，兩份都會保留。',
  discard: {
    title: '捨棄這些修改？',
    detail: '回顧會維持上次儲存的內容。',
    confirm: '捨棄修改',
    keep: '繼續寫',
  },
  letter: {
    title: '你的信',
    of: '你在{{date}}寫的信',
    again: '再讀一遍',
    unsealed: '一封沒有封存的信',
    unsealedHint: '一直為你留著',
  },
  saved: {
    title: '當時與現在',
    headline: '回顧已儲存',
    reviewedOn: '回顧於{{date}}',
    another: '再新增一個週期',
    decision: '查看這個決定',
  },
  batch: {
    title: '到期的回顧',
    position: '第 {{position}} 個，共 {{total}} 個',
    skip: '略過',
    nothingDue: '沒有到期的回顧',
    nothingDueDetail: '到了回顧日，它們會出現在這裡。',
    summary: '已回顧 {{reviewed}} 個，還剩 {{due}} 個',
    allDone: '到期的都完成了。',
    someLeft: '其餘的會在「今天」裡等你。',
  },
} satisfies Translation<typeof en>;
