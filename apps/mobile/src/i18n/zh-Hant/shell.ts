import type en from '../en/shell';
import type { Translation } from '../translation';

export default {
  notFound: '這個位址沒有內容。',
  loadFailed: {
    title: '無法讀取你的日記',
    body: '沒有任何內容被更改或刪除。請再試一次；如果它由較新版本的 App 儲存，請先更新 App。',
  },
  crashed: {
    title: '這個畫面出了點問題',
    body: '你的日記和草稿都還在。',
  },
  faults: '有 {{count}} 個決定無法讀取。資料原樣保留，提醒也不受影響。',
  newer: '有 {{count}} 個決定由較新的版本儲存，更新 App 後即可查看。',
  restored: '有 {{count}} 個決定在儲存空間中損毀，已從備用副本還原。',
} satisfies Translation<typeof en>;
