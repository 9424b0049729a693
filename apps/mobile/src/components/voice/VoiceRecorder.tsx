import { minutesAndSeconds } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { useStopWhenAway } from '@/hooks/useStopWhenAway';
import { useI18n } from '@/i18n/useI18n';
import type { NoTake, VoiceTake } from '@/lib/audio/voiceTake';
import { announce } from '@/lib/device/assistive';
import { haptic } from '@/lib/device/haptics';
import type { Paper } from '@/theme/skins';

import LiveTake from './LiveTake';
import RecordButton from './RecordButton';
import { useVoiceRecording } from './useVoiceRecording';
import VoiceStrip from './VoiceStrip';

interface VoiceRecorderProps {
  paper: Paper;
  limitSeconds: number;
  hasNote: boolean;
  /** May be called after the screen has closed: leaving keeps what was said. */
  onTake(take: VoiceTake): Promise<void>;
  onProblem(message: string): void;
  /** True from the press until the take is stored or dropped. */
  onRecordingChange(recording: boolean): void;
}

export default function VoiceRecorder({
  paper,
  limitSeconds,
  hasNote,
  onTake,
  onProblem,
  onRecordingChange,
}: VoiceRecorderProps): ReactNode {
  const { t, refusal } = useI18n();
  const recording = useVoiceRecording({ limitSeconds, onOutcome, onRecordingChange });
  const { phase, progress } = recording;
  const locked = phase === 'locked';
  useStopWhenAway(recording.stop);

  async function onOutcome(outcome: VoiceTake | NoTake): Promise<void> {
    if (outcome === 'cancelled') announce(t('voice.cancelled'));
    else if (outcome === 'tooShort') onProblem(refusal({ code: 'voice-too-short' }));
    else if (typeof outcome === 'string') onProblem(t(`voice.${outcome}`));
    else {
      haptic('light');
      announce(t('voice.recorded', { count: outcome.seconds }));
      await onTake(outcome).catch(() => onProblem(refusal({ code: 'storage-failed' })));
    }
  }

  return (
    <VoiceStrip paper={paper}>
      {locked ? (
        <IconButton
          icon="trash-outline"
          size={22}
          tint={paper.faded}
          label={t('voice.discard')}
          onPress={recording.cancel}
          style={{ width: 44, height: 44 }}
        />
      ) : (
        <View style={{ width: 4 }} />
      )}
      {progress ? (
        <LiveTake
          paper={paper}
          progress={progress}
          limitSeconds={limitSeconds}
          hint={t(phase === 'held' ? 'voice.slideToCancel' : 'voice.upTo', {
            length: minutesAndSeconds(limitSeconds),
          })}
        />
      ) : (
        <View className="flex-1 select-none">
          <Text variant="label" style={{ color: paper.ink }}>
            {t(hasNote ? 'voice.again' : 'voice.invitation')}
          </Text>
          <Text variant="caption" style={{ color: paper.faded }}>
            {t(hasNote ? 'voice.replaces' : 'voice.how', { length: minutesAndSeconds(limitSeconds) })}
          </Text>
        </View>
      )}
      <RecordButton paper={paper} recording={recording} />
    </VoiceStrip>
  );
}
