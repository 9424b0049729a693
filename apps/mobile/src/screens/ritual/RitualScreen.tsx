import { checkCanOpen, checkCanReview, daysBetween } from '@journal/core';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { Ritual } from '@/components/motion';
import { NotYet, StageButton } from '@/components/ritual';
import { Text } from '@/components/ui';
import { useCycle } from '@/hooks/useJournal';
import { useSkin } from '@/hooks/useSkin';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { unsealLetter } from '@/stores/journal/letterActions';
import { useScheme } from '@/theme';

import MarkLetterRead from './MarkLetterRead';
import OpenedLetter from '../letter/OpenedLetter';
import NoteButton from '../notes/NoteButton';
import RefusedScreen from '../shell/RefusedScreen';

interface RitualScreenProps {
  cycleId: string;
  /** Also called at once for a cycle that is due and has no letter. */
  onContinue(): void;
  onClose(): void;
  /** Sits in the top bar, beside Close. It is given the colour that can be read on the skin's stage. */
  accessory?: (ink: string) => ReactNode;
  /** Goes straight to a letter that has been opened before. */
  rereading?: boolean;
}

export default function RitualScreen({
  cycleId,
  onContinue,
  onClose,
  accessory,
  rereading = false,
}: RitualScreenProps): ReactNode {
  const words = useI18n();
  const { t } = words;
  const entry = useCycle(cycleId);
  const today = useToday();
  const skin = useSkin();
  const scheme = useScheme();
  const stage = skin.stage[scheme];

  const refusal = entry ? checkCanOpen(entry.cycle, today) : ({ code: 'not-found' } as const);
  const nothingToOpen = refusal?.code === 'no-letter';
  const moveOn = useEffectEvent(onContinue);
  useEffect(() => {
    if (nothingToOpen) moveOn();
  }, [nothingToOpen, cycleId]);

  if (nothingToOpen) return null;
  if (!entry?.cycle.letter)
    return refusal && <RefusedScreen title={t('ritual.yourLetter')} refusal={refusal} />;

  const { decision, cycle } = entry;
  const { letter } = entry.cycle;
  const frame = { skin, onClose, accessory: accessory?.(stage.ink) };
  if (refusal) return <NotYet {...frame} heading={words.refusal(refusal)} detail={t('ritual.notYet')} />;

  async function handleUnseal(): Promise<string | null> {
    const opened = await unsealLetter(cycleId);
    if (opened.ok) return null;
    return opened.refusal.code === 'storage-failed' ? t('ritual.stillSealed') : words.refusal(opened.refusal);
  }

  const age = daysBetween(letter.sealedOn, today);
  const reviewRefusal = checkCanReview(cycle, today);
  const noteButton = letter.state === 'sealed' ? <NoteButton decision={decision} tint={stage.faded} /> : null;

  return (
    <Ritual
      key={cycleId}
      {...frame}
      accessory={frame.accessory ?? noteButton}
      startsOpen={rereading && letter.state === 'opened'}
      heading={
        age > 0
          ? t('ritual.writtenAgo', { count: age })
          : t('ritual.writtenOn', { date: words.day(letter.sealedOn) })
      }
      detail={decision.title}
      inscription={words.day(cycle.dueDate)}
      unseal={handleUnseal}
      letter={
        letter.state === 'opened' && (
          <OpenedLetter
            decisionId={decision.id}
            letter={letter}
            paper={skin.paper[scheme]}
            dueDate={cycle.dueDate}
          />
        )
      }
      footer={
        <>
          <MarkLetterRead cycleId={cycleId} />
          {reviewRefusal ? (
            <Text variant="meta" className="text-center" style={{ color: stage.faded }}>
              {t('ritual.reviewWaits', { date: words.day(cycle.dueDate) })}
            </Text>
          ) : (
            <StageButton
              stage={stage}
              label={t(cycle.review ? 'ritual.seeReview' : 'ritual.continue')}
              onPress={onContinue}
            />
          )}
        </>
      }
    />
  );
}
