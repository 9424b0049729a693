import type en from '../en/notes';
import type { Translation } from '../translation';

export default {
  add: '新增隨記',
  correctTitle: '修改這則隨記',
  label: '隨記',
  hint: '有什麼變化？你注意到了什麼？',
  courseHint: '你改成怎麼做了？為什麼？',
  confidence: '現在的信心',
  changedCourse: '我改變了方向',
  stillWaits: '回顧和信件仍會等到原定的那天。',
  save: '儲存隨記',
  saved: '隨記已儲存。',
  tooLate: '你正在修改的隨記已不能再改。這些內容會另存為一則新隨記。',
  offerTitle: '記錄新的決定？',
  offerBody: '隨記已儲存。新的決定會有自己的回顧日，兩個決定會互相連結。',
  logNext: '記錄新的決定',
  ledTo: '改為「{{title}}」',
  follows: '先前的決定：「{{title}}」',
  unlink: '不連結',
  linkFailed: '決定已儲存，但未能與先前的決定連結。',
  correct: '修改{{date}}的隨記',
  remove: '刪除{{date}}的隨記',
  removeTitle: '刪除這則隨記？',
  removeConfirm: '刪除隨記',
} satisfies Translation<typeof en>;
