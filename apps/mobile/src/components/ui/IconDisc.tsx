import type { ReactNode } from 'react';
import { View } from 'react-native';

import { cn, TONES, type Tone } from '@/theme';

import Icon, { type IconName } from './Icon';

const SIZES = {
  square: { box: 'size-9 rounded-input', icon: 19 },
  row: { box: 'size-12 rounded-full', icon: 22 },
  hero: { box: 'size-20 rounded-full', icon: 36 },
};

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export default function IconDisc({ icon, tone = 'neutral', size = 'row' }: IconDiscProps): ReactNode {
  return (
    <View className={cn('items-center justify-center', SIZES[size].box, TONES[tone].tint)}>
      <Icon name={icon} size={SIZES[size].icon} color={TONES[tone].color} />
    </View>
  );
}
