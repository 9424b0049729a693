import { addMonths, firstDayOf } from '../calendar/months';
import { addDays, type Day } from '../days';

/** A calendar year, or one of its quarters. */
export interface Period {
  year: number;
  quarter: number | null;
}

export const QUARTERS: readonly number[] = [1, 2, 3, 4];

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

export function quarterOf(day: Day): Period {
  return { year: yearOf(day), quarter: Math.ceil(Number(day.slice(5, 7)) / 3) };
}

/** `2027` or `2027-Q2`, as links name it. */
export function periodId({ year, quarter }: Period): string {
  return quarter === null ? String(year) : `${year}-Q${quarter}`;
}

export function parsePeriod(id: string): Period | null {
  const [, year, quarter] = /^([12]\d{3})(?:-Q([1-4]))?$/.exec(id) ?? [];
  return year ? { year: Number(year), quarter: quarter ? Number(quarter) : null } : null;
}

/** Its first and last day. */
export function spanOf({ year, quarter }: Period): { from: Day; to: Day } {
  const start = addMonths(`${year}-01`, quarter === null ? 0 : (quarter - 1) * 3);
  const next = addMonths(start, quarter === null ? 12 : 3);
  return { from: firstDayOf(start), to: addDays(firstDayOf(next), -1) };
}

export function isWithin(period: Period): (day: Day) => boolean {
  const { from, to } = spanOf(period);
  return (day) => day >= from && day <= to;
}
