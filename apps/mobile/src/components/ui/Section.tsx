import type { ReactNode } from 'react';
import { View } from 'react-native';

import Text from './Text';

interface SectionProps {
  title: string;
  /** Beside the heading: a count, a badge or a small button. */
  trailing?: ReactNode;
  children?: ReactNode;
}

export default function Section({ title, trailing, children }: SectionProps): ReactNode {
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="subheading" level={2} className="shrink">
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}
