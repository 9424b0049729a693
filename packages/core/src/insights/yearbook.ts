import { daysBetween, type Day } from '../days';
import { isWithin, yearOf, type Period } from './periods';
import { compareText } from '../journal/cycles';
import type { Decision, OpenedLetter } from '../journal/records';
import { excerpt } from '../text/excerpt';
import { isBlank } from '../text/text';
import type { OpenedEntry } from '../views/letterBox';

export const MOST_QUOTES = 3;
/** In Latin letters. */
const QUOTE_ROOM = 140;

export interface Quote {
  cycleId: string;
  text: string;
  writtenOn: Day;
}

/** The years in which a letter was opened, latest first. */
export function openingYears(decisions: readonly Decision[]): number[] {
  const years = new Set<number>();
  for (const decision of decisions) {
    for (const { letter } of decision.cycles) {
      if (letter?.state === 'opened') years.add(yearOf(letter.openedOn));
    }
  }
  return [...years].sort((a, b) => b - a);
}

/** A year's letters in the order that they were opened. */
export function yearbookOf(decisions: readonly Decision[], year: number): OpenedEntry[] {
  const within = isWithin({ year, quarter: null });
  const pages: OpenedEntry[] = [];
  for (const decision of decisions) {
    for (const cycle of decision.cycles) {
      const { letter } = cycle;
      if (letter?.state === 'opened' && within(letter.openedOn)) pages.push({ decision, cycle, letter });
    }
  }
  return pages.sort((a, b) => compareText(a.letter.openedAt, b.letter.openedAt));
}

export function daysSealed({ sealedOn, openedOn }: OpenedLetter): number {
  return daysBetween(sealedOn, openedOn);
}

/** Only an annual report quotes, and only that year's opened letters that have words. */
export function quotableLetters(decisions: readonly Decision[], { year, quarter }: Period): OpenedEntry[] {
  if (quarter !== null) return [];
  return yearbookOf(decisions, year).filter(({ letter }) => !isBlank(letter.content.text));
}

/** A letter's opening words, cut between words where it has any. */
export function quoteOf({ cycle, letter }: OpenedEntry): Quote {
  const { text } = excerpt(letter.content.text.trim().replace(/\s+/g, ' '), QUOTE_ROOM);
  return { cycleId: cycle.id, text, writtenOn: letter.sealedOn };
}
