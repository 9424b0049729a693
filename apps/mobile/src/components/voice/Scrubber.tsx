import { minutesAndSeconds, resampleLevels, type VoiceNote } from '@journal/core';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import type { Paper } from '@/theme/skins';

import DragArea from './DragArea';
import type { VoicePlayback } from './useVoicePlayback';
import Waveform from './Waveform';

const LONGEST_STEP_SECONDS = 5;
const KEY_STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  End: Infinity,
  Home: -Infinity,
};

interface ScrubberProps {
  note: VoiceNote;
  paper: Paper;
  playback: VoicePlayback;
}

/** The waveform as a slider, for a finger, the arrow keys and a screen reader's swipes. */
export default function Scrubber({ note, paper, playback }: ScrubberProps): ReactNode {
  const { t } = useI18n();
  const [width, setWidth] = useState(1);
  const drag = useRef({ startX: 0, seconds: 0, resumes: false });
  const { position } = playback;

  function step(steps: number): void {
    playback.seek(position + steps * Math.min(LONGEST_STEP_SECONDS, Math.ceil(note.seconds / 10)));
  }

  function dragBy(dx: number): void {
    drag.current.seconds = Math.max(0, ((drag.current.startX + dx) / width) * note.seconds);
    playback.seek(drag.current.seconds);
  }

  function beginDrag(startX: number): void {
    drag.current = { startX, seconds: 0, resumes: playback.playing };
    playback.pause();
    dragBy(0);
  }

  function endDrag(lifted: boolean): void {
    const { resumes, seconds } = drag.current;
    if (lifted && resumes && seconds < note.seconds) playback.play(seconds);
  }

  const arrowKeys = Platform.OS === 'web' && {
    onKeyDown: (event: { key?: string; preventDefault(): void }) => {
      const steps = KEY_STEPS[event.key ?? ''];
      if (!steps) return;
      event.preventDefault();
      step(steps);
    },
  };

  return (
    <View
      accessible
      // Not role="slider": iOS gives that no trait, and VoiceOver's swipes would do nothing.
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={t('voice.position')}
      aria-valuemin={0}
      aria-valuemax={note.seconds}
      aria-valuenow={Math.floor(position)}
      aria-valuetext={t('voice.positionOf', {
        position: minutesAndSeconds(position),
        length: minutesAndSeconds(note.seconds),
      })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
      {...arrowKeys}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      className="flex-1 rounded-lg"
    >
      <DragArea onBegin={beginDrag} onMove={dragBy} onEnd={endDrag}>
        <View style={{ paddingVertical: 7 }}>
          <Waveform
            height={34}
            levelsFor={(bars) => resampleLevels(note.waveform, bars)}
            isHeard={(bar, bars) => (bar + 0.5) / bars < position / note.seconds}
            paper={paper}
          />
        </View>
      </DragArea>
    </View>
  );
}
