import { minutesAndSeconds, type UnfinishedTake } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import type { NoTake, Recorded } from '@/lib/audio/voiceTake';
import type { Paper } from '@/theme/skins';

import LiveTake from './LiveTake';
import RecordButton from './RecordButton';
import { useVoiceRecording } from './useVoiceRecording';
import VoiceStrip from './VoiceStrip';

/** In points, so that large text leaves the waveform its room. */
const TARGET = { width: 44, height: 44 };

interface VoiceRecorderProps {
  paper: Paper;
  limitSeconds: number;
  hasNote: boolean;
  /** May be called after the screen has closed: leaving keeps what was said. */
  onOutcome(outcome: Recorded | NoTake): Promise<void>;
  onUnfinished(take: UnfinishedTake): void;
  /** True from the press until the take is stored or dropped. */
  onRecordingChange(recording: boolean): void;
}

export default function VoiceRecorder({ paper, hasNote, ...options }: VoiceRecorderProps): ReactNode {
  const { t } = useI18n();
  const recording = useVoiceRecording(options);
  const { phase, progress } = recording;
  const length = minutesAndSeconds(options.limitSeconds);
  const paused = phase === 'paused';
  const handsFree = paused || phase === 'locked';

  return (
    <VoiceStrip paper={paper}>
      {handsFree ? (
        <IconButton
          icon="trash-outline"
          size={22}
          tint={paper.faded}
          label={t('voice.discard')}
          onPress={() => recording.end('discard')}
          style={[TARGET, { marginRight: -6 }]}
        />
      ) : (
        <View style={{ width: 4 }} />
      )}
      {progress ? (
        <LiveTake
          paper={paper}
          progress={progress}
          limitSeconds={options.limitSeconds}
          paused={paused}
          hint={t(phase === 'held' ? 'voice.slideToCancel' : 'voice.upTo', { length })}
        />
      ) : (
        <View className="flex-1 select-none">
          <Text variant="label" style={{ color: paper.ink }}>
            {t(hasNote ? 'voice.again' : 'voice.invitation')}
          </Text>
          <Text variant="caption" style={{ color: paper.faded }}>
            {t(hasNote ? 'voice.replaces' : 'voice.how', { length })}
          </Text>
        </View>
      )}
      {handsFree && (
        <IconButton
          icon={paused ? 'mic' : 'pause'}
          size={20}
          tint={paper.accent}
          label={t(paused ? 'voice.resumeRecording' : 'voice.pauseRecording')}
          onPress={paused ? recording.resume : recording.pause}
          style={[TARGET, { marginRight: -2, borderWidth: 1, borderColor: paper.accent }]}
        />
      )}
      <RecordButton paper={paper} recording={recording} />
    </VoiceStrip>
  );
}
