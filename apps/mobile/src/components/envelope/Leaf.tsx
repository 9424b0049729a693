import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { BEATS, through } from './choreography';
import Layer from './Layer';

interface LeafProps {
  progress: SharedValue<number>;
  beat: keyof typeof BEATS;
  /** The outside lies flat before the beat and the inside after it. Each shows for half of the turn. */
  face: 'outside' | 'inside';
  /** The side of the hinge on which this face lies flat. */
  lies: 'above' | 'below';
  hingeY: number;
  length: number;
  /** Its own shape in a dark colour, which shows as it turns from the light. */
  shade: ReactNode;
  children: ReactNode;
}

/** One face of a piece of paper that turns over on a hinge, towards the viewer. */
export default function Leaf({
  progress,
  beat,
  face,
  lies,
  hingeY,
  length,
  shade,
  children,
}: LeafProps): ReactNode {
  const turning = useAnimatedStyle(() => {
    const turned = through(progress.get(), BEATS[beat]);
    const lift = 180 * (face === 'outside' ? turned : 1 - turned);
    return {
      opacity: lift < 90 ? 1 : 0,
      transform: [
        { perspective: length * 5.5 },
        { rotateX: `${Math.min(lift, 89) * (lies === 'below' ? 1 : -1)}deg` },
      ],
    };
  });
  const dimming = useAnimatedStyle(() => {
    const turned = through(progress.get(), BEATS[beat]);
    return { opacity: (face === 'outside' ? turned : 1 - turned) * (lies === 'above' ? 0.7 : 0.35) };
  });

  // The box is centred on the hinge, since Android turns a view in depth only about its middle.
  // The flat parent keeps iOS from slicing it through its neighbours.
  return (
    <View
      collapsable={false}
      className="absolute inset-x-0"
      style={{ top: hingeY - length, height: 2 * length }}
    >
      <Layer style={[StyleSheet.absoluteFill, turning]}>
        <View className="absolute inset-x-0" style={{ top: lies === 'below' ? length : 0, height: length }}>
          {children}
          <Layer style={[StyleSheet.absoluteFill, dimming]}>{shade}</Layer>
        </View>
      </Layer>
    </View>
  );
}
