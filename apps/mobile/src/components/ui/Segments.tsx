import type { ReactNode } from 'react';
import { View } from 'react-native';

import { haptic } from '@/lib/device/haptics';
import { cn } from '@/theme';

import ChoiceTile from './ChoiceTile';
import Text from './Text';

/** For a control on a letter's paper, where the app's own colours would clash or be unreadable. */
export type PaperColors = Record<'line' | 'ink' | 'faded' | 'accent' | 'sheet', string>;

interface SegmentsProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  /** `name` is what a screen reader says, where `text` alone is too little. */
  options: readonly { value: Value; text: string; name?: string }[];
  /** For words, which need more room than digits when text is large. */
  wraps?: boolean;
  colors?: PaperColors;
  value: Value | null;
  /** Tapping the chosen one again gives null. */
  onChange: (value: Value | null) => void;
}

/** A few short answers on one track. None is chosen at first. */
export default function Segments<Value extends string | number>({
  label,
  options,
  wraps = false,
  colors,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  function handlePress(pressed: Value): void {
    haptic('tick');
    onChange(pressed === value ? null : pressed);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn('flex-row rounded-card border border-line bg-card p-0.5', wraps && 'flex-wrap')}
      style={colors && { backgroundColor: colors.sheet, borderColor: colors.line }}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <ChoiceTile
            key={option.value}
            aria-label={option.name}
            selected={selected}
            onPress={() => handlePress(option.value)}
            className={cn(
              'min-h-11 items-center rounded-[9px] p-0.5',
              wraps ? 'grow basis-[5rem]' : 'flex-1',
              !selected && 'border-transparent bg-transparent',
            )}
            style={colors && selected && { backgroundColor: colors.sheet, borderColor: colors.accent }}
          >
            <Text
              variant="strong"
              className={cn('tabular-nums', selected ? 'text-action' : 'font-medium text-muted')}
              style={colors && { color: selected ? colors.accent : colors.faded }}
            >
              {option.text}
            </Text>
          </ChoiceTile>
        );
      })}
    </View>
  );
}
