import type { CycleEntry, Result } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, Sheet, Text } from '@/components/ui';
import { VoicePlayer, VoiceRecorder, type VoiceTake } from '@/components/voice';
import { useFocusOnRemoval } from '@/hooks/useFocusOnRemoval';
import { useLimits } from '@/hooks/usePlan';
import { useI18n } from '@/i18n/useI18n';
import { discardRecording } from '@/lib/audio/recorderDevice';
import { removeDraftVoice, setDraftVoice } from '@/stores/drafts/letterDraftActions';
import type { Paper } from '@/theme/skins';

import { useLetterDraft } from './useLetterDraft';

interface DraftVoiceProps extends CycleEntry {
  paper: Paper;
  onOutcome: (outcome: Result<void>) => void;
  onProblem: (message: string) => void;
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
  const [removing, setRemoving] = useState(false);
  const recorder = useFocusOnRemoval(note ? 1 : 0);

  async function handleTake(take: VoiceTake): Promise<void> {
    const stored = await setDraftVoice(cycle.id, take);
    if (!stored.ok) discardRecording(take.uri);
    if (!stored.ok && stored.refusal.code === 'storage-failed') onProblem(t('compose.voice.notStored'));
    else onOutcome(stored);
  }

  function handleRemove(): void {
    setRemoving(false);
    void removeDraftVoice(cycle.id).then(onOutcome);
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
            onPress={() => setRemoving(true)}
          />
        </View>
      )}
      <View ref={recorder}>
        <VoiceRecorder
          paper={paper}
          limitSeconds={voiceSeconds}
          hasNote={note !== null}
          onTake={handleTake}
          onProblem={onProblem}
          onRecordingChange={onRecordingChange}
        />
      </View>
      <Sheet
        visible={removing}
        title={t('compose.voice.removeTitle')}
        onClose={() => setRemoving(false)}
        primary={{ label: t('common.delete'), variant: 'danger', onPress: handleRemove }}
        secondary={{ label: t('compose.voice.keep'), onPress: () => setRemoving(false) }}
      >
        <Text>{t('compose.voice.removeDetail')}</Text>
      </Sheet>
    </>
  );
}
