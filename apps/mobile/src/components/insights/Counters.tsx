import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { useLargeText } from '@/hooks/useLargeText';
import { cn } from '@/theme';

interface CountersProps {
  counters: { label: string; value: number; onPress: () => void }[];
}

export default function Counters({ counters }: CountersProps): ReactNode {
  const large = useLargeText();
  return (
    <View className="flex-row flex-wrap px-1">
      {counters.map(({ label, value, onPress }) => (
        <Touchable
          key={label}
          onPress={onPress}
          className={cn('grow items-center px-1 py-3', large ? 'basis-40' : 'basis-[5rem]')}
        >
          <Text variant="subheading" className="tabular-nums">
            {value}
          </Text>
          <Text variant="caption" className="text-center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
