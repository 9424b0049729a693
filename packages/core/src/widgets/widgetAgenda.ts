import { addDays, type Day } from '../days';
import type { AgendaItem } from '../reminders/agenda';
import type { Language } from '../settings';

export interface DayTally {
  day: Day;
  reviews: number;
  /** How many of those reviews have a letter that is still sealed. */
  letters: number;
}

/** The agenda as counts, small enough to store and to read on every draw. */
export interface WidgetAgenda {
  /** In order of day. */
  tallies: DayTally[];
  /** The first due day that did not fit. */
  cutAt: Day | null;
}

/** All that a widget needs to draw itself on any later day, while the app is closed. */
export interface WidgetPlan {
  agenda: WidgetAgenda;
  language: Language;
  /** The skin of the ritual layouts, or null for the plain ones. */
  ritualSkin: string | null;
}

export const MOST_WIDGET_TALLIES = 400;
// Flying west can turn the date back by up to two days, so those days keep their own tallies.
const DAYS_KEPT_BEHIND = 2;

/** Sums tallies that are in order of day: one for each day, and one for everything long overdue. */
function summed(tallies: readonly DayTally[], today: Day): DayTally[] {
  const longAgo = addDays(today, -DAYS_KEPT_BEHIND - 1);
  const sums: DayTally[] = [];
  for (const tally of tallies) {
    const day = tally.day < longAgo ? longAgo : tally.day;
    const last = sums.at(-1);
    if (last?.day === day) {
      last.reviews += tally.reviews;
      last.letters += tally.letters;
    } else sums.push({ ...tally, day });
  }
  return sums;
}

function bounded(tallies: DayTally[]): WidgetAgenda {
  return { tallies: tallies.slice(0, MOST_WIDGET_TALLIES), cutAt: tallies[MOST_WIDGET_TALLIES]?.day ?? null };
}

export function buildWidgetAgenda(agenda: readonly AgendaItem[], today: Day): WidgetAgenda {
  const each = agenda.map(({ dueDate, letter }) => ({
    day: dueDate,
    reviews: 1,
    letters: letter === 'sealed' ? 1 : 0,
  }));
  return bounded(summed(each, today));
}

/** For a journal that did not load whole: no day shows less than it did before. */
export function keepingEarlier(current: WidgetAgenda, earlier: WidgetAgenda, today: Day): WidgetAgenda {
  const byDay = new Map(summed(earlier.tallies, today).map((tally) => [tally.day, tally]));
  for (const { day, reviews, letters } of current.tallies) {
    const before = byDay.get(day);
    byDay.set(day, {
      day,
      reviews: Math.max(reviews, before?.reviews ?? 0),
      letters: Math.max(letters, before?.letters ?? 0),
    });
  }
  const { tallies, cutAt } = bounded([...byDay.values()].sort((a, b) => (a.day < b.day ? -1 : 1)));
  const cuts = [cutAt, current.cutAt, earlier.cutAt].filter((day) => day !== null);
  return { tallies, cutAt: cuts.sort()[0] ?? null };
}
