import type en from '../en/settings';
import type { Translation } from '../translation';

export default {
  preferences: '偏好',
  language: '語言',
  systemLanguage: '跟隨系統',
  skins: '儀式外觀',
  about: '關於',
  version: '版本',
  plan: {
    get: '升級至 Pro',
    none: '基本版 · 已記錄 {{used}} / {{limit}} 個決定',
    lifetime: '終身版',
    subscription: '訂閱中',
  },
} satisfies Translation<typeof en>;
