import { firstCharacters, type Refusal } from '@journal/core';
import type { ParsedImport, Skip } from '@journal/formats/import';
import type { ReactNode } from 'react';

import { Banner, Text } from '@/components/ui';
import { skipWords } from '@/i18n/importWords';
import { useI18n } from '@/i18n/useI18n';

import RowList from './RowList';

const LONGEST_COLUMN_LIST = 1000;

interface ImportSummaryProps {
  parsed: ParsedImport;
  /** False in the preview. */
  done: boolean;
  onSeePro(reason: Refusal): void;
}

export default function ImportSummary({ parsed, done, onSeePro }: ImportSummaryProps): ReactNode {
  const { t } = useI18n();
  const { format, rows, unusedColumns } = parsed;
  const capped = parsed.skipped.filter(({ code }) => code === 'decision-cap');
  const skipped = parsed.skipped.filter(({ code }) => code !== 'decision-cap');
  const place = (row: number): string => t(`data.import.${format}`, { row });
  const heading = t(done ? 'data.import.created' : 'data.import.willCreate', { count: rows.length });
  const names = firstCharacters(unusedColumns.join(t('formats.comma')), LONGEST_COLUMN_LIST);
  const forPro = capped[0] ?? skipped.find(({ code }) => code === 'needs-pro');
  const reason = (skip: Skip): string => `${place(skip.row)} · ${skipWords(skip)}`;

  return (
    <>
      {names !== '' && (
        <Banner tone="info" icon="information-circle-outline" message={t('data.import.unused', { names })} />
      )}
      {rows.length === 0 && <Text variant="strong">{heading}</Text>}
      <RowList
        heading={heading}
        rows={rows}
        describe={({ row, cycleDays }) => `${place(row)} · ${t('common.days', { count: cycleDays })}`}
      />
      <RowList
        heading={t('data.import.skipped', { count: skipped.length })}
        rows={skipped}
        describe={reason}
      />
      <RowList
        heading={t('data.import.capped', { count: capped.length })}
        rows={capped}
        describe={({ row }) => place(row)}
      />
      {forPro && (
        <Banner
          icon="sparkles-outline"
          message={skipWords(forPro)}
          action={{
            label: t('data.import.seePro'),
            onPress: () => onSeePro({ code: capped[0] ? 'decision-cap' : 'needs-pro' }),
          }}
        />
      )}
    </>
  );
}
