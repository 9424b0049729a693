import { addDays, type Day } from '@journal/core';

import type { DateOrder } from './parsedImport';

const LONGEST_DATE = 60;
const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const WEEKDAY = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?|\(?(?:星期|[周週])[一二三四五六日天]\)?/;
const TIME =
  /(?:t|,? +(?:at )?| *[上下]午 *)\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? *(?:[ap]m)? *(?:z|[+-]\d\d:?\d\d)?$/;
const YEAR_FIRST = /^(\d{4}) *[-/.年] *(\d\d?) *[-/.月] *(\d\d?) *[日号號]?$|^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th)?[ ./-]*([a-z]{3,})[ .,/-]*(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-z]{3,})[ ./-]*(\d\d?)(?:st|nd|rd|th)?[ ,/-]+(\d{4}|\d\d)$/;

/** A spreadsheet's count of days, in a cell that has lost its format: 1982 to 2064. */
const SERIAL = /^[3-5]\d{4}(?:[.,]\d+)?$/;
const SERIAL_ZERO = '1899-12-30';

function dayOf(year = '', month: string | number = '', day = ''): Day | null {
  const pad = (part: string | number): string => String(part).padStart(2, '0');
  // A two-digit year is read as spreadsheets read it.
  const century = year.length > 2 ? '' : Number(year) < 50 ? '20' : '19';
  const text = `${century}${year}-${pad(month)}-${pad(day)}`;
  const time = Date.parse(text);
  return text >= '1900' && !Number.isNaN(time) && new Date(time).toISOString().startsWith(text) ? text : null;
}

const monthOf = (name = ''): number => MONTHS.findIndex((month) => month.startsWith(name)) + 1;

/** The day that a text means in each order. Both are null where it is no date. */
export function readDate(spelled: string): Record<DateOrder, Day | null> {
  const either = (day: Day | null): Record<DateOrder, Day | null> => ({ dayFirst: day, monthFirst: day });
  if (spelled.length > LONGEST_DATE || !/\d/.test(spelled.normalize('NFKC'))) return either(null);
  const text = spelled.normalize('NFKC').toLowerCase().replace(WEEKDAY, '').trim().replace(TIME, '');

  let match = YEAR_FIRST.exec(text);
  if (match) return either(dayOf(...(match.slice(1).filter(Boolean) as [string, string, string])));
  match = DAY_THEN_NAME.exec(text);
  if (match) return either(dayOf(match[3], monthOf(match[2]), match[1]));
  match = NAME_THEN_DAY.exec(text);
  if (match) return either(dayOf(match[3], monthOf(match[1]), match[2]));
  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  return year
    ? { dayFirst: dayOf(year, second, first), monthFirst: dayOf(year, first, second) }
    : either(null);
}

export function isDate(text: string): boolean {
  const { dayFirst, monthFirst } = readDate(text);
  return (dayFirst ?? monthFirst) !== null;
}

/** Null for a date that depends on an order which is not known. */
export function readDay(text: string, order: DateOrder | undefined): Day | null {
  if (SERIAL.test(text)) return addDays(SERIAL_ZERO, Number.parseInt(text, 10));
  const days = readDate(text);
  if (!days.dayFirst || !days.monthFirst || days.dayFirst === days.monthFirst)
    return days.dayFirst ?? days.monthFirst;
  return order ? days[order] : null;
}

/** One date such as 13/04/2026 settles a whole file. Failing that, gives a date to ask about. */
export function findDateOrder(texts: Iterable<string>): { order?: DateOrder; ambiguous?: string } {
  const shown = new Set<DateOrder>();
  let ambiguous: string | undefined;
  for (const text of texts) {
    if (/^\d{4}/.test(text)) continue;
    const { dayFirst, monthFirst } = readDate(text);
    if (dayFirst && monthFirst && dayFirst !== monthFirst) ambiguous ??= text;
    else if (dayFirst !== monthFirst) shown.add(dayFirst ? 'dayFirst' : 'monthFirst');
  }
  return shown.size === 1 ? { order: [...shown][0] } : { ambiguous };
}
