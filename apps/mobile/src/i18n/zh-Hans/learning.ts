import type en from '../en/learning';
import type { Translation } from '../translation';

export default {
  pastLesson: '以往的心得',
  pastLetter: '重读{{date}}写下的信',
  decidedOn: '决定于{{date}}',
  sources: { note: '随记', letter: '信' },
  lessons: {
    title: '心得',
    detail: '你写下的“下次会怎么做”',
    all: '全部心得（{{total}}）',
    searchHint: '搜索你的心得',
    empty: '还没有心得',
    emptyDetail: '复盘时写下“下次会怎么做”，它会留在这里，并在你遇到相似的决定时再次出现。',
  },
} satisfies Translation<typeof en>;
