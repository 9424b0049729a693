import type { Library, OwnLabel } from '@journal/core';

import { byPrecedence, groupBy } from './versions';

function mergeItems<Item extends OwnLabel>(held: Item[], arrived: Item[]): Item[] {
  return [...groupBy([...held, ...arrived], ({ id }) => id).values()].map(
    (copies) => copies.sort((a, b) => Number(b.deleted) - Number(a.deleted) || byPrecedence(a, b))[0],
  );
}

/** Every device ends with the same items, and keeps its own order of them. */
export function mergeLibraries(held: Library, arrived: Library): Library {
  return {
    tags: mergeItems(held.tags, arrived.tags),
    emotions: mergeItems(held.emotions, arrived.emotions),
    templates: mergeItems(held.templates, arrived.templates),
  };
}
