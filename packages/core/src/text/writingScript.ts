import type { Language } from '../settings';

export type WritingScript = 'latin' | 'simplified' | 'traditional';

const CHINESE = /[\u2e80-\u2fdf\u3100-\u312f\u31c0-\u31ef\u3400-\u9fff\uf900-\ufaff]/;

// Frequent characters that only one of the two scripts uses.
const SIMPLIFIED =
  /[这个们来为国说时会对过还没发经现样开问关学长见点间话实让给东车门决写爱钱买卖觉认选择应该记忆亲梦请谢气处务业从当与两吗边头听读无难习欢]/g;
const TRADITIONAL =
  /[這個們來為國說時會對過還沒發經現樣開問關學長見點間話實讓給東車門決寫愛錢買賣覺認選擇應該記憶親夢請謝氣處務業從當與兩嗎邊頭聽讀無難習歡後裡麼]/g;

export function hasChinese(text: string): boolean {
  return CHINESE.test(text);
}

/** Chinese that reads the same in both scripts follows the app's language. */
export function scriptOf(text: string, language: Language): WritingScript {
  if (!hasChinese(text)) return 'latin';
  const lead = (text.match(TRADITIONAL)?.length ?? 0) - (text.match(SIMPLIFIED)?.length ?? 0);
  return lead > 0 || (lead === 0 && language === 'zh-Hant') ? 'traditional' : 'simplified';
}
