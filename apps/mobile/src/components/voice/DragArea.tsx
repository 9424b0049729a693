import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import type { DragAreaProps } from './drag';

/** Follows one finger from the moment that it lands, and keeps it from the scroll view around it. */
export default function DragArea({ onBegin, onMove, onEnd, children }: DragAreaProps): ReactNode {
  const origin = useRef({ x: 0, y: 0 });
  return (
    <View
      testID="drag-area"
      className="touch-none select-none"
      style={{ pointerEvents: 'box-only' }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => {
        origin.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
        onBegin(nativeEvent.locationX);
        // On Android this forbids the scroll view to intercept.
        return true;
      }}
      onResponderMove={({ nativeEvent }) =>
        onMove(nativeEvent.pageX - origin.current.x, nativeEvent.pageY - origin.current.y)
      }
      onResponderRelease={() => onEnd(true)}
      onResponderTerminate={() => onEnd(false)}
    >
      {children}
    </View>
  );
}
