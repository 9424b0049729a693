import type { Day } from '../days';

/** A month as `YYYY-MM`. */
export type Month = string;

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function firstDayOf(month: Month): Day {
  return `${month}-01`;
}

export function addMonths(month: Month, count: number): Month {
  const first = new Date(firstDayOf(month));
  first.setUTCMonth(first.getUTCMonth() + count);
  return monthOf(first.toISOString());
}
