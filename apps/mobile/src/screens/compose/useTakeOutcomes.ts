import { minutesAndSeconds, type UnfinishedTake } from '@journal/core';
import { useEffect, useEffectEvent, useState } from 'react';

import { useLimits } from '@/hooks/usePlan';
import { useI18n } from '@/i18n/useI18n';
import { recoverTake, type VoiceTake } from '@/lib/audio/recordedTake';
import type { NoTake, Recorded } from '@/lib/audio/voiceTake';
import { announce } from '@/lib/device/assistive';
import { haptic } from '@/lib/device/haptics';
import { discardTemporary } from '@/lib/files/temporaryFiles';
import { getDraft } from '@/stores/drafts/draftStore';
import { noteUnfinishedTake, setDraftVoice, setTakeAside } from '@/stores/drafts/letterDraftActions';

import type { ReportProblem } from './composeProblem';

/** The notes of takes that this run of the app is dealing with. Any other was left by a kill. */
const inHand = new WeakSet<UnfinishedTake>();

interface TakeOutcomes {
  /** News that is no problem, such as that the limit was reached. */
  notice: string | null;
  clearNotice(): void;
  onUnfinished(take: UnfinishedTake): void;
  onOutcome(outcome: Recorded | NoTake): Promise<void>;
}

/** Stores each take in the draft and says what became of it, also of one that the app was killed during. */
export function useTakeOutcomes(
  cycleId: string,
  onProblem: ReportProblem,
  onBusy: (busy: boolean) => void,
): TakeOutcomes {
  const { t, refusal } = useI18n();
  const { voiceSeconds } = useLimits();
  const [notice, setNotice] = useState<string | null>(null);

  /** The first part goes in last, so that it is the one in the letter. Resolves to whether all went well. */
  async function store(takes: VoiceTake[], put: typeof setDraftVoice): Promise<boolean> {
    let problem = takes.length > 1 ? t('compose.voice.notJoined') : null;
    for (const take of [...takes].reverse()) {
      const stored = await put(cycleId, take);
      if (stored.ok) continue;
      discardTemporary(take.uri);
      problem =
        stored.refusal.code === 'storage-failed' ? t('compose.voice.notStored') : refusal(stored.refusal);
    }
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
    await noteUnfinishedTake(cycleId, undefined);
  }

  const onRecovering = useEffectEvent(() => onBusy(true));
  const onRecovered = useEffectEvent(async (takes: VoiceTake[], complete: boolean) => {
    if (takes.length === 0) onProblem(t('compose.voice.lost'));
    else if (await store(takes, setDraftVoice)) {
      if (complete) setNotice(t('compose.voice.recovered'));
      else onProblem(t('compose.voice.partlyLost'));
    }
    await noteUnfinishedTake(cycleId, undefined);
    onBusy(false);
  });
  useEffect(() => {
    const unfinished = getDraft('letter', cycleId)?.unfinishedTake;
    if (!unfinished || inHand.has(unfinished)) return;
    inHand.add(unfinished);
    onRecovering();
    void recoverTake(unfinished).then(({ takes, complete }) => onRecovered(takes, complete));
  }, [cycleId]);

  return {
    notice,
    clearNotice: () => setNotice(null),
    onUnfinished(take) {
      inHand.add(take);
      void noteUnfinishedTake(cycleId, take);
    },
    onOutcome,
  };
}
