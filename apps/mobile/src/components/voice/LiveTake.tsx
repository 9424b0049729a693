import { closingSeconds, minutesAndSeconds } from '@journal/core';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import type { TakeProgress } from '@/lib/audio/voiceTake';
import { announce } from '@/lib/device/assistive';
import { haptic } from '@/lib/device/haptics';
import type { Paper } from '@/theme/skins';

import Waveform from './Waveform';

interface LiveTakeProps {
  paper: Paper;
  progress: TakeProgress;
  limitSeconds: number;
  paused: boolean;
  hint: string;
}

/** The voice as it comes in from the right, over a timer that counts down once the limit is near. */
export default function LiveTake({ paper, progress, limitSeconds, paused, hint }: LiveTakeProps): ReactNode {
  const { t } = useI18n();
  const { seconds, levels } = progress;
  const left = closingSeconds(seconds, limitSeconds);
  const closing = left !== null;

  const cue = useEffectEvent(() => {
    haptic('warning');
    announce(t('voice.secondsLeft', { count: left ?? 0 }));
  });
  useEffect(() => {
    if (closing) cue();
  }, [closing]);

  useEffect(() => {
    if (paused) announce(t('voice.paused'));
  }, [paused, t]);

  const running = closing ? t('voice.secondsLeft', { count: left }) : hint;
  const stressed = closing || paused;

  return (
    <View className="flex-1" style={{ gap: 2 }}>
      <Waveform
        height={26}
        levelsFor={(bars) =>
          Array.from({ length: bars }, (_, bar) => levels[levels.length - bars + bar] ?? 0)
        }
        isHeard={(bar, bars) => !paused && bar >= bars - levels.length}
        paper={paper}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="timer" variant="label" style={{ color: paper.ink, fontVariant: ['tabular-nums'] }}>
          {minutesAndSeconds(Math.min(seconds, limitSeconds))}
        </Text>
        <Text
          variant="caption"
          className={stressed ? 'shrink font-bold' : 'shrink'}
          style={{ color: stressed ? paper.accent : paper.faded, fontVariant: ['tabular-nums'] }}
        >
          {paused ? t('voice.paused') : running}
        </Text>
      </View>
    </View>
  );
}
