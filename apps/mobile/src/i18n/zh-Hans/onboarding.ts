import type en from '../en/onboarding';
import type { Translation } from '../translation';

export default {
  promise: '今天做决定，\n日后收到自己的信。',
  steps: {
    log: '记下一个重要的决定',
    seal: '封存一封给未来自己的信',
    open: '到复盘日再开启',
  },
  restored: '已找回 {{count}} 个决定。',
  start: '开始使用',
  note: '无需账号。请允许通知，以免错过复盘日。',
} satisfies Translation<typeof en>;
