import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { Skin } from '@/theme/skins';

import { BEATS, envelopeDrop, through, type Marks } from './choreography';
import EnvelopeBack from './EnvelopeBack';
import EnvelopePocket from './EnvelopePocket';
import FlapInside from './FlapInside';
import FlapOutside from './FlapOutside';
import FlapShadow from './FlapShadow';
import FoldedSheet from './FoldedSheet';
import Inscription from './Inscription';
import Layer from './Layer';
import Leaf from './Leaf';
import { FLAP_EDGES, FLAP_LENGTH, HEIGHT, UPSIDE_DOWN, WIDTH } from './shapes';

interface MovingEnvelopeProps {
  skin: Skin;
  marks: Marks;
  /** From 0, closed, to 1, where only the flat sheet is left. */
  progress: SharedValue<number>;
  written?: boolean;
  /** Written under the seal. */
  inscription: string;
  /** These ride on the flap, and over the whole envelope. */
  onFlap?: ReactNode;
  children?: ReactNode;
}

/** The envelope in layers, with the sheet between its back and its pocket. */
export default function MovingEnvelope({
  skin,
  marks,
  progress,
  written = false,
  inscription,
  onFlap,
  children,
}: MovingEnvelopeProps): ReactNode {
  const { x, y, width, height } = marks.envelope;
  const unit = width / WIDTH;
  const part = { look: skin.envelope, fine: true, grain: true };

  const sinking = useAnimatedStyle(() => ({
    opacity: 1 - through(progress.get(), [0.62, BEATS.leave[1]]),
    transform: [{ translateY: envelopeDrop(progress.get(), height) }],
  }));
  // The flap's shadow shortens towards the hinge, a little behind the flap.
  const lifting = useAnimatedStyle(() => {
    const length = Math.max(0.01, Math.cos(0.8 * Math.PI * through(progress.get(), BEATS.flap)));
    return {
      opacity: 1 - through(progress.get(), [0.08, 0.18]),
      transform: [{ translateY: (height * (length - 1)) / 2 }, { scaleY: length }],
    };
  });

  const drawing = (content: ReactNode, top = 0, units = HEIGHT): ReactNode => (
    <View className="absolute">
      <Svg width={width} height={units * unit} viewBox={`0 ${top} ${WIDTH} ${units}`}>
        {content}
      </Svg>
    </View>
  );
  const place = { position: 'absolute', left: x, top: y, width, height } as const;
  const flap = { progress, beat: 'flap', length: FLAP_LENGTH * unit } as const;
  const flapShade = { d: FLAP_EDGES[skin.envelope.flap], fill: skin.envelope.shade };

  return (
    <View aria-hidden className="absolute inset-0" style={{ pointerEvents: 'none' }}>
      <Layer style={[place, sinking]}>
        <View
          className="absolute inset-0 rounded"
          style={{
            boxShadow: `0 ${20 * unit}px ${36 * unit}px ${-8 * unit}px rgba(10, 6, 2, 0.4), 0 2px 5px rgba(10, 6, 2, 0.2)`,
          }}
        />
        {drawing(<EnvelopeBack {...part} />)}
        <Leaf
          {...flap}
          face="inside"
          lies="above"
          hingeY={0.5}
          shade={drawing(<Path {...flapShade} transform={UPSIDE_DOWN} />, -FLAP_LENGTH, FLAP_LENGTH)}
        >
          {drawing(<FlapInside {...part} />, -FLAP_LENGTH, FLAP_LENGTH)}
        </Leaf>
      </Layer>
      <FoldedSheet papers={skin.paper} marks={marks} progress={progress} written={written} />
      <Layer style={[place, sinking]}>
        {drawing(<EnvelopePocket {...part} />)}
        <Layer style={[StyleSheet.absoluteFill, lifting]}>{drawing(<FlapShadow {...part} />)}</Layer>
        <Inscription text={inscription} color={skin.envelope.ink} size={12 * unit} middle={179 * unit} />
        <Leaf
          {...flap}
          face="outside"
          lies="below"
          hingeY={0}
          shade={drawing(<Path {...flapShade} />, 0, FLAP_LENGTH)}
        >
          {drawing(<FlapOutside {...part} />, 0, FLAP_LENGTH)}
          {onFlap}
        </Leaf>
        {children}
      </Layer>
    </View>
  );
}
