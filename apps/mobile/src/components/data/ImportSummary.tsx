import type { Refusal } from '@journal/core';
import {
  isRowSkip,
  placeKey,
  type ImportPlan,
  type ImportRow,
  type Place,
  type Remark,
} from '@journal/formats/import';
import { useMemo, type ReactNode } from 'react';

import { Banner, Text } from '@/components/ui';
import { remarkWords } from '@/i18n/importWords';
import { useI18n } from '@/i18n/useI18n';

import PreviewRow from './PreviewRow';
import RemarkGroups from './RemarkGroups';
import RowList from './RowList';

interface ImportSummaryProps {
  /** What is still to import. */
  plan: ImportPlan;
  /** Null before the first import. */
  imported: ImportRow[] | null;
  ticked: ReadonlySet<string>;
  onTick(key: string): void;
  onSeePro(reason: Refusal): void;
  onOpenBackup(): void;
  /** How the files were read. */
  children?: ReactNode;
}

export default function ImportSummary(props: ImportSummaryProps): ReactNode {
  const { plan, imported, ticked, onTick, onSeePro, onOpenBackup, children } = props;
  const { t, day } = useI18n();
  const { files, rows, similar } = plan;
  const { capped, skipped, remarks } = useMemo(
    () => ({
      capped: plan.skipped.filter(({ code }) => code === 'decision-cap'),
      skipped: plan.skipped.filter((skip) => isRowSkip(skip) && skip.code !== 'decision-cap'),
      remarks: plan.skipped.filter((skip) => !isRowSkip(skip)).concat(plan.notices),
    }),
    [plan],
  );
  const forPro = capped[0] ?? skipped.find(({ code }) => code === 'needs-pro');

  function placeOf(place: Place & Pick<Remark, 'firstRow' | 'lastRow'>): string {
    const { file, firstRow: row = place.row, lastRow = row } = place;
    const { name, layout } = files[file] ?? {};
    const lines = t(lastRow > row ? 'data.import.lines' : `data.import.${layout?.format ?? 'csv'}`, {
      row,
      lastRow,
    });
    return files.length > 1 ? `${name} · ${lines}` : lines;
  }

  function detailOf(row: ImportRow): string {
    const decided = row.decidedOn && t('decision.form.decidedOn', { date: day(row.decidedOn) });
    return [placeOf(row), decided, t('common.days', { count: row.cycleDays })].filter(Boolean).join(' · ');
  }
  const drawRow = (row: ImportRow): ReactNode => <PreviewRow title={row.title} detail={detailOf(row)} />;
  const table = files.length === 1 && files[0]?.layout?.format === 'csv' ? files[0].layout : undefined;
  // A table's columns fill a screen, so they follow the decisions unless they hold a question.
  const choicesFirst =
    !table || rows.length === 0 || (table.firstRow ?? files[0]?.ambiguousDate) !== undefined;

  return (
    <>
      {choicesFirst && children}
      {imported && (
        <RowList
          heading={t('data.import.created', { count: imported.length })}
          rows={imported}
          draw={drawRow}
        />
      )}
      {rows.length === 0 && !imported?.length && files.some(({ fault }) => !fault) && (
        <Text variant="strong">{t('data.import.nothingNew')}</Text>
      )}
      <RowList heading={t('data.import.willCreate', { count: rows.length })} rows={rows} draw={drawRow} />
      {files.some(({ ownExport }) => ownExport) && (
        <Banner
          tone="info"
          icon="information-circle-outline"
          message={t('data.import.ownExport')}
          action={{ label: t('data.import.openBackup'), onPress: onOpenBackup }}
        />
      )}
      <RowList
        heading={t('data.import.similar', { count: similar.length })}
        footnote={t('data.import.similarNote')}
        rows={similar}
        draw={(row) => (
          <PreviewRow
            title={row.title}
            detail={detailOf(row)}
            checked={ticked.has(placeKey(row))}
            onPress={() => onTick(placeKey(row))}
          />
        )}
      />
      <RemarkGroups
        heading={t('data.import.skipped', { count: skipped.length })}
        remarks={skipped}
        placeOf={placeOf}
      />
      <RowList
        heading={t('data.import.capped', { count: capped.length })}
        rows={capped}
        draw={(skip) => <PreviewRow title={skip.title} detail={placeOf(skip)} />}
      />
      {forPro && (
        <Banner
          icon="sparkles-outline"
          message={remarkWords(forPro)}
          action={{
            label: t('data.import.seePro'),
            onPress: () => onSeePro({ code: capped[0] ? 'decision-cap' : 'needs-pro' }),
          }}
        />
      )}
      {!choicesFirst && children}
      <RemarkGroups heading={t('data.import.remarks')} remarks={remarks} placeOf={placeOf} />
    </>
  );
}
