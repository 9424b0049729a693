import type { ReactNode } from 'react';
import { View } from 'react-native';

import { cn, TONES, type Tone } from '@/theme';

interface HaloProps {
  tone: Tone;
  children: ReactNode;
}

/** Soft rings behind the hero's picture. */
export default function Halo({ tone, children }: HaloProps): ReactNode {
  const ring = cn('absolute rounded-full', TONES[tone].tint);
  return (
    <View aria-hidden className="h-40 items-center justify-center">
      <View className={cn(ring, 'size-40 opacity-40')} />
      <View className={cn(ring, 'size-30 opacity-60')} />
      {children}
    </View>
  );
}
