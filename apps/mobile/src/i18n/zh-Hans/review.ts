import type en from '../en/review';
import type { Translation } from '../translation';

export default {
  title: '复盘',
  correctTitle: '修改复盘',
  begun: '{{date}} · {{days}}前',
  chose: '你选择了：{{option}}',
  outcomePrompt: '后来怎么样了？一句话就够。',
  lessonPrompt: '给当时做决定的自己回一封信。',
  remembered: {
    name: '记忆中的信心',
    question: '你记得自己当时有多确定？',
  },
  expected: {
    title: '你当时的预期',
    reveal: '翻开当时的预期',
    hint: '先扣着，免得影响你的回忆。',
    shown: '当时的预期已翻开，就在评分上方。',
    none: '当时没有写下预期。',
  },
  satisfaction: { low: '很不满意', high: '非常满意' },
  regret: { low: '毫不后悔', high: '非常后悔' },
  soundness: {
    question: '只凭当时所知，这是个合理的决定吗？',
    yes: '是',
    partly: '部分是',
    no: '不是',
  },
  emotion: '现在的心情如何？',
  save: '保存复盘',
  savedElsewhere: '另一台设备刚刚保存了一份复盘。在这里保存后，两份都会保留。',
  discard: {
    title: '放弃这些修改？',
    detail: '复盘将保持上次保存的内容。',
    confirm: '放弃修改',
    keep: '继续写',
  },
  letter: {
    title: '你的信',
    of: '你在{{date}}写的信',
    again: '再读一遍',
    unsealed: '一封没有封存的信',
    unsealedHint: '一直为你留着',
  },
  saved: {
    title: '当时与现在',
    headline: '复盘已保存',
    reviewedOn: '复盘于{{date}}',
    another: '再添加一个周期',
    decision: '查看这个决定',
  },
  batch: {
    title: '到期的复盘',
    position: '第 {{position}} 个，共 {{total}} 个',
    skip: '跳过',
    nothingDue: '没有到期的复盘',
    nothingDueDetail: '到了复盘日，它们会出现在这里。',
    summary: '已复盘 {{reviewed}} 个，还剩 {{due}} 个',
    allDone: '到期的都完成了。',
    someLeft: '其余的会在“今天”里等你。',
  },
} satisfies Translation<typeof en>;
