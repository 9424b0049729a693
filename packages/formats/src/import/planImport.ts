import { comparableName, dayOfDecision, type Decision, type PlanLimits } from '@journal/core';

import { ImportFilter } from './importFilter';
import { fitLabels, type KnownLabels } from './importLabels';
import type { ImportRow, ParsedImport, Place, Remark } from './parsedImport';

export interface ImportTarget {
  decisions: readonly Decision[];
  labels: KnownLabels;
  limits: PlanLimits;
}

export interface ImportPlan extends ParsedImport {
  /** Rows with the title of a decision already held, and no different day. Only ticked ones are in `rows`. */
  similar: ImportRow[];
}

export const placeKey = ({ file, row }: Place): string => `${file}:${row}`;

export function inFileOrder(...lists: Remark[][]): Remark[] {
  return lists.flat().sort((a, b) => a.file - b.file || a.row - b.row);
}

/** A held decision that one row equals is accounted for, so another row of its title is another decision. */
function similarRows(rows: ImportRow[], held: readonly Decision[], { index }: ImportFilter): ImportRow[] {
  if (held.length === 0) return [];
  const equals = rows.map((row) => index.find(row));
  const accountedFor = new Set(equals);
  const titles = new Set<string>();
  for (const decision of held) {
    if (accountedFor.has(decision)) continue;
    const title = comparableName(decision.title);
    titles.add(`${title}\0`).add(`${title}\0${dayOfDecision(decision)}`);
  }
  return rows.filter(
    (row, at) => !equals[at] && titles.has(`${comparableName(row.title)}\0${row.decidedOn ?? ''}`),
  );
}

/** What importing would do to this journal. `ticked` holds the `placeKey` of similar rows that the user wants. */
export function planImport(
  parsed: ParsedImport,
  { decisions, labels, limits }: ImportTarget,
  ticked: ReadonlySet<string> = new Set(),
): ImportPlan {
  const fitted = fitLabels(parsed.rows, labels, limits);
  const filter = new ImportFilter(decisions);
  const similar = similarRows(fitted.rows, decisions, filter);
  const unwanted = new Set(similar.filter((row) => !ticked.has(placeKey(row))));
  const { rows, skipped } = filter.admit(
    fitted.rows.filter((row) => !unwanted.has(row)),
    limits,
  );
  const notImported = new Set([...skipped, ...unwanted].map(placeKey));
  return {
    files: parsed.files,
    rows,
    similar,
    skipped: inFileOrder(parsed.skipped, skipped),
    notices: inFileOrder(parsed.notices, fitted.notices).filter(
      (notice) => !notImported.has(placeKey(notice)),
    ),
  };
}
