import {
  FIRST_ROWS,
  readDate,
  WHOLE_FILE,
  type Choices,
  type DateOrder,
  type FileSummary,
} from '@journal/formats/import';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui';
import { fileFaultWords, shortQuote } from '@/i18n/importWords';
import { useI18n } from '@/i18n/useI18n';

import ColumnChoices from './ColumnChoices';
import Question from './Question';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

interface FileChoicesProps {
  file: FileSummary;
  onChoose(choices: Choices): void;
}

/** How one file was read, with each guess open to correction. */
export default function FileChoices({ file, onChoose }: FileChoicesProps): ReactNode {
  const { t, day } = useI18n();
  const { layout, fault, ambiguousDate, dateOrder } = file;
  const asksForTitle = layout && fault?.code === 'no-title-column';

  return (
    <>
      {fault && !asksForTitle && <Text variant="meta">{fileFaultWords(fault)}</Text>}
      {ambiguousDate !== undefined && (
        <Question
          label={t('data.import.askDate', { date: ambiguousDate })}
          options={DATE_ORDERS.map((id) => ({ id, label: day(readDate(ambiguousDate)[id] ?? '') }))}
          value={dateOrder}
          onChange={(order) => onChoose({ dateOrder: order })}
        />
      )}
      {layout?.format === 'csv' && layout.firstRow && (
        <Question
          label={t('data.import.askFirstRow')}
          options={FIRST_ROWS.map((id) => ({ id, label: t(`data.import.firstRow.${id}`) }))}
          value={layout.firstRow}
          onChange={(firstRow) => onChoose({ firstRow })}
        />
      )}
      {layout?.format === 'csv' && (
        <ColumnChoices columns={layout.columns} onChange={(roles) => onChoose({ roles })} />
      )}
      {layout?.format === 'markdown' && !file.ownExport && (
        <Question
          label={t('data.import.level')}
          options={layout.levels.map(({ level, example }) => ({
            id: String(level),
            label:
              level === WHOLE_FILE
                ? t('data.import.wholeFile', { example: shortQuote(example) })
                : `${'#'.repeat(level)} ${shortQuote(example)}`,
          }))}
          value={layout.level?.toString()}
          onChange={(level) => onChoose({ level: Number(level) })}
        />
      )}
    </>
  );
}
