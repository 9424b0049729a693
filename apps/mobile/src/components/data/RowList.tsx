import { Fragment, useState, type ReactNode } from 'react';

import { Button, MenuGroup } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

const MORE_ROWS = 50;

interface RowListProps<Row> {
  heading?: string;
  footnote?: string;
  rows: readonly Row[];
  /** How many to show at first. */
  first?: number;
  draw(row: Row, index: number): ReactNode;
}

/** The first few of what may be thousands of rows, and more on request. */
export default function RowList<Row>({
  heading,
  footnote,
  rows,
  first = 5,
  draw,
}: RowListProps<Row>): ReactNode {
  const { t } = useI18n();
  const [shown, setShown] = useState(first);
  if (rows.length === 0) return null;

  return (
    <MenuGroup title={heading} footnote={footnote}>
      {rows.slice(0, shown).map((row, index) => (
        <Fragment key={index}>{draw(row, index)}</Fragment>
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
