import type en from '../en/notes';
import type { Translation } from '../translation';

export default {
  add: '添加随记',
  correctTitle: '修改这条随记',
  label: '随记',
  hint: '有什么变化？你注意到了什么？',
  courseHint: '你改成怎么做了？为什么？',
  confidence: '现在的信心',
  changedCourse: '我改变了方向',
  stillWaits: '复盘和信件仍会等到原定的那天。',
  save: '保存随记',
  saved: '随记已保存。',
  tooLate: '你正在修改的随记已不能再改。这些内容会另存为一条新随记。',
  offerTitle: '记录新的决定？',
  offerBody: '随记已保存。新的决定会有自己的复盘日，两个决定会互相关联。',
  logNext: '记录新的决定',
  ledTo: '改为“{{title}}”',
  follows: '此前的决定：“{{title}}”',
  unlink: '不关联',
  linkFailed: '决定已保存，但未能与之前的决定关联。',
  correct: '修改{{date}}的随记',
  remove: '删除{{date}}的随记',
  removeTitle: '删除这条随记？',
  removeConfirm: '删除随记',
} satisfies Translation<typeof en>;
