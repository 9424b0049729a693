import { LOUDEST } from '@journal/core';
import { useRef, useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';

import { Icon } from '@/components/ui';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useI18n } from '@/i18n/useI18n';
import { haptic } from '@/lib/device/haptics';
import type { Paper } from '@/theme/skins';

import DragArea from './DragArea';
import LockTarget from './LockTarget';
import type { VoiceRecording } from './useVoiceRecording';

const SIZE = 48;
const LOCK_DISTANCE = 64;
const CANCEL_DISTANCE = 104;
const DISC = { width: SIZE, height: SIZE, borderRadius: SIZE / 2 };

interface RecordButtonProps {
  paper: Paper;
  recording: VoiceRecording;
}

/** Hold it, slide it up to lock or left to cancel. A keyboard or screen reader starts and stops with a press. */
export default function RecordButton({ paper, recording }: RecordButtonProps): ReactNode {
  const { t } = useI18n();
  const reduced = useReducedMotion();
  const [offset] = useState(() => new Animated.ValueXY());
  const sliding = useRef(false);
  const { phase, progress } = recording;
  const held = phase === 'held';
  const locked = phase === 'locked' || phase === 'paused';
  const level = (held || phase === 'locked') && !reduced ? (progress?.levels.at(-1) ?? 0) / LOUDEST : 0;

  function begin(): void {
    sliding.current = phase === 'idle';
    haptic('medium');
    if (locked) recording.end('stop');
    else recording.start('held');
  }

  function endSlide(action: () => void): void {
    sliding.current = false;
    offset.setValue({ x: 0, y: 0 });
    action();
  }

  function move(dx: number, dy: number): void {
    if (!sliding.current) return;
    if (dy > -LOCK_DISTANCE && dx > -CANCEL_DISTANCE) {
      offset.setValue(dx < dy ? { x: Math.min(0, dx), y: 0 } : { x: 0, y: Math.min(0, dy) });
      return;
    }
    haptic('light');
    endSlide(dy <= -LOCK_DISTANCE ? recording.lock : () => recording.end('cancel'));
  }

  function toggle(): void {
    if (phase === 'idle') recording.start('locked');
    else recording.end('stop');
  }

  return (
    <View
      accessible
      focusable
      role="button"
      aria-label={t(locked ? 'voice.stop' : 'voice.hold')}
      accessibilityHint={locked ? undefined : t('voice.withoutHolding')}
      onAccessibilityTap={toggle}
      // A browser also clicks after every release, but on the area inside.
      onClick={({ target, currentTarget }) => target === currentTarget && toggle()}
      className="rounded-full"
    >
      {held && <LockTarget paper={paper} />}
      <DragArea onBegin={begin} onMove={move} onEnd={() => endSlide(recording.release)}>
        <Animated.View style={{ transform: [...offset.getTranslateTransform(), { scale: held ? 1.18 : 1 }] }}>
          <View
            className="absolute"
            style={[
              DISC,
              { backgroundColor: paper.accent, opacity: 0.18, transform: [{ scale: 1 + level * 0.45 }] },
            ]}
          />
          <View
            className="items-center justify-center"
            style={[DISC, { backgroundColor: paper.accent, opacity: phase === 'saving' ? 0.6 : 1 }]}
          >
            <Icon name={locked ? 'stop' : 'mic'} size={locked ? 20 : 24} tint={paper.sheet} />
          </View>
        </Animated.View>
      </DragArea>
    </View>
  );
}
