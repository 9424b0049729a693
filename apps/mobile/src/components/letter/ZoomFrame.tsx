import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import Layer from '@/components/envelope/Layer';

import { fittedSize, type Size } from './photoShape';

const DOUBLE_TAP_ZOOM = 2.5;
const SWIPE_DISTANCE = 64;
/** In frames. */
const KEY_SCROLLS: Record<string, number> = {
  ArrowDown: 0.15,
  ArrowUp: -0.15,
  PageDown: 0.9,
  PageUp: -0.9,
  End: Infinity,
  Home: -Infinity,
};

export interface ZoomFrameProps {
  picture: Size;
  frame: Size;
  label: string;
  /** A sideways swipe while not zoomed in: 1 is onward. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

/** How far a picture can move from the centre before its edge comes into the frame. */
function slack(length: number, frameLength: number): number {
  'worklet';
  return Math.max(0, (length - frameLength) / 2);
}

/** Pinch or double tap to zoom, and drag to look around. A long picture starts at its top. */
export default function ZoomFrame({ picture, frame, label, onSwipe, children }: ZoomFrameProps): ReactNode {
  const { width, height } = fittedSize(picture, frame);
  const { width: frameWidth, height: frameHeight } = frame;
  // A panorama needs more, to be seen at the frame's height.
  const closeUp = Math.max(DOUBLE_TAP_ZOOM, frameHeight / height / 2);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(slack(height, frameHeight));

  const within = (left: number, top: number, zoom: number): [number, number] => {
    'worklet';
    const across = slack(width * zoom, frameWidth);
    const down = slack(height * zoom, frameHeight);
    return [clamp(left, -across, across), clamp(top, -down, down)];
  };
  const moveBy = (dx: number, dy: number): void => {
    'worklet';
    const [left, top] = within(x.get() + dx, y.get() + dy, scale.get());
    x.set(left);
    y.set(top);
  };
  /** What lies under the point stays under it. */
  const zoomAt = (pointX: number, pointY: number, zoom: number, animated: boolean): void => {
    'worklet';
    const growth = zoom / scale.get();
    const focusX = pointX - frameWidth / 2;
    const focusY = pointY - frameHeight / 2;
    const [left, top] = within(
      focusX + (x.get() - focusX) * growth,
      focusY + (y.get() - focusY) * growth,
      zoom,
    );
    scale.set(animated ? withTiming(zoom) : zoom);
    x.set(animated ? withTiming(left) : left);
    y.set(animated ? withTiming(top) : top);
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoomAt(focalX, focalY, clamp(scale.get() * scaleChange, 1, closeUp * 2), false);
    },
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      moveBy(changeX, changeY);
    },
    onDeactivate: ({ translationX, translationY, velocityX, velocityY, canceled }) => {
      'worklet';
      if (canceled) return;
      if (scale.get() === 1 && Math.abs(translationX) > Math.max(SWIPE_DISTANCE, Math.abs(translationY))) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
      const [across, down] = within(Infinity, Infinity, scale.get());
      if (across > 0) x.set(withDecay({ velocity: velocityX, clamp: [-across, across] }));
      if (down > 0) y.set(withDecay({ velocity: velocityY, clamp: [-down, down] }));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: (tap) => {
      'worklet';
      zoomAt(tap.x, tap.y, scale.get() > 1 ? 1 : closeUp, true);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomed = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));
  const centred = { width, height, left: (frameWidth - width) / 2, top: (frameHeight - height) / 2 };

  const wheelAndKeys = Platform.OS === 'web' && {
    tabIndex: 0 as const,
    onWheel: ({ deltaX, deltaY }: { deltaX: number; deltaY: number }) => moveBy(-deltaX, -deltaY),
    onKeyDown: (event: { key?: string; preventDefault(): void }) =>
      moveBy(0, -(KEY_SCROLLS[event.key ?? ''] ?? 0) * frameHeight),
  };

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} accessible role="img" aria-label={label} {...wheelAndKeys} className="flex-1">
        <Layer style={[{ position: 'absolute', pointerEvents: 'none' }, centred, zoomed]}>{children}</Layer>
      </View>
    </GestureDetector>
  );
}
