import type { Cycle, CycleEntry } from '@journal/core';

import type { Words } from './useI18n';

/** "30-day review · due 5 Feb 2027". */
export function cycleName(
  { lengthDays, dueDate }: Pick<Cycle, 'lengthDays' | 'dueDate'>,
  { t, day }: Words,
): string {
  return `${t('review.cycle.length', { count: lengthDays })} · ${t('review.cycle.due', { date: day(dueDate) })}`;
}

/** For a list, where the title is enough unless the decision has other cycles. */
export function cycleNameAmongOthers({ decision, cycle }: CycleEntry, words: Words): string | undefined {
  return decision.cycles.length > 1 ? cycleName(cycle, words) : undefined;
}
