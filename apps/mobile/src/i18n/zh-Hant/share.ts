import type en from '../en/share';
import type { Translation } from '../translation';

export default {
  title: '分享卡片',
  action: '分享',
  showBody: '顯示內文',
  showPhotos: '顯示照片',
  noBody: '除標題外沒有可顯示的內容',
  noPhotos: '僅限已開啟的信中的照片',
  letterHasNone: '這封信裡沒有照片',
  passages: '卡片上的段落',
  cutAlone: '「{{passages}}」太長，卡片上省略了結尾。',
  cutAmongOthers: '篇幅所限，已截短：{{passages}}。少選幾段，每段就能多顯示一些。',
  shortened: '{{label}}（節錄）',
  chosenOption: '我的選擇',
  staysSealed: '封存的信件內容不會出現在卡片上。',
  failed: '無法產生圖片。裝置空間可能不足，請清理後再試一次。',
  letter: '當時的信',
  photo: '照片 {{number}}',
  decided: { headline: '一個留待回顧的決定', from: '決定於', to: '回顧日' },
  sealed: { headline: '寫給未來自己的信', from: '封存於', to: '開啟日' },
  opened: { headline: '來自過去自己的信', from: '封存於', to: '開啟於' },
  interim: { headline: '現在下結論還太早', from: '決定於', to: '回顧於' },
  reviewed: { headline: '{{count}} 天後，回頭看', from: '決定於', to: '回顧於' },
} satisfies Translation<typeof en>;
