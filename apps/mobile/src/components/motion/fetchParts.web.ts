import { use } from 'react';

export type Parts = typeof import('./parts');

let fetching: Promise<Parts> | undefined;
let fetched: Parts | undefined;

export function fetchParts(): Promise<Parts> {
  fetching ??= import('./parts').then(
    (parts) => (fetched = parts),
    (error: unknown) => {
      fetching = undefined;
      throw error;
    },
  );
  return fetching;
}

/** Unlike `lazy`, it does not suspend once the script has arrived. */
export function useParts(): Parts {
  return fetched ?? use(fetchParts());
}
