import type en from '../en/ritual';
import type { Translation } from '../translation';

export default {
  writtenAgo: '寫於 {{count}} 天前',
  writtenOn: '寫於{{date}}',
  forYou: '親啟',
  hold: '長按拆信',
  holdHint: '使用螢幕閱讀器或切換控制時，不必長按。',
  keepHolding: '請按住，直到圓環合攏',
  withoutHolding: '直接拆開',
  opening: '封蠟已裂開，信正在展開。',
  stillSealed: '無法儲存，信仍然封存著。請騰出一些空間，再長按一次。',
  notYet: '到了那一天，它會在這裡等你。',
  yourLetter: '你的信',
  replay: '重溫拆信',
  continue: '繼續回顧',
  seeReview: '查看回顧',
  reviewWaits: '{{date}}起可以回顧',
  practice: {
    heading: '試拆一封信',
    detail: '這裡的一切都不會儲存。',
    letter:
      '親愛的你：\n\n有一天，這張紙上會是你自己的話：你期待什麼，擔心什麼，又為什麼這樣選擇。\n\n那時的你已經知道了結果。請善待寫信的那個人，因為那個人還不知道。',
  },
  picker: {
    title: '儀式外觀',
    intro: '所有信件的信紙、信封和封蠟。每一款都可以先試拆。',
    try: '試拆',
    tryNamed: '試拆：{{name}}',
  },
  skins: {
    classic: { name: '經典', detail: '象牙白信封，緋紅封蠟' },
    midnight: { name: '午夜', detail: '一彎金月，滿襯星光' },
    airmail: { name: '航空信', detail: '來自遠方的郵件' },
    cinnabar: { name: '硃砂', detail: '漆紅底上一朵梅' },
    herbarium: { name: '草木', detail: '牛皮紙與壓乾的葉子' },
  },
} satisfies Translation<typeof en>;
