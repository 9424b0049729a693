import type en from '../en/privacy';
import type { Translation } from '../translation';

export default {
  title: '隱私',
  headline: '你的日記只屬於你',
  summary:
    '決策日記沒有帳號、伺服器、廣告或資料分析。你在 App 裡寫下、錄下或做過的任何事，開發者都不會收到。',
  sections: {
    device: {
      heading: '在你的裝置上',
      text: '你的決定、隨記、信件、照片和語音都存放在 App 的私有儲存空間。照片在儲存前會移除位置資訊。',
    },
    outside: {
      heading: '提醒、小工具與行事曆',
      text: '只顯示日期和數量，絕不顯示標題或信件。提醒在你的裝置上排程。',
    },
    sync: {
      heading: '雲端同步',
      text: '同步預設為關閉。開啟後，日記（包括封存的信）會複製到你自己的 iCloud 或 Google Drive 的隱藏資料夾，適用 Apple 或 Google 的條款。App 看不到那裡的其他內容。',
    },
    backups: {
      heading: '備份與匯出',
      text: '手機內建的備份可能包含日記。備份檔、匯出的檔案和分享卡片只會傳到你指定的地方。備份檔包含封存的信，任何人取得檔案都能用本 App 還原。',
    },
    permissions: {
      heading: '權限',
      text: '麥克風、相機和照片只用於你放進信裡的內容，以及儲存卡片。行事曆權限只用於同步回顧日。臉部和指紋由系統驗證，App 無法取得。',
    },
    purchases: {
      heading: '購買',
      text: '付款由 Apple 或 Google 處理。App 只知道你是否擁有 Pro，以及何時到期。',
    },
    deleting: {
      heading: '刪除',
      text: '刪除一個決定，會清除它在這部裝置上的文字和媒體；開啟同步時，雲端的也會清除。移除 App 會清除這部裝置上的日記。雲端儲存空間和備份裡的副本會保留，直到你在那裡刪除。',
    },
    limits: {
      heading: '封存不是加密',
      text: '封存是你對自己的約定，而不是加密。更改裝置日期就能開啟信件；App 鎖定保護的是畫面，而不是檔案。',
    },
    contact: {
      heading: '如有疑問',
      text: '請寫信到商店頁面上的支援地址。',
    },
  },
} satisfies Translation<typeof en>;
