import type { PropsWithChildren, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import type { AnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import Layer from './Layer';
import { SEAL_REACH, SEAL_Y, WIDTH } from './shapes';

interface SealLayerProps extends PropsWithChildren {
  /** Points for each unit of the drawing. */
  unit: number;
  motion?: AnimatedStyle<ViewStyle>;
}

/** A drawing at the seal's place on the envelope, which moves by itself. */
export default function SealLayer({ unit, motion, children }: SealLayerProps): ReactNode {
  const side = 2 * SEAL_REACH;
  const place = { left: (WIDTH / 2 - SEAL_REACH) * unit, top: (SEAL_Y - SEAL_REACH) * unit };
  return (
    <Layer style={[{ position: 'absolute', ...place }, motion]}>
      <Svg width={side * unit} height={side * unit} viewBox={`${-SEAL_REACH} ${-SEAL_REACH} ${side} ${side}`}>
        {children}
      </Svg>
    </Layer>
  );
}
