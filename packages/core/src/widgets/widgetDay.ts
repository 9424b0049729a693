import { addDays, daysBetween, type Day } from '../days';
import type { DayTally, WidgetAgenda } from './widgetAgenda';

/** What the widgets know on one day. */
export interface WidgetDay {
  /** Sealed letters whose day has come, overdue ones included. */
  lettersReady: number;
  /** Reviews due today or before. */
  reviewsDue: number;
  /** The first review day that is today or later. */
  next: (DayTally & { daysLeft: number }) | null;
  /** Today and the six days after it. */
  week: DayTally[];
  reviewsThisWeek: number;
}

export type Countdown =
  | { kind: 'letters-ready' | 'reviews-due' | 'days-to-letter' | 'days-to-review'; count: number }
  | { kind: 'nothing' };

const WEEK_DAYS = 7;

export function lettersReadyOn({ tallies }: WidgetAgenda, today: Day): number {
  return tallies.reduce((sum, { day, letters }) => (day <= today ? sum + letters : sum), 0);
}

/** Null where the week reaches days that the agenda had no room for. */
export function widgetDayOn(agenda: WidgetAgenda, today: Day): WidgetDay | null {
  const { tallies, cutAt } = agenda;
  const days = Array.from({ length: WEEK_DAYS }, (_, ahead) => addDays(today, ahead));
  if (cutAt !== null && days.some((day) => day >= cutAt)) return null;

  const due = tallies.filter(({ day }) => day <= today);
  const ahead = tallies.filter(({ day }) => day >= today).slice(0, WEEK_DAYS);
  const week = days.map((day) => ahead.find((tally) => tally.day === day) ?? { day, reviews: 0, letters: 0 });
  return {
    lettersReady: lettersReadyOn(agenda, today),
    reviewsDue: due.reduce((sum, { reviews }) => sum + reviews, 0),
    next: ahead[0] ? { ...ahead[0], daysLeft: daysBetween(today, ahead[0].day) } : null,
    week,
    reviewsThisWeek: week.reduce((sum, { reviews }) => sum + reviews, 0),
  };
}

/** Letters that are ready come first, then reviews that are due, then the days left. */
export function countdownOf({ lettersReady, reviewsDue, next }: WidgetDay): Countdown {
  if (lettersReady > 0) return { kind: 'letters-ready', count: lettersReady };
  if (reviewsDue > 0) return { kind: 'reviews-due', count: reviewsDue };
  if (!next) return { kind: 'nothing' };
  return { kind: next.letters > 0 ? 'days-to-letter' : 'days-to-review', count: next.daysLeft };
}
