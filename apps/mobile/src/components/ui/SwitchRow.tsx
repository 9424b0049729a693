import type { ReactNode } from 'react';
import { View } from 'react-native';

import { haptic } from '@/lib/device/haptics';
import { cn } from '@/theme';

import MenuRow, { type MenuRowProps } from './MenuRow';

interface SwitchRowProps extends Pick<
  MenuRowProps,
  'icon' | 'tone' | 'label' | 'detail' | 'pro' | 'disabled'
> {
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export default function SwitchRow({ on, onChange, ...row }: SwitchRowProps): ReactNode {
  function handlePress(): void {
    haptic('tick');
    onChange(!on);
  }

  const track = (
    <View
      className={cn(
        'h-7 w-12 justify-center rounded-full px-0.5',
        on ? 'items-end bg-action' : 'items-start bg-line-strong',
        row.disabled && 'opacity-40',
      )}
    >
      <View className="size-6 rounded-full bg-white shadow-sm" />
    </View>
  );
  return <MenuRow {...row} role="switch" aria-checked={on} trailing={track} onPress={handlePress} />;
}
