import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ListProps<Item> extends FlashListProps<Item> {
  /** Room under the last row, such as for a floating button. */
  clearance?: number;
}

function Gap(): ReactNode {
  return <View className="h-3" />;
}

/** Cards 12 apart inside the gutter. Only the rows in view are drawn. */
export default function List<Item>({ clearance = 24, ...props }: ListProps<Item>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Left on, a row or banner added at the top would push the list down and out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 8, paddingBottom: clearance + bottom }}
      {...props}
    />
  );
}
