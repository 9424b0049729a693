import type { ReactNode } from 'react';
import { Pressable, type GestureResponderEvent } from 'react-native';
import { GestureDetector, PointerType, useLongPressGesture } from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useI18n } from '@/i18n/useI18n';
import { haptic, type Touch } from '@/lib/device/haptics';

interface HoldTargetProps {
  width: number;
  height: number;
  /** Rises to 1 under the finger, and eases back if it lets go early. */
  hold: SharedValue<number>;
  /** True from the moment that the letter starts to open. */
  spent: SharedValue<boolean>;
  onOpen(): void;
  onLetGo(): void;
}

const HOLD_MS = 1500;
const RISING_TOUCHES: Touch[] = ['tick', 'tick', 'light', 'light', 'light', 'medium', 'medium', 'medium'];
// The ring tells how long to hold, so it runs even where motion is reduced.
const FILLING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
const EASING_BACK = { duration: 450, easing: Easing.out(Easing.cubic) };

function touchAt(step: number): void {
  const touch = RISING_TOUCHES[step - 1];
  if (touch) haptic(touch);
}

/** A key, a switch or a screen reader presses with no touches and, in a browser, no click count. */
function isFromPointer({ nativeEvent }: GestureResponderEvent): boolean {
  return 'touches' in nativeEvent || Boolean((nativeEvent as { detail?: number }).detail);
}

/** Lies over the envelope. A finger must hold it; anything else opens it with one press. */
export default function HoldTarget({
  width,
  height,
  hold,
  spent,
  onOpen,
  onLetGo,
}: HoldTargetProps): ReactNode {
  const { t } = useI18n();
  const pressing = useSharedValue(false);

  const gesture = useLongPressGesture({
    testID: 'hold-to-open',
    minDuration: HOLD_MS,
    maxDistance: 80,
    onBegin: ({ pointerType }) => {
      'worklet';
      if (spent.get() || pointerType === PointerType.KEY) return;
      pressing.set(true);
      hold.set(withTiming(1, FILLING));
    },
    onActivate: () => {
      'worklet';
      pressing.set(false);
      scheduleOnRN(onOpen);
    },
    onFinalize: () => {
      'worklet';
      if (!pressing.get()) return;
      pressing.set(false);
      if (spent.get()) return;
      hold.set(withTiming(0, EASING_BACK));
      scheduleOnRN(onLetGo);
    },
  });

  useAnimatedReaction(
    () => (pressing.get() ? Math.ceil(hold.get() * RISING_TOUCHES.length) : 0),
    (step, before) => {
      if (step > (before ?? 0)) scheduleOnRN(touchAt, step);
    },
  );

  return (
    <GestureDetector gesture={gesture}>
      <Pressable
        role="button"
        aria-label={t('ritual.hold')}
        accessibilityHint={t('ritual.holdHint')}

        onAccessibilityTap={onOpen}
        onPress={(event) => isFromPointer(event) || onOpen()}
        style={{ width, height, borderRadius: 4, outlineOffset: 6 }}
      />
    </GestureDetector>
  );
}
