import {
  readResult,
  statusOf,
  type Cycle,
  type CycleStatus,
  type Day,
  type DecisionEntry,
  type Review,
} from '@journal/core';
import type { ReactNode } from 'react';

import { Row, type IconName } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import { briefDay, STATUS_TONES, waitInWords } from './cycleWords';

const STATUS_ICONS: Record<CycleStatus, IconName> = {
  scheduled: 'hourglass-outline',
  due: 'create-outline',
  overdue: 'time-outline',
  reviewed: 'checkmark',
};
const LETTER_ICONS = { sealed: 'mail', opened: 'mail-open-outline' } as const;

interface CycleSummaryProps {
  entry: DecisionEntry;
  today: Day;
  /** Says how a reviewed cycle turned out, in place of the day of its review. */
  showsResult?: boolean;
  /** `children` in words. */
  spoken?: string;
  children?: ReactNode;
  onPress: () => void;
}

export default function CycleSummary({
  entry,
  today,
  showsResult,
  spoken,
  ...row
}: CycleSummaryProps): ReactNode {
  const words = useI18n();
  const { t } = words;
  const { decision, cycle } = entry;
  if (!cycle) {
    return (
      <Row
        icon="calendar-outline"
        title={decision.title}
        status={t('decision.detail.noCycle')}
        spoken={spoken}
        {...row}
      />
    );
  }
  const status = statusOf(cycle, today);
  const letter = cycle.review ? undefined : cycle.letter?.state;
  const nextStep = letter && t(letter === 'sealed' ? 'today.row.letterHere' : 'today.row.continue');

  function describeReview(review: Review): string | undefined {
    if (!showsResult) return briefDay(review.reviewedOn, today, words);
    if (review.interim) return t('review.interim.label');
    const result = readResult(review);
    return result ? t(`mirror.tally.result.${result}`) : undefined;
  }

  function describe(cycle: Cycle): [lead: string, detail?: string] {
    if (cycle.review) return [t('common.status.reviewed'), describeReview(cycle.review)];
    const wait = waitInWords(cycle, today, words);
    if (status === 'due') return [nextStep ?? wait];
    if (status === 'overdue' && letter === 'opened') return [wait, nextStep];
    return [wait, briefDay(cycle.dueDate, today, words)];
  }

  const [lead, detail] = describe(cycle);
  const important = decision.importance === 'high' && t('today.row.important');
  return (
    <Row
      icon={letter ? LETTER_ICONS[letter] : STATUS_ICONS[status]}
      tone={status === 'due' && letter ? 'accent' : STATUS_TONES[status]}
      title={decision.title}
      status={lead}
      meta={[detail, important].filter(Boolean).join(' · ')}
      spoken={[spoken, letter === 'sealed' && t('today.row.sealed')].filter(Boolean).join(', ')}
      {...row}
    />
  );
}
