import { checkDecisionCap, type CourseChange } from '@journal/core';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useDecision, useDecisions } from '@/hooks/useJournal';
import { useLimits } from '@/hooks/usePlan';
import { useI18n } from '@/i18n/useI18n';

import { useRefusalHandler } from '../shell/useRefusalHandler';

interface NewDecisionNoticesProps {
  /** The id that the new decision will have. */
  id: string;
  follows: CourseChange | undefined;
  onUnlink: () => void;
}

/** What to know before writing: that Basic is full, and which decision this one follows. */
export default function NewDecisionNotices({ id, follows, onUnlink }: NewDecisionNoticesProps): ReactNode {
  const { t } = useI18n();
  const { report } = useRefusalHandler();
  const former = useDecision(follows?.decisionId ?? '');
  // The 25th is itself in the journal for a moment before this page goes.
  const others = useDecisions().length - (useDecision(id) ? 1 : 0);
  const cap = checkDecisionCap(others, useLimits());

  return (
    <>
      {cap && (
        <Banner
          icon="albums-outline"
          message={t('decision.form.capReached', { limit: cap.limit })}
          action={{ label: t('decision.form.seePro'), onPress: () => report(cap) }}
        />
      )}
      {former && (
        <Banner
          tone="neutral"
          icon="shuffle"
          message={t('notes.follows', { title: former.title })}
          action={{ label: t('notes.unlink'), onPress: onUnlink }}
        />
      )}
    </>
  );
}
