import {
  accept,
  BLANK_DECISION,
  createDecision,
  isTombstone,
  type Decision,
  type PlanLimits,
  type Refusal,
  type StoredDecision,
} from '@journal/core';
import {
  ImportFilter,
  inFileOrder,
  planImport,
  type ImportRow,
  type ParsedImport,
  type Skip,
} from '@journal/formats/import';
import { yieldToUi, type Transaction } from '@journal/storage';
import { chunk } from 'es-toolkit/array/chunk';

import { applyToStore, transact, useJournalStore } from '../journal/journalStore';
import { ruleContext } from '../journal/ruleContext';
import { withSurfacesPaused } from '../surfaces/followJournal';

const BATCH_SIZE = 200;

export interface ImportReport extends ParsedImport {
  /** Why the import ended early. `rows` then holds only what was saved. */
  failure: Refusal | null;
}

interface ImportWatcher {
  onProgress?(share: number): void;
  /** Ends the import after the batch that is being saved. */
  signal?: AbortSignal;
}

const held = (): readonly Decision[] => useJournalStore.getState().decisions;

export function previewImport(parsed: ParsedImport, limits: PlanLimits): ParsedImport {
  return planImport(parsed, held(), limits);
}

/** A batch can fail half way. What did arrive must be known, or a second try would double it. */
async function arrivedOf(transaction: Transaction, batch: StoredDecision[]): Promise<StoredDecision[]> {
  const found = await Promise.all(batch.map(({ id }) => transaction.read(id)));
  return found.flatMap((record) => (record && !isTombstone(record) ? [record] : []));
}

/** Takes the file's whole reading, not the preview: the plan and the journal may have changed since. */
export function runImport(
  parsed: ParsedImport,
  { onProgress, signal }: ImportWatcher = {},
): Promise<ImportReport> {
  const saved: ImportRow[] = [];
  const skipped: Skip[] = [];
  let known = held();
  let filter = new ImportFilter(known);

  async function saveBatch(transaction: Transaction, batch: ImportRow[]): Promise<void> {
    // A save or a sync came between two batches.
    if (held() !== known) filter = new ImportFilter(held());
    const context = ruleContext();
    const sorted = filter.sort(batch, context.limits);
    skipped.push(...sorted.skipped);
    const rowsById = new Map<string, ImportRow>();
    let written = sorted.rows.flatMap((row, index) => {
      const input = { id: context.newId(), fields: { ...BLANK_DECISION, ...row }, cycleDays: row.cycleDays };
      const created = createDecision(input, held().length + index, context);
      if (created.ok) rowsById.set(input.id, row);
      else skipped.push({ row: row.row, title: row.title, ...created.refusal });
      return created.ok ? [created.value] : [];
    });
    try {
      await transaction.writeMany(written);
    } catch (error) {
      written = await arrivedOf(transaction, written.splice(0));
      throw error;
    } finally {
      if (written.length > 0) applyToStore(written);
      known = held();
      saved.push(...written.flatMap(({ id }) => rowsById.get(id) ?? []));
    }
  }

  return withSurfacesPaused(async () => {
    const batches = chunk(parsed.rows, BATCH_SIZE);
    let failure: Refusal | null = null;
    for (const [index, batch] of batches.entries()) {
      if (signal?.aborted || failure) break;
      const result = await transact((transaction) => saveBatch(transaction, batch).then(accept));
      if (!result.ok) failure = result.refusal;
      onProgress?.((index + 1) / batches.length);
      await yieldToUi();
    }
    return { ...parsed, rows: saved, skipped: inFileOrder(parsed.skipped, skipped), failure };
  });
}
