import type { DayMarks } from '@journal/core/calendar';

import type { Words } from '@/i18n/useI18n';

/** Such as "2 reviews due", "1 sealed letter" and "1 reviewed". */
export function marksInWords(marks: DayMarks | undefined, { t }: Words): string[] {
  if (!marks) return [t('calendar.nothingDue')];
  return (['waiting', 'sealed', 'reviewed'] as const)
    .filter((kind) => marks[kind] > 0)
    .map((kind) => t(`calendar.marks.${kind}`, { count: marks[kind] }));
}
