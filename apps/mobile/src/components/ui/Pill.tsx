import type { ReactNode } from 'react';
import { View } from 'react-native';

import { cn } from '@/theme';

import Text from './Text';
import Touchable from './Touchable';

/** The current filter is solid. A choice is tinted like a chosen tile, so that several together do not outweigh the screen's main button. */
const LOOKS = {
  off: { box: 'border border-line bg-card px-3.5', text: 'text-muted' },
  chosen: { box: 'border-2 border-action bg-action-tint px-[13px] py-[3px]', text: 'text-action' },
  current: { box: 'border border-action bg-action px-3.5', text: 'text-on-action' },
};

interface PillProps {
  label: string;
  selected: boolean;
  /** `checkbox` where several can be on, `radio` or `tab` where one is. */
  role?: 'checkbox' | 'radio' | 'tab';
  count?: number;
  onPress: () => void;
}

export default function Pill({ label, selected, role = 'checkbox', count, onPress }: PillProps): ReactNode {
  const state = role === 'tab' ? { 'aria-selected': selected } : { 'aria-checked': selected };
  const filters = role === 'tab' || count !== undefined;
  const { box, text } = LOOKS[!selected ? 'off' : filters ? 'current' : 'chosen'];

  // The target is 44 high; the pill inside it is slimmer.
  return (
    <Touchable
      role={role}
      {...state}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full justify-center rounded-full py-1"
    >
      <View
        className={cn(
          // In a strip that scrolls sideways, nothing else would make a long label wrap.
          'min-h-9 max-w-72 flex-row items-center justify-center gap-1.5 rounded-full py-1',
          box,
        )}
      >
        <Text variant="label" className={cn('shrink font-medium', text)}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="meta" className={cn('tabular-nums', text)}>
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
