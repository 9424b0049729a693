import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceTile, Text } from '@/components/ui';
import { cn } from '@/theme';

interface NumberGridProps {
  label: string;
  numbers: number[];
  value: number;
  format: (value: number) => string;
  onChange: (value: number) => void;
}

export default function NumberGrid({ label, numbers, value, format, onChange }: NumberGridProps): ReactNode {
  return (
    <View className="gap-2">
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} className="-m-0.5 flex-row flex-wrap">
        {numbers.map((number) => (
          <View key={number} className="min-w-[16.66%] p-0.5">
            <ChoiceTile
              aria-label={`${label} ${format(number)}`}
              selected={number === value}
              onPress={() => onChange(number)}
              className="min-h-11 items-center p-1"
            >
              <Text variant="label" className={cn('tabular-nums', number === value && 'text-action')}>
                {format(number)}
              </Text>
            </ChoiceTile>
          </View>
        ))}
      </View>
    </View>
  );
}
