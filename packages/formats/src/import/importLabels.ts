import {
  comparableName,
  fitsIn,
  LABEL_SHELVES,
  LIMITS,
  type Label,
  type LabelKind,
  type PlanLimits,
} from '@journal/core';

import { moveToContext } from './checkDecision';
import type { ImportRow, Remark } from './parsedImport';

/** The library is one stored value, and a column of thousands of different tags is not a column of tags. */
const MOST_NEW_LABELS = 200;

export const LABEL_KINDS: LabelKind[] = ['tag', 'emotion'];

/** Every name that the journal knows. Where two are alike, or one id has several, the first counts. */
export type KnownLabels = Record<LabelKind, readonly Label[]>;

/** Finds a label by any of its names, and gives it under its first. */
export function labelsByName(labels: readonly Label[]): Map<string, Label> {
  const lastFirst = [...labels].reverse();
  const byId = new Map(lastFirst.map((label) => [label.id, label]));
  return new Map(lastFirst.map((label) => [comparableName(label.label), byId.get(label.id) ?? label]));
}

/** Gives each name as the journal spells it. A new one that the library has no room for goes into the context. */
export function fitLabels(
  rows: readonly ImportRow[],
  known: KnownLabels,
  { ownLabels }: PlanLimits,
): { rows: ImportRow[]; notices: Remark[] } {
  const notices: Remark[] = [];
  const fitted = rows.map((row) => (row.tags.length + row.emotions.length > 0 ? { ...row } : row));
  for (const kind of LABEL_KINDS) {
    const shelf = LABEL_SHELVES[kind];
    const spellings = new Map([...labelsByName(known[kind])].map(([key, { label }]) => [key, label]));
    let room = Math.min(MOST_NEW_LABELS, ownLabels - known[kind].filter(({ builtIn }) => !builtIn).length);
    for (const row of fitted) {
      if (row[shelf].length === 0) continue;
      const [kept, left] = [new Set<string>(), [] as string[]];
      for (const name of row[shelf]) {
        const key = comparableName(name);
        if (!spellings.has(key) && fitsIn(name, LIMITS.labelCharacters) && room-- > 0)
          spellings.set(key, name);
        const spelling = spellings.get(key);
        if (spelling) kept.add(spelling);
        else left.push(name);
      }
      row[shelf] = [...kept];
      if (left.length > 0) moveToContext(row, left.join(', '), notices, `${kind}Ids`);
    }
  }
  return { rows: fitted, notices };
}
