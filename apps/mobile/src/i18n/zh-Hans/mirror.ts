import type en from '../en/mirror';
import type { Translation } from '../translation';

export default {
  title: '今昔对照',
  empty: '还没有可以对照的内容',
  emptyDetail: '完成第一次复盘后，当时的预期会和实际结果并排出现在这里。',
  views: { pairs: '逐条对照', tallies: '整体来看' },
  then: '当时',
  now: '现在',
  after: '{{days}}后',
  open: '查看全文',
  openNamed: '查看全文：{{title}}，{{date}}',
  feeling: '情绪：{{emotion}}',
  asExpected: { yes: '事情如你所料。', partly: '事情部分如你所料。', no: '事情和你预期的不一样。' },
  memory: {
    surer: '记忆中的你比当时更有把握：记得是 {{remembered}}，当时写的是 {{recorded}}。',
    same: '你记得的信心和当时写的一样：{{recorded}} / 5。',
    lessSure: '记忆中的你不如当时有把握：记得是 {{remembered}}，当时写的是 {{recorded}}。',
  },
  judgement: {
    yes: {
      good: '决定合理，结果也好。',
      mixed: '决定合理，结果有好有坏。',
      poor: '决定合理，结果不如人意。',
      unrated: '你认为这个决定是合理的。',
    },
    partly: {
      good: '决定部分合理，结果不错。',
      mixed: '决定部分合理，结果有好有坏。',
      poor: '决定部分合理，结果不如人意。',
      unrated: '你认为这个决定部分合理。',
    },
    no: {
      good: '在你看来决定不够合理，结果却不错。',
      mixed: '在你看来决定不够合理，结果有好有坏。',
      poor: '在你看来决定不够合理，结果也不如人意。',
      unrated: '你认为这个决定不够合理。',
    },
  },
  tally: {
    from: '来自 {{count}} 次复盘',
    memoryTitle: '记忆中的信心',
    memory: { lessSure: '比当时低', same: '和当时一样', surer: '比当时高' },
    judgementTitle: '决定与结果',
    soundness: { yes: '合理', partly: '部分合理', no: '不合理' },
    result: { good: '结果好', mixed: '有好有坏', poor: '结果差' },
    key: '满意度 4 或 5 算结果好，1 或 2 算结果差。',
  },
} satisfies Translation<typeof en>;
