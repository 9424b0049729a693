import type en from '../en/learning';
import type { Translation } from '../translation';

export default {
  pastLesson: '過去的心得',
  pastLetter: '重讀{{date}}寫下的信',
  decidedOn: '決定於{{date}}',
  sources: { note: '隨記', letter: '信' },
  lessons: {
    title: '心得',
    detail: '你寫下的「下次會怎麼做」',
    all: '全部心得（{{total}}）',
    searchHint: '搜尋你的心得',
    empty: '還沒有心得',
    emptyDetail: '回顧時寫下「下次會怎麼做」，它會留在這裡，並在你遇到類似的決定時再次出現。',
  },
} satisfies Translation<typeof en>;
