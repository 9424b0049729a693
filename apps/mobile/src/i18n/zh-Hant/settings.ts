import type en from '../en/settings';
import type { Translation } from '../translation';

export default {
  preferences: '偏好',
  language: '語言',
  systemLanguage: '跟隨系統',
  writing: '記錄',
  templates: '範本',
  tags: '標籤',
  emotions: '情緒',
  journal: '你的日記',
  sync: '雲端同步',
  about: '關於',
  version: '版本',
  plan: {
    get: '升級至 Pro',
    none: '基本版 · 已記錄 {{used}} / {{limit}} 個決定',
    lifetime: '終身版',
    subscription: '訂閱中',
  },
} satisfies Translation<typeof en>;
