import { statusOf, type Cycle, type CycleStatus, type Day, type DecisionEntry } from '@journal/core';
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
  onPress: () => void;
}

export default function CycleSummary({ entry, today, onPress }: CycleSummaryProps): ReactNode {
  const words = useI18n();
  const { t } = words;
  const { decision, cycle } = entry;
  if (!cycle) {
    return (
      <Row
        icon="calendar-outline"
        title={decision.title}
        status={t('decision.detail.noCycle')}
        onPress={onPress}
      />
    );
  }
  const status = statusOf(cycle, today);
  const letter = cycle.review ? undefined : cycle.letter?.state;
  const nextStep = letter && t(letter === 'sealed' ? 'today.row.letterHere' : 'today.row.continue');

  function describe(cycle: Cycle): [lead: string, detail?: string] {
    if (cycle.review) return [t('common.status.reviewed'), briefDay(cycle.review.reviewedOn, today, words)];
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
      spoken={letter === 'sealed' ? t('today.row.sealed') : undefined}
      onPress={onPress}
    />
  );
}
