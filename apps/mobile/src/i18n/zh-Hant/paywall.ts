import type en from '../en/paywall';
import type { Translation } from '../translation';

export default {
  title: '決策日記 Pro',
  promise: '容得下每一個決定',
  invitation: '寫更長的信，看更遠的未來。',
  held: '你已擁有 Pro',
  thanks: '謝謝你，以下功能都已解鎖。',
  basic: '基本版',
  unlimited: '不限',
  compared: '{{name}}：基本版 {{basic}}，Pro {{pro}}',
  limits: {
    decisions: '決定數量',
    cyclesPerDecision: '每個決定的回顧日',
    letterCharacters: '每封信的字數',
    letterPhotos: '每封信的照片數',
    voiceSeconds: '語音秒數',
    ownLabels: '自訂標籤、情緒',
  },
  also: 'Pro 還包括',
  features: {
    customCycles: {
      name: '更遠的回顧日',
      detail: '{{longestPreset}} 天，或自訂至 {{longest}} 天',
    },
    extraReminders: {
      name: '加強提醒',
      detail: '提前提醒，當晚再提醒一次',
    },
    skins: {
      name: '儀式外觀',
      detail: '更多信紙、信封與封蠟',
    },
    fullReports: {
      name: '完整洞察',
      detail: '偏誤報告、圖表與信件年鑑',
    },
    templates: {
      name: '範本',
      detail: '內建範本，也可自行建立',
    },
    appLock: {
      name: 'App 鎖定',
      detail: '臉部、指紋或裝置密碼',
    },
    richExports: {
      name: '更多匯出格式',
      detail: 'CSV、PDF、長圖與 ZIP',
    },
    ritualWidgets: {
      name: '儀式小工具',
      detail: '有信可以開啟時，輕輕提示你',
    },
  },
  keeping: '即使 Pro 到期，所有決定和信件依然屬於你。',
  testPurchase: '測試購買，不會收費',
  buy: {
    lifetime: '購買終身版',
    subscription: '訂閱',
  },
  once: '一次付費',
  each: { day: '每天', week: '每週', month: '每月', year: '每年' },
  every: {
    day: '每 {{length}} 天',
    week: '每 {{length}} 週',
    month: '每 {{length}} 個月',
    year: '每 {{length}} 年',
  },
  renews: '訂閱會自動續訂，直到你取消。',
  renewal:
    '訂閱費用會向你的商店帳號收取，並依相同的週期與價格自動續訂。如要停止，請在目前週期結束至少 24 小時前，到商店帳號中取消。',
  upgrade: '購買終身版不會取消訂閱，請到商店帳號中取消。',
  overLimit: '基本版 · {{used}} 個決定都已保留，新增需要 Pro',
  subscription: {
    renewing: '你的訂閱會自動續訂，直到你取消。下次續訂日期可在商店帳號中查看。',
    ending: '你的訂閱不會再續訂。在已付費的週期結束前，你仍可使用 Pro。',
    ended: '你的訂閱已失效。所有決定和信件依然屬於你。',
    unneeded: '你已擁有終身版，但還有一項訂閱在自動續訂。請到商店帳號中取消。',
    dated: {
      renewing: '你的訂閱將於{{date}}續訂。',
      ending: '你的訂閱將於{{date}}到期，不會再續訂。',
      ended: '你的訂閱已於{{date}}到期。所有決定和信件依然屬於你。',
    },
  },
  links: {
    manage: '管理訂閱',
    terms: '使用條款',
    privacy: '隱私權政策',
  },
  linkFailed: '無法開啟這個頁面。',
  noStore: '這部裝置上無法購買 Pro。請確認商店已登入，並且允許購買。',
  restore: '恢復購買項目',
  loading: '正在連線至商店…',
  ends: {
    purchased: '已解鎖 Pro。',
    restored: '已恢復 Pro。',
    pending: '購買正在等待核准。',
    cancelled: '已取消，一切照舊。',
    refused: '商店未能完成這次購買，一切照舊。',
    'nothing-to-restore': '找不到仍然有效的購買項目。',
    unreachable: '商店沒有回應，請檢查網路後再試一次。',
  },
} satisfies Translation<typeof en>;
