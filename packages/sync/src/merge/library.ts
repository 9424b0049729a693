import type { Library, LibraryItem } from '@journal/core';
import { groupBy } from 'es-toolkit/array/groupBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { digest } from '../digest';
import { byPrecedence, concurrentVersions } from './versions';

/** The id depends on the version alone, so every device that meets the conflict makes the same copy. */
function copyOf<Item extends LibraryItem>(loser: Item): Item {
  return { ...loser, id: `copy-${digest(JSON.stringify(loser))}`, name: `${loser.name} (2)` };
}

/** A delete wins. Of concurrent edits one keeps the id, and each other one becomes an item of its own. */
function resolve<Item extends LibraryItem>(versions: Item[]): Item[] {
  const deletes = versions.filter(({ deleted }) => deleted);
  if (deletes.length > 0) return deletes.sort(byPrecedence).slice(0, 1);
  const [winner, ...losers] = concurrentVersions(versions) as [Item, ...Item[]];
  const differs = (loser: Item): boolean => !isEqual({ ...loser, revision: winner.revision }, winner);
  return [winner, ...losers.filter(differs).map(copyOf)];
}

function mergeItems<Item extends LibraryItem>(items: Item[]): Item[] {
  const byId = Object.values(groupBy(items, ({ id }) => id));
  const resolved = byId.flatMap(resolve);
  // A new copy may exist already, and may have been edited or deleted since.
  return resolved.length > byId.length ? mergeItems(resolved) : resolved;
}

/** Every device ends with the same items, and keeps its own order of them. */
export function mergeLibraries(held: Library, arrived: Library): Library {
  return {
    tags: mergeItems([...held.tags, ...arrived.tags]),
    emotions: mergeItems([...held.emotions, ...arrived.emotions]),
    templates: mergeItems([...held.templates, ...arrived.templates]),
  };
}
