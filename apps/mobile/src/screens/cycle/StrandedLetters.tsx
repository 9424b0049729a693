import { isEmptyLetter, type Decision } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Banner } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { useDraftStore } from '@/stores/drafts/draftStore';

import UnsealedLetter from '../compose/UnsealedLetter';

/** Keeps readable a letter that was being written here while another device removed its cycle. */
export default function StrandedLetters({ decision }: { decision: Decision }): ReactNode {
  const { t } = useI18n();
  const [reading, setReading] = useState(false);
  const stranded = useDraftStore(
    useShallow(({ drafts }) =>
      Object.values(drafts).flatMap((draft) =>
        draft.kind === 'letter' && draft.decisionId === decision.id && !isEmptyLetter(draft.content)
          ? draft
          : [],
      ),
    ),
  ).filter(({ cycleId }) => !decision.cycles.some(({ id }) => id === cycleId));
  if (stranded.length === 0) return null;

  return (
    <>
      <Banner
        tone="neutral"
        icon="document-text-outline"
        message={t('decision.cycle.strandedLetter')}
        action={{
          label: t(reading ? 'decision.detail.less' : 'compose.unsealed.read'),
          onPress: () => setReading(!reading),
        }}
      />
      {reading && stranded.map((draft) => <UnsealedLetter key={draft.cycleId} draft={draft} />)}
    </>
  );
}
