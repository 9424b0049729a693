import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onEndReached' | 'onEndReachedThreshold'> {
  /** Room under the last row, such as for a floating button. */
  clearance?: number;
}

// FlashList works out a position for every row that it is given, so a long list is handed over as it is scrolled.
const FIRST_ROWS = 200;
const SCREENS_AHEAD = 5;

function Gap(): ReactNode {
  return <View className="h-3" />;
}

/** Cards 12 apart inside the gutter. Only the rows in view are drawn. */
export default function List<Item>({ data, clearance = 24, ...props }: ListProps<Item>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const rows = useMemo(() => data?.slice(0, limit), [data, limit]);
  return (
    <FlashList
      data={rows}
      onEndReached={rows?.length === limit ? () => setLimit(limit * 2) : undefined}
      onEndReachedThreshold={SCREENS_AHEAD}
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
