import type en from '../en/onboarding';
import type { Translation } from '../translation';

export default {
  promise: '今天做決定，\n日後收到自己的信。',
  steps: {
    log: '記下一個重要的決定',
    seal: '封存一封給未來自己的信',
    open: '到回顧日再開啟',
  },
  restored: '已找回 {{count}} 個決定。',
  start: '開始使用',
  note: '不需帳號。請允許通知，以免錯過回顧日。',
} satisfies Translation<typeof en>;
