import type en from '../en/shell';
import type { Translation } from '../translation';

export default {
  notFound: '这个地址没有内容。',
  loadFailed: {
    title: '无法读取你的日记',
    body: '没有任何内容被更改或删除。请重试；如果它由更新版本的应用保存，请先更新应用。',
  },
  crashed: {
    title: '这个页面出了点问题',
    body: '你的日记和草稿都还在。',
  },
  faults: '有 {{count}} 个决定无法读取。数据原样保留，提醒也不受影响。',
  newer: '有 {{count}} 个决定由更新的版本保存，更新应用后即可查看。',
  restored: '有 {{count}} 个决定在存储中损坏，已从备用副本恢复。',
} satisfies Translation<typeof en>;
