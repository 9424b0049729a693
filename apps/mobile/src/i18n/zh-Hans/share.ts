import type en from '../en/share';
import type { Translation } from '../translation';

export default {
  title: '分享卡片',
  action: '分享',
  showBody: '显示正文',
  showPhotos: '显示照片',
  noBody: '除标题外没有可显示的内容',
  noPhotos: '仅限已开启的信中的照片',
  letterHasNone: '这封信里没有照片',
  passages: '卡片上的段落',
  cutAlone: '“{{passages}}”太长，卡片上省略了结尾。',
  cutAmongOthers: '篇幅所限，已截短：{{passages}}。少选几段，每段就能多显示一些。',
  shortened: '{{label}}（节选）',
  chosenOption: '我的选择',
  staysSealed: '封存的信件内容不会出现在卡片上。',
  failed: '无法生成图片。设备空间可能不足，请清理后重试。',
  letter: '当时的信',
  photo: '照片 {{number}}',
  decided: { headline: '一个留待复盘的决定', from: '决定于', to: '复盘日' },
  sealed: { headline: '写给未来自己的信', from: '封存于', to: '开启日' },
  opened: { headline: '来自过去自己的信', from: '封存于', to: '开启于' },
  interim: { headline: '现在下结论还太早', from: '决定于', to: '复盘于' },
  reviewed: { headline: '{{count}} 天后，回头看', from: '决定于', to: '复盘于' },
} satisfies Translation<typeof en>;
