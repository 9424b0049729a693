import type { CycleEntry, Result } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EarlierTakes, NoteLine } from '@/components/compose';
import { IconButton } from '@/components/ui';
import { VoicePlayer, VoiceRecorder } from '@/components/voice';
import { useFocusOnRemoval } from '@/hooks/useFocusOnRemoval';
import { useLimits } from '@/hooks/usePlan';
import { useI18n } from '@/i18n/useI18n';
import { announce } from '@/lib/device/assistive';
import { removeDraftVoice, restoreEarlierTake } from '@/stores/drafts/letterDraftActions';
import type { Paper } from '@/theme/skins';

import type { ReportProblem } from './composeProblem';
import { useLetterDraft, useSetAside } from './useLetterDraft';
import { useTakeOutcomes } from './useTakeOutcomes';

interface DraftVoiceProps extends CycleEntry {
  paper: Paper;
  onOutcome: (outcome: Result<void>) => void;
  onProblem: ReportProblem;
  onRecordingChange: (recording: boolean) => void;
}

export default function DraftVoice({
  decision,
  cycle,
  paper,
  onOutcome,
  onProblem,
  onRecordingChange,
}: DraftVoiceProps): ReactNode {
  const { t } = useI18n();
  const { voiceSeconds } = useLimits();
  const note = useLetterDraft(cycle.id, 'voice');
  const earlier = useSetAside(cycle.id, 'earlierTakes') ?? [];
  const takes = useTakeOutcomes(cycle.id, onProblem);
  const recorder = useFocusOnRemoval(note ? 1 : 0);

  async function change(changing: Promise<Result<void>>, done: string): Promise<void> {
    takes.clearNotice();
    const changed = await changing;
    onOutcome(changed);
    if (changed.ok) announce(done);
  }

  function handleRecordingChange(recording: boolean): void {
    if (recording) takes.clearNotice();
    onRecordingChange(recording);
  }

  return (
    <>
      {note && (
        <View className="flex-row items-center gap-1 pr-2.5">
          <View className="flex-1">
            <VoicePlayer decisionId={decision.id} note={note} paper={paper} />
          </View>
          <IconButton
            icon="trash-outline"
            size={22}
            label={t('compose.voice.remove')}
            onPress={() => void change(removeDraftVoice(cycle.id), t('compose.voice.removed'))}
          />
        </View>
      )}
      {takes.notice !== null && <NoteLine icon="checkmark-circle-outline" message={takes.notice} />}
      <EarlierTakes
        decisionId={decision.id}
        takes={earlier}
        paper={paper}
        onRestore={(file) => void change(restoreEarlierTake(cycle.id, file), t('compose.voice.restored'))}
      />
      <View ref={recorder}>
        <VoiceRecorder
          paper={paper}
          limitSeconds={voiceSeconds}
          hasNote={note !== null}
          onOutcome={takes.onOutcome}
          onUnfinished={takes.onUnfinished}
          onRecordingChange={handleRecordingChange}
        />
      </View>
    </>
  );
}
