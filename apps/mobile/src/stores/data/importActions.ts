import {
  accept,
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
  type ImportPlan,
  type ImportRow,
  type ParsedImport,
  type Remark,
} from '@journal/formats/import';
import { yieldToUi, type Transaction } from '@journal/storage';
import { chunk } from 'es-toolkit/array/chunk';

import { clock, newId } from '@/lib/services';

import { addLabelsOf, currentLabels, labelIdFinder } from './importLabels';
import { currentLimits } from '../billing/entitlementStore';
import { applyToStore, transact, useJournalStore } from '../journal/journalStore';
import { ruleContext } from '../journal/ruleContext';
import { withSurfacesPaused } from '../surfaces/followJournal';

const BATCH_SIZE = 200;

export interface ImportReport extends ImportPlan {
  /** Why the import ended early. `rows` then holds only what was saved. */
  failure: Refusal | null;
}

interface ImportOptions {
  /** The `placeKey` of each similar row that the user wants. */
  ticked?: ReadonlySet<string>;
  onProgress?(share: number): void;
  /** Ends the import after the batch that is being saved. */
  signal?: AbortSignal;
}

const held = (): readonly Decision[] => useJournalStore.getState().decisions;

export function previewImport(
  parsed: ParsedImport,
  limits: PlanLimits,
  ticked?: ReadonlySet<string>,
): ImportPlan {
  return planImport(parsed, { decisions: held(), labels: currentLabels(), limits }, ticked);
}

/** A batch can fail half way. What was stored must be known, or a second try would double it. */
async function storedPartOf(transaction: Transaction, batch: StoredDecision[]): Promise<StoredDecision[]> {
  const found = await Promise.all(batch.map(({ id }) => transaction.read(id)));
  return found.flatMap((record) => (record && !isTombstone(record) ? [record] : []));
}

/** Takes all that the files hold, not the preview: the plan and the journal may have changed since. */
export function runImport(
  parsed: ParsedImport,
  { ticked, onProgress, signal }: ImportOptions = {},
): Promise<ImportReport> {
  const plan = previewImport(parsed, currentLimits(), ticked);
  const saved: ImportRow[] = [];
  const skipped: Remark[] = [];
  let known = held();
  // Lists order decisions of one instant by id. So one instant and sorted ids keep the file's order in every list.
  const { instant } = clock.now();
  const ids = plan.rows.map(() => newId()).sort();
  const idOf = new Map(plan.rows.map((row, index) => [row, ids[index] ?? '']));
  let filter: ImportFilter | undefined;

  async function saveBatch(transaction: Transaction, batch: ImportRow[]): Promise<void> {
    // The plan holds until a save or a sync comes between two batches.
    if (held() !== known) filter = new ImportFilter(held());
    const rules = ruleContext();
    const context = { ...rules, now: { ...rules.now, instant } };
    const admitted = filter?.admit(batch, context.limits) ?? { rows: batch, skipped: [] };
    skipped.push(...admitted.skipped);
    const [tagIdsOf, emotionIdsOf] = [labelIdFinder('tag'), labelIdFinder('emotion')];
    let written = admitted.rows.flatMap((row, index) => {
      const fields = {
        ...row,
        tagIds: tagIdsOf(row.tags),
        emotionIds: emotionIdsOf(row.emotions),
        templateId: null,
      };
      const input = { id: idOf.get(row) ?? '', fields, cycleDays: row.cycleDays };
      const created = createDecision(input, held().length + index, context);
      if (!created.ok) skipped.push({ file: row.file, row: row.row, title: row.title, ...created.refusal });
      return created.ok ? [created.value] : [];
    });
    try {
      await transaction.writeMany(written);
    } catch (error) {
      written = await storedPartOf(transaction, written.splice(0));
      throw error;
    } finally {
      if (written.length > 0) applyToStore(written);
      known = held();
      const writtenIds = new Set<string | undefined>(written.map(({ id }) => id));
      saved.push(...batch.filter((row) => writtenIds.has(idOf.get(row))));
    }
  }

  return withSurfacesPaused(async () => {
    const batches = chunk(plan.rows, BATCH_SIZE);
    let failure = await addLabelsOf(plan.rows);
    for (const [index, batch] of batches.entries()) {
      if (signal?.aborted || failure) break;
      const result = await transact((transaction) => saveBatch(transaction, batch).then(accept));
      if (!result.ok) failure = result.refusal;
      onProgress?.((index + 1) / batches.length);
      await yieldToUi();
    }
    return { ...plan, rows: saved, skipped: inFileOrder(plan.skipped, skipped), failure };
  });
}
