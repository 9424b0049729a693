import type en from '../en/shell';
import type { Translation } from '../translation';

export default {
  notFound: '找不到這個頁面。',
  loadFailed: {
    title: '無法讀取你的日記',
    body: '沒有任何內容被更改或刪除。請再試一次，或重新啟動裝置。',
  },
  crashed: {
    title: '這個畫面出了點問題',
    body: '你的日記和草稿都還在。',
  },
  faults: '有 {{count}} 個決定無法讀取。資料原樣保留，提醒也不受影響。',
  newer: '有 {{count}} 個決定由較新的版本儲存，更新 App 後即可查看。',
  restored: '有 {{count}} 個決定已從備用副本還原，最近的變更可能遺失。',
  faultsRemain: '仍有 {{count}} 個決定無法讀取。同步或備份可以找回。',
  unlisted: '無法讀取日記的檔案，這裡可能缺少決定。沒有任何內容被更改。',
  discard: {
    offer: '捨棄…',
    title: '捨棄 {{count}} 個無法讀取的決定？',
    message: '這會清除本機上殘留的內容，包括信件、照片和語音，且無法復原。雲端或備份中的副本不受影響。',
    confirm: '捨棄',
  },
  draftsUnread: '有 {{count}} 份草稿無法讀取，對應的畫面將從空白開始。',
  draftsNewer: '有 {{count}} 份草稿由較新的版本儲存，更新 App 後即可查看。',
  draftsRestored: '有 {{count}} 封尚未封存的信已從備用副本還原，封存前請再讀一遍。',
  slots: { settings: '你的設定', library: '你的標籤、情緒和範本', other: '本機的部分資訊' },
  slotUnread: '{{what}}無法讀取，暫時使用預設值。',
  slotNewer: '{{what}}由較新的版本儲存，更新 App 後即可使用。',
  loading: '正在載入你的日記',
} satisfies Translation<typeof en>;
