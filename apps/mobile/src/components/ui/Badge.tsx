import type { ReactNode } from 'react';
import { View } from 'react-native';

import { cn, TONES, type Tone } from '@/theme';

import Icon, { type IconName } from './Icon';
import Text from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export default function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  return (
    <View className={cn('max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1', TONES[tone].tint)}>
      {icon && <Icon name={icon} size={13} color={TONES[tone].color} />}
      <Text variant="caption" className={cn('shrink font-semibold', TONES[tone].text)}>
        {label}
      </Text>
    </View>
  );
}
