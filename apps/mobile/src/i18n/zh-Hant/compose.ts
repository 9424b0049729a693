import type en from '../en/compose';
import type { Translation } from '../translation';

export default {
  title: '寫給未來的自己',
  yourLetter: '你的信',
  counted: '已寫 {{used}} 字，最多 {{limit}} 字',
  full: '{{limit}} 字已寫滿。',
  prompt: '不知從何寫起？',
  anotherPrompt: '換一個問題',
  preview: '預覽',
  keepWriting: '繼續寫',
  seal: '封存',
  prompts: {
    greeting: '未來的我，見字如面：',
    wrong: '發生什麼事，就表示你錯了？',
    afraid: '你在害怕什麼，又在期待什麼？',
    givingUp: '為了這個決定，你放棄了什麼？',
    today: '有什麼是今天很清楚、以後卻容易忘的？',
    kind: '如果結果不好，你想聽到什麼？',
  },
  photos: {
    add: '加入照片',
    upTo: '最多 {{count}} 張，不保留位置資訊',
    held: '已加入 {{held}} 張，最多 {{limit}} 張',
    adding: '正在加入第 {{number}} 張，共 {{total}} 張…',
    remove: '移除第 {{number}} 張照片',
    earlier: '往前移',
    later: '往後移',
    missing: '已遺失',
    notAPhoto: '這個檔案無法當作照片讀取，請另選一張。',
    pickFailed: '無法加入。請選擇照片，並確認裝置還有可用空間。',
  },
  voice: {
    remove: '移除語音',
    removeTitle: '刪除這段語音？',
    removeDetail: '錄音刪除後無法復原，信的其他內容不受影響。',
    notStored: '這段錄音無法儲存。請騰出一些空間再錄一次，草稿保持原樣。',
    keep: '保留',
  },
  confirm: {
    title: '封存這封信？',
    promise: '在{{date}}之前，這封信不能看，也不能聽；封存後不能再修改。',
    seal: '確認封存',
    notYet: '再想想',
  },
  sealed: {
    title: '信已封存',
  },
  keeping: {
    title: '信保存在哪裡',
    ios: '就在這部裝置上。裝置本身的備份會把它連同照片和語音帶到新裝置，依然封存。如果沒有備份或雲端同步，刪除 App 就會刪除這封信。',
    android:
      '就在這支手機上。Android 雲端備份只帶走文字，依然封存；照片和語音需要透過換機傳輸或雲端同步。刪除 App 會把它從這支手機上刪除。',
    web: '只在這個瀏覽器裡。其他瀏覽器或新手機上不會有它，清除本網站的資料就會刪除這封信。',
  },
} satisfies Translation<typeof en>;
