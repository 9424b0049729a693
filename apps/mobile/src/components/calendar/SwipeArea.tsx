import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

/** How far a finger must go sideways to take the touch from a day, and then to turn the page. */
const CLAIM_DISTANCE = 12;
const TURN_DISTANCE = 48;

/** Calls `onSwipe` with 1 for a swipe to the left and -1 for one to the right. Taps and scrolling pass through. */
export default function SwipeArea({
  onSwipe,
  children,
}: PropsWithChildren<{ onSwipe: (direction: number) => void }>): ReactNode {
  const origin = useRef({ x: 0, y: 0 });

  function noteOrigin({ nativeEvent }: GestureResponderEvent): boolean {
    origin.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    return false;
  }

  function isSideways({ nativeEvent }: GestureResponderEvent): boolean {
    const across = Math.abs(nativeEvent.pageX - origin.current.x);
    return across > CLAIM_DISTANCE && across > 2 * Math.abs(nativeEvent.pageY - origin.current.y);
  }

  function handleRelease({ nativeEvent }: GestureResponderEvent): void {
    const across = origin.current.x - nativeEvent.pageX;
    if (Math.abs(across) >= TURN_DISTANCE) onSwipe(Math.sign(across));
  }

  return (
    <View
      className="web:touch-pan-y web:select-none"
      onStartShouldSetResponderCapture={noteOrigin}
      onMoveShouldSetResponderCapture={isSideways}
      onResponderTerminationRequest={() => false}
      onResponderRelease={handleRelease}
    >
      {children}
    </View>
  );
}
