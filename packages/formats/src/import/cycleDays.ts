export const DEFAULT_CYCLE_DAYS = 30;
const LONGEST_SPELLING = 40;
const DAYS = /^'?\+?(\d[,.' ’]\d{3}|\d+)(?:[.,]0*)?[ -]*(?:d|days?|天|日)?\.?$/;
/** How a spreadsheet's scientific format shows a number. */
const EXPONENT = /^\d(?:[.,]\d+)?e\+?\d+$/;
/** One day or a thousand, depending on the country. */
const UNCLEAR = /^[1-3][.,]000(?![\d.,])/;

/** Reads "30", "90.0", "30 days", "30天" or "1,095". Anything else is NaN, and never a guess. */
export function readCycleDays(spelled: string): number | 'unclear' {
  if (spelled.length > LONGEST_SPELLING) return NaN;
  const text = spelled.normalize('NFKC').toLowerCase();
  if (EXPONENT.test(text)) return Number(text.replace(',', '.'));
  if (UNCLEAR.test(text)) return 'unclear';
  return Number(DAYS.exec(text)?.[1]?.replace(/\D/g, ''));
}
