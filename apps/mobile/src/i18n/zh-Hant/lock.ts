import type en from '../en/lock';
import type { Translation } from '../translation';

export default {
  title: 'App 鎖定',
  switch: '鎖定日記',
  note: '啟動 App 或離開一分鐘後需要驗證，多工畫面中也不會顯示日記。',
  noteAndroid: '啟動 App 或離開一分鐘後需要驗證。多工畫面中不會顯示日記，因此也無法截圖。',
  browser: '瀏覽器中無法使用 App 鎖定，請在手機 App 中使用。',
  lapsed: 'Pro 已到期，App 鎖定仍維持開啟。關閉後，需要 Pro 才能再次開啟。',
  locked: {
    title: '日記已鎖定',
    body: '請使用臉部、指紋或裝置密碼。',
    action: '解鎖',
  },
  noPasscode: {
    title: '這支手機沒有設定密碼',
    body: 'App 鎖定需要裝置密碼，因此將會關閉。為手機設定密碼後，可以再次開啟。',
    action: '打開日記',
  },
  problems: {
    failed: '手機無法確認你的身分，請再試一次。',
    'no-passcode': '請先在手機的設定中設定密碼。',
  },
  reasons: {
    unlock: '解鎖你的日記',
    turnOn: '開啟 App 鎖定',
    turnOff: '關閉 App 鎖定',
  },
  offer: {
    title: '重新鎖定日記？',
    body: '你之前開啟了 App 鎖定，但它不會隨備份轉移，在這支手機上尚未開啟。',
    action: '設定 App 鎖定',
  },
} satisfies Translation<typeof en>;
