import type en from '../en/paywall';
import type { Translation } from '../translation';

export default {
  title: '决策日记 Pro',
  promise: '容得下每一个决定',
  invitation: '写更长的信，看更远的未来。',
  held: '你已拥有 Pro',
  thanks: '谢谢你，以下功能均已解锁。',
  basic: '基础版',
  unlimited: '不限',
  compared: '{{name}}：基础版 {{basic}}，Pro {{pro}}',
  limits: {
    decisions: '决定数量',
    cyclesPerDecision: '每个决定的复盘日',
    letterCharacters: '每封信的字数',
    letterPhotos: '每封信的照片数',
    voiceSeconds: '语音秒数',
    ownLabels: '自定义标签、情绪',
  },
  also: 'Pro 还包括',
  features: {
    customCycles: {
      name: '更远的复盘日',
      detail: '{{longestPreset}} 天，或自定义至 {{longest}} 天',
    },
    extraReminders: {
      name: '加强提醒',
      detail: '提前提醒，当晚再提醒一次',
    },
    skins: {
      name: '仪式皮肤',
      detail: '更多信纸、信封与火漆',
    },
    fullReports: {
      name: '完整洞察',
      detail: '偏差报告、图表与信件年鉴',
    },
    templates: {
      name: '模板',
      detail: '内置模板，也可自己创建',
    },
    appLock: {
      name: '应用锁',
      detail: '面容、指纹或设备密码',
    },
    richExports: {
      name: '更多导出格式',
      detail: 'CSV、PDF、长图与 ZIP',
    },
    ritualWidgets: {
      name: '仪式小组件',
      detail: '有信可以开启时，轻轻提示你',
    },
  },
  keeping: '即使 Pro 到期，所有决定和信件依然属于你。',
  testPurchase: '测试购买，不会扣费',
  buy: {
    lifetime: '购买终身版',
    subscription: '订阅',
  },
  once: '一次付费',
  each: { day: '每天', week: '每周', month: '每月', year: '每年' },
  every: {
    day: '每 {{length}} 天',
    week: '每 {{length}} 周',
    month: '每 {{length}} 个月',
    year: '每 {{length}} 年',
  },
  renews: '订阅会自动续期，直到你取消。',
  renewal:
    '订阅费用从你的商店账号扣除，并按相同的周期和价格自动续期。如需停止，请在当前周期结束至少 24 小时前，到商店账号中取消。',
  upgrade: '购买终身版不会取消订阅，请到商店账号中取消。',
  overLimit: '基础版 · {{used}} 个决定都已保留，新建需要 Pro',
  subscription: {
    renewing: '你的订阅会自动续期，直到你取消。下次续期日期可在商店账号中查看。',
    ending: '你的订阅不会再续期。在已付费的周期结束前，你仍可使用 Pro。',
    ended: '你的订阅已失效。所有决定和信件依然属于你。',
    unneeded: '你已拥有终身版，但还有一项订阅在自动续期。请到商店账号中取消。',
    dated: {
      renewing: '你的订阅将于{{date}}续期。',
      ending: '你的订阅将于{{date}}到期，不会再续期。',
      ended: '你的订阅已于{{date}}到期。所有决定和信件依然属于你。',
    },
  },
  links: {
    manage: '管理订阅',
    terms: '使用条款',
    privacy: '隐私政策',
  },
  linkFailed: '无法打开这个页面。',
  noStore: '这台设备上无法购买 Pro。请确认应用商店已登录，并且允许购买。',
  restore: '恢复购买',
  loading: '正在连接商店…',
  ends: {
    purchased: '已解锁 Pro。',
    restored: '已恢复 Pro。',
    pending: '购买正在等待批准。',
    cancelled: '已取消，一切照旧。',
    refused: '商店未能完成这次购买，一切照旧。',
    'nothing-to-restore': '没有找到仍然有效的购买。',
    unreachable: '商店没有响应，请检查网络后重试。',
  },
} satisfies Translation<typeof en>;
