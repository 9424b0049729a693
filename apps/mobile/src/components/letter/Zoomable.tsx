import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Size } from './photoShape';
import ZoomFrame, { type ZoomFrameProps } from './ZoomFrame';

/** Fills its parent with a picture that can be zoomed and scrolled. Another size of parent starts it afresh. */
export default function Zoomable(props: Omit<ZoomFrameProps, 'frame'>): ReactNode {
  const [frame, setFrame] = useState<Size>({ width: 1, height: 1 });
  return (
    <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden' }}>
      <View className="flex-1" onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        <ZoomFrame key={`${frame.width}x${frame.height}`} {...props} frame={frame} />
      </View>
    </GestureHandlerRootView>
  );
}
