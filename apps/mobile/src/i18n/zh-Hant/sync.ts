import type en from '../en/sync';
import type { Translation } from '../translation';

export default {
  off: '在你自己的 {{service}} 中留一份',
  absent: '瀏覽器中無法使用',
  absentHere: '這裡無法使用',
  absentNote: '你的日記只保存在這個瀏覽器裡。雲端同步僅在 iPhone 和 Android App 中提供。',
  offNote: '關閉同步不會刪除任何內容，本機和雲端都會保留。',
  now: '立即同步',
  last: '上次同步',
  never: '尚未同步',
  icloud: {
    name: 'iCloud',
    'signed-out': '請在系統設定中登入 iCloud，並為本 App 開啟 iCloud 雲碟。',
    unavailable: '此版本的 App 無法使用 iCloud。',
  },
  drive: {
    name: 'Google Drive',
    'signed-out': '需要 Google Drive 的存取權限。請關閉同步後重新開啟，並允許存取。',
    unavailable: '這裡無法使用 Google Drive，它需要 Google Play 服務。',
  },
  status: {
    running: '正在同步…',
    synced: '已與 {{service}} 同步',
    sending: '有變更等待上傳到 {{service}}',
    receiving: '正在等待另一部裝置上的其餘內容',
    skipped: '已同步，但有檔案無法讀取',
    full: '{{service}} 空間已滿。變更已保存在本機，騰出空間後會繼續上傳。',
    unreachable: '無法連線到 {{service}}。變更已保存在本機，稍後會自動重試。',
    unsaved: '部分變更無法存入本機，請檢查是否還有可用空間。',
    'other-account': '已暫停：這部裝置換了另一個 {{service}} 帳號。',
  },
  otherAccount: '請重新登入原來的帳號，或把這份日記與新帳號合併。封存的信也會一併上傳，合併後無法復原。',
  adoptAccount: '與此帳號合併',
  damagedFiles: '已略過 {{count}} 個損毀的雲端檔案。請在其他裝置上開啟本 App，讓它們重新上傳。',
  newerFiles: '已略過 {{count}} 個來自較新版本的雲端檔案。更新 App 後即可讀取。',
  about: {
    heading: '同步方式',
    carried: '信在途中依然封存',
    carriedDetail:
      '決定、回顧、標籤、情緒、範本和信都會同步，包括照片和語音。草稿、設定和 App 鎖定只留在各自的裝置上。',
    own: '用的是你自己的雲端',
    ownDetail: '使用手機上已有的帳號，不會向我們的伺服器傳送任何內容。',
    apart: 'iPhone 與 Android 不互通',
    apartDetail: 'iPhone 透過 iCloud 同步，Android 手機透過 Google Drive 同步，兩者互不相通。',
  },
} satisfies Translation<typeof en>;
