import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

interface PassageProps {
  label: string;
  text: string | null | undefined;
}

/** The user's own words under their label. Draws nothing where there are none. */
export default function Passage({ label, text }: PassageProps): ReactNode {
  if (!text) return null;
  return (
    <View className="gap-1">
      <Text variant="label" className="text-muted">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}
