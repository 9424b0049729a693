import type { Day } from '@journal/core';

import type { Words } from '@/i18n/useI18n';

/** Names the review day once it is known, and keeps the date on one line. */
export function expectationQuestion(reviewDay: Day | null | undefined, { t, day }: Words): string {
  if (!reviewDay) return t('decision.form.expectedOutcomeHint');
  return t('decision.form.expectedBy', { date: day(reviewDay).replaceAll(' ', '\u00a0') });
}
