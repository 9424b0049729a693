import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHIELD_RADIUS, type Spot } from './tapGuard';

const SIZE = SHIELD_RADIUS * 2;

export default function ShieldSpot({ x, y }: Spot): ReactNode {
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={{
        position: 'absolute',
        left: x - SHIELD_RADIUS,
        top: y - SHIELD_RADIUS,
        width: SIZE,
        height: SIZE,
      }}
    />
  );
}
