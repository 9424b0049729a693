import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { useLargeText } from '@/hooks/useLargeText';
import { useI18n } from '@/i18n/useI18n';
import { cn } from '@/theme';

interface CountersProps {
  counters: {
    name: 'decisions' | 'reviews' | 'sealedLetters' | 'openedLetters';
    value: number;
    onPress: () => void;
  }[];
}

export default function Counters({ counters }: CountersProps): ReactNode {
  const { t } = useI18n();
  const large = useLargeText();
  return (
    <View className="flex-row flex-wrap px-1">
      {counters.map(({ name, value, onPress }) => (
        <Touchable
          key={name}
          onPress={onPress}
          className={cn('grow items-center px-1 py-3', large ? 'basis-40' : 'basis-[5rem]')}
        >
          <Text variant="subheading" className="tabular-nums">
            {value}
          </Text>
          <Text variant="caption" className="text-center">
            {t(`insights.tiles.${name}`, { count: value })}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
