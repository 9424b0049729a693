import type { ReactNode } from 'react';
import { View } from 'react-native';

import { cn, TONES, usePalette, useScheme, type Tone } from '@/theme';

const RINGS = ['size-140', 'size-88', 'size-68', 'size-48', 'size-28'];

interface HaloProps {
  tone: Tone;
  children: ReactNode;
}

/** The top of the hero: soft rings that deepen toward its picture. */
export default function Halo({ tone, children }: HaloProps): ReactNode {
  const palette = usePalette();
  const { tint, color } = TONES[tone];
  // A dark tint turns muddy over this much area, so at night the rings are the bright shade, faintly.
  const glow = useScheme() === 'dark' && { backgroundColor: palette[color], opacity: 0.035 };

  return (
    <View aria-hidden className="-mx-5 -mt-6 h-46 items-center justify-center self-stretch overflow-hidden">
      {RINGS.map((size) => (
        <View
          key={size}
          className={cn('absolute rounded-full', size, !glow && ['opacity-30', tint])}
          style={glow}
        />
      ))}
      {children}
    </View>
  );
}
