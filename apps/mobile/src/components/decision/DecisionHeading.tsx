import { countCharacters, hasChinese } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

/** In Latin letters. A longer title is set smaller, or it would fill a small phone. */
const LONG_TITLE = 40;

interface DecisionHeadingProps {
  title: string;
  /** For a version of the decision that is not the current one. */
  minor?: boolean;
  /** What goes under the title. */
  children: ReactNode;
}

export default function DecisionHeading({ title, minor = false, children }: DecisionHeadingProps): ReactNode {
  const width = countCharacters(title) * (hasChinese(title) ? 2 : 1);
  const size = width > LONG_TITLE ? 'subheading' : 'title';
  return (
    <View className="gap-1">
      <Text selectable variant={minor ? 'strong' : size} level={minor ? 3 : 2}>
        {title}
      </Text>
      {children}
    </View>
  );
}
