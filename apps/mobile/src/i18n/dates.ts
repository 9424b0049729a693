import type { Day, Language } from '@journal/core';
import dayjs from 'dayjs';
import 'dayjs/locale/zh-cn';
import 'dayjs/locale/zh-tw';
import utc from 'dayjs/plugin/utc';
import { memoize } from 'es-toolkit/function/memoize';

dayjs.extend(utc);

const ENGLISH = {
  short: 'D MMM',
  full: 'D MMM YYYY',
  weekday: 'ddd, D MMM YYYY',
  month: 'MMMM YYYY',
  monthName: 'MMM',
  weekdayName: 'ddd',
};
const CHINESE: typeof ENGLISH = {
  short: 'M月D日',
  full: 'YYYY年M月D日',
  weekday: 'YYYY年M月D日 ddd',
  month: 'YYYY年M月',
  monthName: 'M月',
  weekdayName: 'ddd',
};

export type DayStyle = keyof typeof ENGLISH;

const LOCALES: Record<Language, string> = { en: 'en', 'zh-Hans': 'zh-cn', 'zh-Hant': 'zh-tw' };

// Rows, month grids and widget timelines ask for the same days again and again.
const formatOnce = memoize(
  ([day, language, style]: [Day, Language, DayStyle]): string =>
    dayjs
      .utc(day)
      .locale(LOCALES[language])
      .format((language === 'en' ? ENGLISH : CHINESE)[style]),
  { getCacheKey: (parts) => parts.join() },
);

export function formatDay(day: Day, language: Language, style: DayStyle = 'full'): string {
  return formatOnce([day, language, style]);
}
