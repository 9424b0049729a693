import type en from '../en/widgets';
import type { Translation } from '../translation';

export default {
  countdown: {
    'letters-ready': { heading: '可以开启', unit: '封信' },
    'reviews-due': { heading: '该回头看看了', unit: '次复盘' },
    'days-to-letter': { heading: '距离信件开启', unit: '天' },
    'days-to-review': { heading: '距离下次复盘', unit: '天' },
  },
  nextDay: '下一个复盘日',
  week: '未来 7 天',
  reviews: '{{count}} 次复盘',
  waiting: '有 {{count}} 次复盘在等你',
  quiet: '没有复盘',
  nothing: '暂时没有复盘日',
  stale: '轻点即可更新',
  about: {
    heading: '小组件',
    homeScreen: '主屏幕小组件',
    howToAdd: '倒计时、下一个复盘日、未来 7 天。长按主屏幕即可添加。',
    onPhones: '倒计时、下一个复盘日、未来 7 天。可在 iPhone 和 Android 应用中使用。',
    ritual: '仪式小组件',
    ritualDetail: '换上你选的皮肤。在 iPhone 上，有信可以开启时还会显示实时活动。',
    privacy: '小组件只显示日期和数量，不会显示标题或信件内容。',
  },
} satisfies Translation<typeof en>;
