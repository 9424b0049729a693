import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

interface TimelineHeadingProps {
  title: string;
  when: string;
  /** At the end of the line: small buttons, or the mark of a fold. */
  children?: ReactNode;
}

export default function TimelineHeading({ title, when, children }: TimelineHeadingProps): ReactNode {
  return (
    <View className="min-h-7 flex-row items-center">
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="label" className="shrink">
          {title}
        </Text>
        <Text variant="meta" className="shrink tabular-nums">
          {when}
        </Text>
      </View>
      {children}
    </View>
  );
}
