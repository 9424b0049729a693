import type en from '../en/ritual';
import type { Translation } from '../translation';

export default {
  writtenAgo: '写于 {{count}} 天前',
  writtenOn: '写于{{date}}',
  forYou: '亲启',
  hold: '长按拆信',
  holdHint: '使用读屏或切换控制时，无需长按。',
  keepHolding: '请按住，直到圆环合拢',
  withoutHolding: '直接拆开',
  opening: '火漆已裂开，信正在展开。',
  stillSealed: '未能保存，信仍然封存着。请腾出一些空间，再长按一次。',
  notYet: '到了那一天，它会在这里等你。',
  yourLetter: '你的信',
  replay: '重温拆信',
  continue: '继续复盘',
  seeReview: '查看复盘',
  reviewWaits: '{{date}}起可以复盘',
  practice: {
    heading: '试拆一封信',
    detail: '这里的一切都不会保存。',
    letter:
      '亲爱的你：\n\n有一天，这张纸上会是你自己的话：你期待什么，担心什么，又为什么这样选择。\n\n那时的你已经知道了结果。请善待写信的那个人，因为那个人还不知道。',
  },
  picker: {
    title: '仪式皮肤',
    intro: '所有信件的信纸、信封和火漆。每一款都可以先试拆。',
    try: '试拆',
    tryNamed: '试拆：{{name}}',
  },
  skins: {
    classic: { name: '经典', detail: '象牙白信封，绯红火漆' },
    midnight: { name: '午夜', detail: '一弯金月，满衬星光' },
    airmail: { name: '航空信', detail: '来自远方的邮件' },
    cinnabar: { name: '朱砂', detail: '漆红底上一朵梅' },
    herbarium: { name: '草木', detail: '牛皮纸与压干的叶子' },
  },
} satisfies Translation<typeof en>;
