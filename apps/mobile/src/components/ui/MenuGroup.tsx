import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { cn } from '@/theme';

import Text from './Text';

interface MenuGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of `MenuRow`s and `SwitchRow`s. */
export default function MenuGroup({ title, footnote, children }: MenuGroupProps): ReactNode {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text variant="label" level={2} className="px-1 text-muted">
          {title}
        </Text>
      )}
      <View className="overflow-hidden rounded-card border border-line bg-card">
        {Children.toArray(children).map((child, index) => (
          <View key={index} className={cn(index > 0 && 'border-t border-line')}>
            {child}
          </View>
        ))}
      </View>
      {footnote !== undefined && (
        <Text variant="caption" className="px-1">
          {footnote}
        </Text>
      )}
    </View>
  );
}
