import type { CycleEntry, Letter, LetterDraft } from '@journal/core';
import type { ReactNode } from 'react';

import { LetterCard } from '@/components/review';
import { Sheet, Text } from '@/components/ui';
import { useCaptureBlock } from '@/hooks/useCaptureBlock';
import { useSkin } from '@/hooks/useSkin';
import { useI18n } from '@/i18n/useI18n';
import { useScheme } from '@/theme';

import UnsealedLetter from '../compose/UnsealedLetter';
import OpenedLetter from '../letter/OpenedLetter';

interface ReadableLetters {
  opened?: Extract<Letter, { state: 'opened' }>;
  /** A draft that was never sealed. */
  unsealed?: LetterDraft;
}

interface ReviewLetterProps extends ReadableLetters {
  entry: CycleEntry;
  hasCard: boolean;
  reading: boolean;
  onRead: () => void;
  onClose: () => void;
}

export default function ReviewLetter({
  entry: { decision, cycle },
  opened,
  unsealed,
  hasCard,
  reading,
  onRead,
  onClose,
}: ReviewLetterProps): ReactNode {
  const { t, day } = useI18n();
  const skin = useSkin();
  const paper = skin.paper[useScheme()];
  useCaptureBlock();

  return (
    <>
      {hasCard && (
        <LetterCard
          title={opened ? t('review.letter.of', { date: day(opened.sealedOn) }) : t('review.letter.unsealed')}
          detail={t(opened ? 'review.letter.again' : 'review.letter.unsealedHint')}
          skin={skin}
          onPress={onRead}
        />
      )}
      <Sheet visible={reading} title={t('review.letter.title')} onClose={onClose}>
        {opened && (
          <OpenedLetter decisionId={decision.id} dueDate={cycle.dueDate} paper={paper} letter={opened} />
        )}
        {unsealed && (
          <>
            <Text variant="meta">{t('review.letter.unsealed')}</Text>
            <UnsealedLetter draft={unsealed} dueDate={cycle.dueDate} />
          </>
        )}
      </Sheet>
    </>
  );
}
