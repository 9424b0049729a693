import type { Label } from './library';

export function tidyName(name: string): string {
  return name.trim().replace(/\s+/g, ' ');
}

/** Names that differ only in case, width or spacing are one name. */
export function comparableName(name: string): string {
  return tidyName(name.normalize('NFKC')).toLowerCase();
}

/**
 * Shows labels of one name as the first of them. Sync and a change of language can both bring two together.
 * Nothing stored changes, so they part again with the language or a rename.
 */
export function mergeSameNames(labels: readonly Label[]): Label[] {
  const byName = new Map<string, Label>();
  for (const label of labels) {
    const name = comparableName(label.label);
    const first = byName.get(name);
    byName.set(name, first ? { ...first, mergedIds: [...(first.mergedIds ?? []), label.id] } : label);
  }
  return [...byName.values()];
}

export function idsOfLabel({ id, mergedIds = [] }: Label): string[] {
  return [id, ...mergedIds];
}

export function hasLabel(ids: readonly (string | null)[], { id, mergedIds }: Label): boolean {
  return ids.includes(id) || (mergedIds?.some((merged) => ids.includes(merged)) ?? false);
}

/** The labels that `ids` name, each once. A deleted one is passed over. */
export function labelsAmong(labels: readonly Label[], ids: readonly (string | null)[]): Label[] {
  return labels.filter((label) => hasLabel(ids, label));
}

export function toggleLabel(ids: readonly string[], label: Label): string[] {
  return hasLabel(ids, label) ? ids.filter((id) => !hasLabel([id], label)) : [...ids, label.id];
}
