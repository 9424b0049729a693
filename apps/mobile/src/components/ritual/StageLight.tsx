import { type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { scatter, usePaintIds } from '@/components/envelope';
import type { Stage } from '@/theme/skins';

const FALLOFF = [1, 0.94, 0.78, 0.56, 0.34, 0.16, 0.05, 0];
const STARS = Array.from({ length: 70 }, (_, star) => star);

/** A lamp's pool of light on the ground, behind whatever its parent holds. */
export default function StageLight({ stage }: { stage: Stage }): ReactNode {
  const { id, url } = usePaintIds();
  const stars = stage.starry ? STARS : [];

  return (
    <View aria-hidden className="absolute inset-0" style={{ backgroundColor: stage.ground }}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={id('lamp')} cx="46%" cy="48%" r="75%">
            {FALLOFF.map((opacity, step) => (
              <Stop
                key={step}
                offset={step / (FALLOFF.length - 1)}
                stopColor={stage.light}
                stopOpacity={opacity}
              />
            ))}
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={url('lamp')} />
        {stars.map((star) => (
          <Circle
            key={star}
            cx={`${100 * scatter(4 * star + 1)}%`}
            cy={`${100 * scatter(4 * star + 2)}%`}
            r={0.4 + 0.8 * scatter(4 * star + 3) ** 3}
            fill={stage.ink}
            opacity={0.15 + 0.5 * scatter(4 * star + 4)}
          />
        ))}
      </Svg>
    </View>
  );
}
