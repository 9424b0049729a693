import type { Day } from '@journal/core';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useI18n } from '@/i18n/useI18n';
import { haptic } from '@/lib/device/haptics';
import type { Skin } from '@/theme/skins';

import { envelopeIn, through, type Marks } from './choreography';
import Layer from './Layer';
import MovingEnvelope from './MovingEnvelope';
import SealLayer from './SealLayer';
import { WIDTH } from './shapes';
import WaxSeal from './WaxSeal';

interface SealingSceneProps {
  skin: Skin;
  dueDate: Day;
  onDone(): void;
}

/** A last look at the sheet, before it folds. */
const LOOK_MS = 450;
const CLOSING_MS = 2300;
const CLOSED_AT_MS = LOOK_MS + CLOSING_MS;
const PRESS_MS = 700;
/** The part of the press at which the wax meets the paper. */
const CONTACT = 0.4;
const REST_MS = 450;
const FADE_MS = 300;

function marksIn({ width, height }: LayoutRectangle): Marks {
  const envelope = envelopeIn({ x: 32, y: height * 0.2, width: width - 64, height: height * 0.6 }, 300);
  const sheetHeight = Math.min(height * 0.88, envelope.width * 1.55);
  const sheetWidth = sheetHeight / 1.6;
  return {
    envelope,
    sheet: {
      x: (width - sheetWidth) / 2,
      y: (height - sheetHeight) / 2,
      width: sheetWidth,
      height: sheetHeight,
    },
  };
}

/** The sheet folds, the envelope rises from beneath the parent, and the wax is pressed. Then it is still. */
export default function SealingScene({ skin, dueDate, onDone }: SealingSceneProps): ReactNode {
  const { day } = useI18n();
  const reduced = useReducedMotion();
  const [still] = useState(reduced);
  const [room, setRoom] = useState<LayoutRectangle>();
  const progress = useSharedValue(still ? 0 : 1);
  const press = useSharedValue(still ? 1 : 0);
  const shown = useSharedValue(0);
  const finish = useEffectEvent(onDone);

  useEffect(() => {
    shown.set(withTiming(1, { duration: FADE_MS, reduceMotion: ReduceMotion.Never }));
    if (!still) {
      progress.set(withDelay(LOOK_MS, withTiming(0, { duration: CLOSING_MS, easing: Easing.linear })));
      press.set(withDelay(CLOSED_AT_MS, withTiming(1, { duration: PRESS_MS, easing: Easing.linear })));
    }
    const timers = [
      setTimeout(() => haptic('heavy'), still ? 0 : CLOSED_AT_MS + PRESS_MS * CONTACT),
      setTimeout(() => finish(), REST_MS + (still ? FADE_MS : CLOSED_AT_MS + PRESS_MS)),
    ];
    return () => timers.forEach(clearTimeout);
  }, [still, progress, press, shown]);

  const giving = useAnimatedStyle(() => {
    const dent =
      through(press.get(), [CONTACT - 0.06, CONTACT + 0.1]) - through(press.get(), [CONTACT + 0.1, 1]);
    return { opacity: shown.get(), transform: [{ scale: 1 - 0.025 * dent }] };
  });
  const pressing = useAnimatedStyle(() => {
    const height = 1 - Math.min(1, press.get() / CONTACT) ** 2;
    const squeeze = through(press.get(), [0, CONTACT]) - through(press.get(), [CONTACT, 0.8]);
    return {
      opacity: through(press.get(), [0, CONTACT * 0.7]),
      transform: [{ scale: 1 + 1.1 * height - 0.1 * squeeze }, { rotate: `${-16 * height}deg` }],
    };
  });

  const marks = room && room.height > 0 && marksIn(room);
  const unit = marks ? marks.envelope.width / WIDTH : 0;

  return (
    <View className="flex-1 self-stretch" onLayout={(event) => setRoom(event.nativeEvent.layout)}>
      <Layer style={[StyleSheet.absoluteFill, giving]}>
        {marks && (
          <MovingEnvelope skin={skin} marks={marks} progress={progress} written inscription={day(dueDate)}>
            <SealLayer unit={unit} motion={pressing}>
              <WaxSeal seal={skin.seal} fine />
            </SealLayer>
          </MovingEnvelope>
        )}
      </Layer>
    </View>
  );
}
