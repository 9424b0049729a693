import type en from '../en/widgets';
import type { Translation } from '../translation';

export default {
  countdown: {
    'letters-ready': { heading: '可以開啟', unit: '封信' },
    'reviews-due': { heading: '該回頭看看了', unit: '次回顧' },
    'days-to-letter': { heading: '距離信件開啟', unit: '天' },
    'days-to-review': { heading: '距離下次回顧', unit: '天' },
  },
  nextDay: '下一個回顧日',
  week: '未來 7 天',
  reviews: '{{count}} 次回顧',
  waiting: '有 {{count}} 次回顧在等你',
  quiet: '沒有回顧',
  nothing: '目前沒有回顧日',
  stale: '點一下即可更新',
  about: {
    heading: '小工具',
    homeScreen: '主畫面小工具',
    howToAdd: '倒數、下一個回顧日、未來 7 天。長按主畫面即可加入。',
    onPhones: '倒數、下一個回顧日、未來 7 天。可在 iPhone 和 Android App 中使用。',
    ritual: '儀式小工具',
    ritualDetail: '換上你選的外觀。在 iPhone 上，有信可以開啟時還會顯示即時動態。',
    privacy: '小工具只顯示日期和數量，不會顯示標題或信件內容。',
  },
} satisfies Translation<typeof en>;
