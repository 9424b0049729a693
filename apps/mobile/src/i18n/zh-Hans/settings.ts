import type en from '../en/settings';
import type { Translation } from '../translation';

export default {
  preferences: '偏好',
  language: '语言',
  systemLanguage: '跟随系统',
  writing: '记录',
  templates: '模板',
  tags: '标签',
  emotions: '情绪',
  journal: '你的日记',
  sync: '云同步',
  about: '关于',
  version: '版本',
  plan: {
    get: '升级到 Pro',
    none: '基础版 · 已记录 {{used}} / {{limit}} 个决定',
    lifetime: '终身版',
    subscription: '订阅中',
  },
} satisfies Translation<typeof en>;
