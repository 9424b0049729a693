import type { Fold } from './fold';
import { idsOfLabel } from '../library/labels';
import type { Label } from '../library/library';

/** An item with its folded text. Label names are apart, so that a rename does not fold the journal again. */
export interface Indexed<Item> {
  item: Item;
  text: string;
  labels: string;
}

export function foldedNames(labels: readonly Label[], fold: Fold): Map<string, string> {
  return new Map(labels.flatMap((label) => idsOfLabel(label).map((id) => [id, fold(label.label)])));
}

/** Keeps the items that hold every term, as a part of any word: Chinese has no spaces to split on. */
export function searchIndex<Item>(index: readonly Indexed<Item>[], terms: readonly string[]): Item[] {
  let found = index;
  for (const term of terms) {
    found = found.filter((entry) => entry.labels.includes(term) || entry.text.includes(term));
  }
  return found.map((entry) => entry.item);
}
