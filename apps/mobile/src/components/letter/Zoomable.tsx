import type { ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import Layer from '@/components/envelope/Layer';

const MOST_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;
const SWIPE_DISTANCE = 64;

interface ZoomableProps {
  /** A sideways swipe while not zoomed in: 1 is onward. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

/** Pinch or double tap to zoom, and drag to look around. */
export default function Zoomable({ onSwipe, children }: ZoomableProps): ReactNode {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const moveTo = (left: number, top: number): void => {
    'worklet';
    const slack = (scale.get() - 1) / 2;
    const { width, height } = size.get();
    x.set(clamp(left, -width * slack, width * slack));
    y.set(clamp(top, -height * slack, height * slack));
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const next = clamp(scale.get() * scaleChange, 1, MOST_ZOOM);
      const growth = next / scale.get();
      // What lies between the fingers stays between them.
      const left = focalX - size.get().width / 2;
      const top = focalY - size.get().height / 2;
      scale.set(next);
      moveTo(left + (x.get() - left) * growth, top + (y.get() - top) * growth);
    },
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      moveTo(x.get() + changeX, y.get() + changeY);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      if (canceled || scale.get() > 1 || Math.abs(translationX) < SWIPE_DISTANCE) return;
      scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: (tap) => {
      'worklet';
      const next = scale.get() > 1 ? 1 : DOUBLE_TAP_ZOOM;
      scale.set(withTiming(next));
      x.set(withTiming((size.get().width / 2 - tap.x) * (next - 1)));
      y.set(withTiming((size.get().height / 2 - tap.y) * (next - 1)));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomed = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    size.set({ width: layout.width, height: layout.height });
  }

  return (
    <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden' }}>
      <GestureDetector gesture={gesture}>
        <Layer collapsable={false} onLayout={handleLayout} style={{ flex: 1 }}>
          <Layer style={[{ flex: 1, pointerEvents: 'none' }, zoomed]}>{children}</Layer>
        </Layer>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
