import type { Backlog } from './ports';

export const EMPTY_BACKLOG: Readonly<Backlog> = {
  sending: false,
  receiving: false,
  full: false,
  unsaved: false,
  unreadable: false,
  failedParts: 0,
  damagedFiles: 0,
  newerFiles: 0,
  refusedRecords: 0,
  missingMedia: 0,
};

/** Whether the pass left nothing out. Media that exists nowhere does not count against it. */
export function isWholePass(backlog: Backlog): boolean {
  return !Object.values({ ...backlog, missingMedia: 0 }).some(Boolean);
}

/** Whether waiting can help. Missing media may be on its way from the device that sealed the letter. */
export function isWorthRetrying({
  sending,
  receiving,
  unsaved,
  failedParts,
  missingMedia,
}: Backlog): boolean {
  return sending || receiving || unsaved || failedParts > 0 || missingMedia > 0;
}
