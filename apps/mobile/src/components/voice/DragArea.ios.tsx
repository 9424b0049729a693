import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';

import type { DragAreaProps } from './drag';

/**
 * On iOS a scroll view or the back swipe takes a touch from React Native's responder whatever it answers. A native
 * recogniser that starts as the finger lands shuts both out.
 */
export default function DragArea({ onBegin, onMove, onEnd, children }: DragAreaProps): ReactNode {
  const pan = usePanGesture({
    testID: 'drag-area',
    disableReanimated: true,
    activateAfterLongPress: 1,
    onBegin: ({ x }) => onBegin(x),
    onUpdate: ({ translationX, translationY }) => onMove(translationX, translationY),
    onFinalize: ({ canceled }) => onEnd(!canceled),
  });

  return (
    <GestureHandlerRootView style={{ flexGrow: 0 }}>
      <GestureDetector gesture={pan}>
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
