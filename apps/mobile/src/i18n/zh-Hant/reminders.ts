import type en from '../en/reminders';
import type { Translation } from '../translation';

export default {
  channel: '回顧日',
  words: {
    due: {
      title: '回顧日',
      body: '有 {{count}} 個決定可以回顧了。',
    },
    important: {
      title: '回顧日',
      body: '你標為重要的事正在等你。',
    },
    'follow-up': {
      title: '還在等你',
      body: '有空靜下來時，回顧還在這裡等你。',
    },
    missed: {
      title: '等你準備好',
      body: '還有 {{count}} 個決定等著你回顧。',
    },
    before: {
      title: '回顧日快到了',
      body: '你很快就要見到過去的自己了。',
    },
    more: {
      title: '回顧日',
      body: '有回顧到期了。請打開 App，以便安排之後的提醒。',
    },
    test: {
      title: '提醒已生效',
      body: '回顧日到來時，你會收到這樣的提醒。',
    },
  },
  title: '提醒',
  denied: '通知已關閉，你可能會錯過回顧日。',
  deniedInBrowser: '此網站的通知已被封鎖，而且瀏覽器關閉時無法提醒你。',
  undetermined: '允許通知，才能在當天收到提醒。',
  unavailable: '這裡無法使用通知。',
  failed: '部分提醒未能設定，下次打開 App 時會再試一次。',
  browser: '瀏覽器關閉時無法提醒你。請保持此分頁開啟，或把回顧日加入行事曆。',
  allow: '允許通知',
  openSettings: '開啟系統設定',
  hibernation:
    'Android 會暫停數月未使用的應用程式，提醒也會隨之停止。請為本 App 關閉「暫停未使用應用程式的活動」，讓遠期的回顧日仍能提醒你。',
  next: '下一次提醒',
  at: '{{date}} {{time}}',
  nextDay: '隔天 {{time}}',
  none: '暫無',
  test: '傳送測試提醒',
  testSent: '測試提醒已傳送。',
  testFailed: '測試提醒未能傳送，請檢查是否已允許通知。',
  quiet: {
    heading: '勿擾時段',
    start: '開始',
    end: '結束',
    startTitle: '勿擾開始時間',
    endTitle: '勿擾結束時間',
    note: '回顧日會在 {{time}} 提醒。落在勿擾時段內的提醒會等到時段結束。',
    off: '兩個時間相同時，勿擾關閉。',
    hour: '小時',
    minute: '分鐘',
  },
  extras: {
    heading: '加強提醒',
    before: '提前提醒',
    daysLabel: '提前天數',
    off: '關閉',
    daysBefore: '提前 {{count}} 天',
    followUp: '當晚再提醒',
    followUpDetail: '若尚未回顧，{{time}} 再提醒一次',
    missed: '錯過後再提醒',
    missedDetail: '回顧日後第 {{first}} 天和第 {{last}} 天，{{time}} 提醒',
    beforeDetail: '{{time}} 提醒',
    boost: '重要決定再提醒一次',
    boostDetail: '非常重要的決定在 {{time}} 再提醒',
  },
} satisfies Translation<typeof en>;
