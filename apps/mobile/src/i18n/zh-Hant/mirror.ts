import type en from '../en/mirror';
import type { Translation } from '../translation';

export default {
  title: '今昔對照',
  empty: '還沒有可以對照的內容',
  emptyDetail: '完成第一次回顧後，當時的預期會和實際結果並排出現在這裡。',
  views: { pairs: '逐項對照', tallies: '整體來看' },
  then: '當時',
  now: '現在',
  after: '{{days}}後',
  open: '查看全文',
  openNamed: '查看全文：{{title}}，{{date}}',
  feeling: '情緒：{{emotion}}',
  asExpected: { yes: '事情如你所料。', partly: '事情部分如你所料。', no: '事情和你預期的不一樣。' },
  memory: {
    surer: '記憶中的你比當時更有把握：記得是 {{remembered}}，當時寫的是 {{recorded}}。',
    same: '你記得的信心和當時寫的一樣：{{recorded}} / 5。',
    lessSure: '記憶中的你不如當時有把握：記得是 {{remembered}}，當時寫的是 {{recorded}}。',
  },
  judgement: {
    yes: {
      good: '決定合理，結果也好。',
      mixed: '決定合理，結果有好有壞。',
      poor: '決定合理，結果不如人意。',
      unrated: '你認為這個決定是合理的。',
    },
    partly: {
      good: '決定部分合理，結果不錯。',
      mixed: '決定部分合理，結果有好有壞。',
      poor: '決定部分合理，結果不如人意。',
      unrated: '你認為這個決定部分合理。',
    },
    no: {
      good: '在你看來決定不夠合理，結果卻不錯。',
      mixed: '在你看來決定不夠合理，結果有好有壞。',
      poor: '在你看來決定不夠合理，結果也不如人意。',
      unrated: '你認為這個決定不夠合理。',
    },
  },
  tally: {
    from: '來自 {{count}} 次回顧',
    memoryTitle: '記憶中的信心',
    memory: { lessSure: '比當時低', same: '和當時一樣', surer: '比當時高' },
    judgementTitle: '決定與結果',
    soundness: { yes: '合理', partly: '部分合理', no: '不合理' },
    result: { good: '結果好', mixed: '有好有壞', poor: '結果差' },
    key: '滿意度 4 或 5 算結果好，1 或 2 算結果差。',
  },
} satisfies Translation<typeof en>;
