import type { ReactNode } from 'react';
import { View } from 'react-native';

import Pill from './Pill';

export interface PillOption<Id extends string> {
  id: Id;
  label: string;
  count?: number;
}

const GROUP_ROLES = { checkbox: 'group', radio: 'radiogroup', tab: 'tablist' } as const;

interface PillGroupProps<Id extends string> {
  /** The group's name for screen readers. */
  label: string;
  role?: keyof typeof GROUP_ROLES;
  options: readonly PillOption<Id>[];
  selected: readonly Id[];
  onPress: (id: Id) => void;
}

export default function PillGroup<Id extends string>({
  label,
  role = 'checkbox',
  options,
  selected,
  onPress,
}: PillGroupProps<Id>): ReactNode {
  return (
    <View role={GROUP_ROLES[role]} aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <Pill
          key={option.id}
          role={role}
          label={option.label}
          count={option.count}
          selected={selected.includes(option.id)}
          onPress={() => onPress(option.id)}
        />
      ))}
    </View>
  );
}
