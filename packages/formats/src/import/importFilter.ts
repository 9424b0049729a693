import { checkCycleLength, checkDecisionCap, type Decision, type PlanLimits } from '@journal/core';

import type { ImportedText, ImportRow, ParsedImport, Skip } from './parsedImport';

function keyOf({ title, context, options, rationale, expectedOutcome }: ImportedText, days: number): string {
  return [days, title, context, rationale, expectedOutcome, ...options].join('\0').replace(/\r\n?/g, '\n');
}

export type Sorted = Pick<ParsedImport, 'rows' | 'skipped'>;

/** Decides which rows may join a journal. It counts what it has let in as held from then on. */
export class ImportFilter {
  private readonly keys = new Set<string>();
  private count: number;

  constructor(held: readonly Decision[]) {
    this.count = held.length;
    for (const decision of held) {
      for (const { lengthDays } of decision.cycles) this.keys.add(keyOf(decision, lengthDays));
    }
  }

  sort(candidates: readonly ImportRow[], limits: PlanLimits): Sorted {
    const sorted: Sorted = { rows: [], skipped: [] };
    for (const row of candidates) {
      const key = keyOf(row, row.cycleDays);
      const refusal = this.keys.has(key)
        ? ({ code: 'duplicate' } as const)
        : (checkCycleLength(row.cycleDays, limits) ?? checkDecisionCap(this.count, limits));
      if (refusal) sorted.skipped.push({ row: row.row, title: row.title, ...refusal });
      else {
        this.keys.add(key);
        this.count++;
        sorted.rows.push(row);
      }
    }
    return sorted;
  }
}

export function inFileOrder(...lists: Skip[][]): Skip[] {
  return lists.flat().sort((a, b) => a.row - b.row);
}

/** What importing would do to this journal. */
export function planImport(
  parsed: ParsedImport,
  held: readonly Decision[],
  limits: PlanLimits,
): ParsedImport {
  const { rows, skipped } = new ImportFilter(held).sort(parsed.rows, limits);
  return { ...parsed, rows, skipped: inFileOrder(parsed.skipped, skipped) };
}
