import type en from '../en/compose';
import type { Translation } from '../translation';

export default {
  title: '写给未来的自己',
  yourLetter: '你的信',
  counted: '已写 {{used}} 字，最多 {{limit}} 字',
  full: '{{limit}} 字已写满。',
  prompt: '不知从何写起？',
  anotherPrompt: '换一个问题',
  preview: '预览',
  keepWriting: '继续写',
  seal: '封存',
  prompts: {
    greeting: '未来的我，见字如面：',
    wrong: '发生什么，就说明你错了？',
    afraid: '你在害怕什么，又在期待什么？',
    givingUp: '为了这个决定，你放弃了什么？',
    today: '有什么是今天很清楚、以后却容易忘的？',
    kind: '如果结果不好，你想听到什么？',
  },
  photos: {
    add: '添加照片',
    upTo: '最多 {{count}} 张，不保留位置信息',
    held: '已添加 {{held}} 张，最多 {{limit}} 张',
    adding: '正在添加第 {{number}} 张，共 {{total}} 张…',
    remove: '移除第 {{number}} 张照片',
    earlier: '往前移',
    later: '往后移',
    missing: '已丢失',
    notAPhoto: '这个文件无法作为照片读取，请另选一张。',
    pickFailed: '没能添加。请选择照片，并确认设备还有可用空间。',
  },
  voice: {
    remove: '移除语音',
    removeTitle: '删除这段语音？',
    removeDetail: '录音删除后无法找回，信的其他内容不受影响。',
    notStored: '这段录音没能保存。请腾出一些空间再录一次，草稿保持原样。',
    keep: '保留',
  },
  confirm: {
    title: '封存这封信？',
    promise: '在{{date}}之前，这封信不能看，也不能听；封存后不能再修改。',
    seal: '确认封存',
    notYet: '再想想',
  },
  sealed: {
    title: '信已封存',
  },
  keeping: {
    title: '信保存在哪里',
    ios: '就在这台设备上。设备自带的备份会把它连同照片和语音带到新设备，依然封存。如果没有备份或云同步，删除应用就会删除这封信。',
    android:
      '就在这部手机上。Android 云备份只带走文字，依然封存；照片和语音需要通过换机传输或云同步。删除应用会把它从这部手机上删除。',
    web: '只在这个浏览器里。其他浏览器或新手机上不会有它，清除本网站的数据就会删除这封信。',
  },
} satisfies Translation<typeof en>;
