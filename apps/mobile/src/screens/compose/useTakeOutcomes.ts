import { minutesAndSeconds, type UnfinishedTake } from '@journal/core';
import { useEffect, useEffectEvent, useState } from 'react';

import { useLimits } from '@/hooks/usePlan';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { storeTakes, type VoiceTake } from '@/lib/audio/recordedTake';
import type { NoTake, Recorded } from '@/lib/audio/voiceTake';
import { announce } from '@/lib/device/assistive';
import { haptic } from '@/lib/device/haptics';
import { getDraft } from '@/stores/drafts/draftStore';
import { noteInDraft, setDraftVoice, setTakeAside } from '@/stores/drafts/letterDraftActions';

import type { ReportProblem } from './composeProblem';

interface TakeOutcomes {
  /** News that is no problem, such as that the limit was reached. */
  notice: string | null;
  clearNotice(): void;
  onUnfinished(take: UnfinishedTake): void;
  onOutcome(outcome: Recorded | NoTake): Promise<void>;
}

/** Stores each take in the draft and says what became of it, also of one that the app was killed during. */
export function useTakeOutcomes(cycleId: string, onProblem: ReportProblem): TakeOutcomes {
  const { t, refusal } = useI18n();
  const { voiceSeconds } = useLimits();
  const today = useToday();
  const [recovery] = useState(() => getDraft('letter', cycleId)?.takeRecovery);
  const [notice, setNotice] = useState(recovery === 'recovered' ? t('compose.voice.recovered') : null);

  /** Resolves to whether all went well. */
  async function store(takes: VoiceTake[], put: typeof setDraftVoice): Promise<boolean> {
    let problem = takes.length > 1 ? t('compose.voice.notJoined') : null;
    await storeTakes(takes, async (take) => {
      const stored = await put(cycleId, take);
      if (!stored.ok) {
        problem =
          stored.refusal.code === 'storage-failed' ? t('compose.voice.notStored') : refusal(stored.refusal);
      }
      return stored.ok;
    });
    onProblem(problem);
    return problem === null;
  }

  async function keep({ takes, end }: Recorded): Promise<void> {
    if (end !== 'discard') haptic(end === 'limit' ? 'success' : 'light');
    if (!(await store(takes, end === 'discard' ? setTakeAside : setDraftVoice))) return;
    if (end === 'broken') return onProblem(t('compose.voice.cutShort'));
    if (end === 'discard') return announce(t('voice.cancelled'));
    if (end === 'stop') return announce(t('voice.recorded', { count: takes[0]?.seconds ?? 0 }));
    const reached = t('compose.voice.limitReached', { length: minutesAndSeconds(voiceSeconds) });
    setNotice(reached);
    announce(reached);
  }

  async function onOutcome(outcome: Recorded | NoTake): Promise<void> {
    if (typeof outcome !== 'string') await keep(outcome);
    else if (outcome === 'cancelled') announce(t('voice.cancelled'));
    else if (outcome === 'tooShort') onProblem(refusal({ code: 'voice-too-short' }));
    else onProblem(t(`voice.${outcome}`), outcome === 'refused' ? 'settings' : undefined);
    await noteInDraft(cycleId, { unfinishedTake: undefined });
  }

  const reportRecovery = useEffectEvent(() => {
    if (recovery && recovery !== 'recovered') onProblem(t(`compose.voice.${recovery}`));
    void noteInDraft(cycleId, { takeRecovery: undefined });
  });
  useEffect(() => reportRecovery(), []);

  return {
    notice,
    clearNotice: () => setNotice(null),
    onUnfinished: (unfinishedTake) => void noteInDraft(cycleId, { unfinishedTake, writtenOn: today }),
    onOutcome,
  };
}
