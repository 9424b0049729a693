import type en from '../en/systemCalendar';
import type { Translation } from '../translation';

export default {
  title: '行事曆與小工具',
  event: '回顧日',
  sync: '同步到系統行事曆',
  ics: '改為匯出 .ics 檔案',
  note: '每個回顧日會成為一則名為「回顧日」的全天行程，放在獨立的行事曆裡，不含標題和信件內容。關閉同步只會移除這些行程。',
  browser: '瀏覽器中無法使用行事曆同步和小工具，但仍可匯出 .ics 檔案。',
  absentHere: '這裡無法使用行事曆同步和小工具，但仍可匯出 .ics 檔案。',
  turnedOff: 'App 已無法取用行事曆，行事曆同步已關閉。',
  problems: {
    refused: 'App 沒有行事曆權限，同步仍是關閉的。請允許完整取用後再開啟。',
    revoked: 'App 已失去行事曆的完整取用權限，同步已關閉。已加入的行程不會再隨日記更新。',
    failed: '未能更新行事曆，下次回到 App 時會再試一次。如果你的行事曆帳號無法新增行事曆，請匯出 .ics 檔案。',
    'not-removed': '暫時未能移除「回顧日」行程。請確認 App 可以取用行事曆。',
  },
} satisfies Translation<typeof en>;
