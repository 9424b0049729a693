import { comparableName, accept, LABEL_SHELVES, putLabel, type LabelKind, type Refusal } from '@journal/core';
import { LABEL_KINDS, labelsByName, type ImportRow, type KnownLabels } from '@journal/formats/import';

import { knownLabels } from '@/i18n/importWords';

import { ruleContext } from '../journal/ruleContext';
import { changeLibrary, useLibraryStore } from '../library/libraryStore';

export const currentLabels = (): KnownLabels => knownLabels(useLibraryStore.getState().library);

/** Adds the rows' new tags and emotions to the library, in one write. */
export async function addLabelsOf(rows: readonly ImportRow[]): Promise<Refusal | null> {
  const known = currentLabels();
  const missing = LABEL_KINDS.flatMap((kind) => {
    const held = labelsByName(known[kind]);
    const names = new Set(rows.flatMap((row) => row[LABEL_SHELVES[kind]]));
    return [...names].filter((name) => !held.has(comparableName(name))).map((name) => ({ kind, name }));
  });
  if (missing.length === 0) return null;
  const saved = await changeLibrary<never>((before) => {
    let library = before;
    for (const { kind, name } of missing) {
      const context = ruleContext();
      // The plan left room for each. One that a sync has brought since is refused, and found by its name.
      const added = putLabel(library, kind, { id: context.newId(), name }, [], context);
      if (added.ok) library = added.value;
    }
    return accept(library);
  });
  return saved.ok ? null : saved.refusal;
}

/** Turns the names of tags or emotions into the library's ids. */
export function labelIdFinder(kind: LabelKind): (names: string[]) => string[] {
  const held = labelsByName(currentLabels()[kind]);
  return (names) => names.flatMap((name) => held.get(comparableName(name))?.id ?? []);
}
