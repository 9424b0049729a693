import { recollectionOf } from '@journal/core/learning';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { LessonQuote } from '@/components/lessons';
import { Row } from '@/components/ui';
import { useDecisions } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';

/** A past lesson for a day with nothing due. A letter is only offered: its words stay off the first screen. */
export default function Recollection(): ReactNode {
  const { t, day } = useI18n();
  const decisions = useDecisions();
  const today = useToday();
  const entry = useMemo(() => recollectionOf(decisions, today), [decisions, today]);
  if (!entry) return null;

  const { decision, cycle, shows } = entry;
  if (cycle.letter && shows === 'letter') {
    return (
      <Row
        icon="mail-open-outline"
        tone="accent"
        title={t('learning.pastLetter', { date: day(cycle.letter.sealedOn) })}
        meta={decision.title}
        onPress={() => router.push(`/cycle/${cycle.id}/letter`)}
      />
    );
  }
  return (
    <LessonQuote
      lesson={entry}
      heading={t('learning.pastLesson')}
      lines={3}
      onPress={() => router.push(`/cycle/${cycle.id}/review`)}
    />
  );
}
