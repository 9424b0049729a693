import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { Stage } from '@/theme/skins';

const FALLOFF = [1, 0.94, 0.78, 0.56, 0.34, 0.16, 0.05, 0];

/** A lamp's pool of light on the ground, behind whatever its parent holds. */
export default function StageLight({ stage }: { stage: Stage }): ReactNode {
  const id = `lamp${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden className="absolute inset-0" style={{ backgroundColor: stage.ground }}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={id} gradientUnits="userSpaceOnUse" cx={46} cy={48} r={75}>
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
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
