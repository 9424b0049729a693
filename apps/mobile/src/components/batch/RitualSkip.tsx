import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, Touchable, type Action } from '@/components/ui';

interface RitualSkipProps {
  position: string;
  skip: Action;
  ink: string;
}

/** The batch's place and its way on, in the colours of the ritual. */
export default function RitualSkip({ position, skip, ink }: RitualSkipProps): ReactNode {
  return (
    <View className="shrink flex-row items-center gap-2">
      <Text variant="meta" className="shrink tabular-nums" style={{ color: ink }}>
        {position}
      </Text>
      <Touchable onPress={skip.onPress} className="min-h-11 min-w-11 items-center justify-center px-3">
        <Text variant="strong" style={{ color: ink }}>
          {skip.label}
        </Text>
      </Touchable>
    </View>
  );
}
