import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

interface DecisionHeadingProps {
  title: string;
  meta: string;
  detail?: string;
}

export default function DecisionHeading({ title, meta, detail }: DecisionHeadingProps): ReactNode {
  return (
    <View className="gap-1">
      <Text variant="title" level={2}>
        {title}
      </Text>
      <Text variant="meta" className="tabular-nums">
        {meta}
      </Text>
      {detail !== undefined && (
        <Text variant="meta" numberOfLines={3}>
          {detail}
        </Text>
      )}
    </View>
  );
}
