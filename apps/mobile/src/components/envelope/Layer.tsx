import type { ComponentProps, ReactNode } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

// A phone keeps each drawing as a bitmap. A browser paints it again on every frame, unless it is told not to.
const KEPT = Platform.OS === 'web' && ({ willChange: 'transform, opacity' } as ViewStyle);

/** A view that moves or fades. */
export default function Layer({ style, ...props }: ComponentProps<typeof Animated.View>): ReactNode {
  return <Animated.View {...props} style={[KEPT, style]} />;
}
