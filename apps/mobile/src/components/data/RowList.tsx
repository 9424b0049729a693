import { firstCharacters, LIMITS } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, MenuGroup, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

const FIRST_ROWS = 5;
const MORE_ROWS = 50;

interface RowListProps<Row> {
  heading: string;
  rows: readonly Row[];
  describe(row: Row): string;
}

/** The first few of what may be thousands of rows, and more on request. */
export default function RowList<Row extends { title?: string }>({
  heading,
  rows,
  describe,
}: RowListProps<Row>): ReactNode {
  const { t } = useI18n();
  const [shown, setShown] = useState(FIRST_ROWS);
  if (rows.length === 0) return null;

  return (
    <MenuGroup title={heading}>
      {rows.slice(0, shown).map((row, index) => (
        <View key={index} accessible className="px-3 py-2">
          {row.title ? (
            <Text numberOfLines={2}>{firstCharacters(row.title, LIMITS.titleCharacters)}</Text>
          ) : null}
          <Text variant="meta">{describe(row)}</Text>
        </View>
      ))}
      {rows.length > shown && (
        <Button
          variant="quiet"
          size="small"
          label={t('data.import.more', { count: rows.length - shown })}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </MenuGroup>
  );
}
