import type en from '../en/refusals';
import type { Translation } from '../translation';

export default {
  'title-required': '請為這個決定取個標題。',
  'outcome-required': '請寫下實際發生了什麼，幾個字也好。',
  'too-long': '這裡最多可寫 {{limit}} 個字，請縮短後再儲存。',
  'too-many-options': '一個決定最多可有 {{limit}} 個選項。',
  'bad-rating': '請從量表中選擇一個評分。',
  'record-too-large': '這個決定的文字將超過 1 MB，請縮短部分內容後再儲存。',
  'decision-cap': '基本版可儲存 {{limit}} 個決定，Pro 沒有上限。',
  'needs-pro': '這是 Pro 功能。',
  'bad-cycle-length': '請輸入 1 到 {{limit}} 之間的整數天數。',
  'cycle-fixed': '這個回顧日已不能更改。',
  'due-not-ahead': '回顧日必須在今天之後。',
  'letter-empty': '請先寫幾句話，或加入照片、錄音。',
  'letter-too-long': '一封信最多 {{limit}} 個字。草稿已完整保留，縮短後即可封存。',
  'too-many-photos': '一封信最多可放 {{count}} 張照片。',
  'voice-too-long': '錄音最長 {{limit}} 秒，請重錄一段較短的再封存。',
  'voice-too-short': '錄音太短了，請至少說一秒。',
  'already-sealed': '這封信已封存，不能再更改。',
  'too-late-to-seal': '回顧日已到，不能再封存信件。',
  'media-missing': '有照片或錄音已不在儲存空間中。請移除或重新加入後再封存。',
  'no-letter': '這次回顧沒有信。',
  'not-due': '{{date}}開啟',
  'letter-first': '請先開啟你的信。',
  'not-found': '這個決定已不在你的日記中。',
  'storage-failed': '儲存失敗，裝置空間可能不足。內容沒有遺失，請騰出空間後再試一次。',
} satisfies Translation<typeof en>;
