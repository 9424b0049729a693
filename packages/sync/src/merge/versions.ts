import { compareText, EARLIER_EDITS, editCount, editsBefore, type Revision } from '@journal/core';

interface Version {
  revision: Revision;
}

/** Where that cannot be shown, as for a version older than the edits that `newer` still lists, both are kept. */
function isAncestor(older: Revision, newer: Revision): boolean {
  const total = editCount(older);
  if (total >= editCount(newer)) return false;
  const edits = Object.entries(older);
  const isInNewer = ([key, count]: [string, number]): boolean => count <= (newer[key] ?? 0);
  if (!(EARLIER_EDITS in newer)) return edits.every(isInNewer);
  return edits.filter(([key, count]) => editsBefore(key) + count === total).some(isInNewer);
}

/** The longer history first. The text settles a tie, so that every device picks alike. */
export function byPrecedence(a: Version, b: Version): number {
  return editCount(b.revision) - editCount(a.revision) || compareText(JSON.stringify(b), JSON.stringify(a));
}

/** The versions that no other was edited from, each once, the winner first. */
export function concurrentVersions<V extends Version>(versions: readonly V[]): V[] {
  const distinct = [...new Map(versions.map((version) => [JSON.stringify(version), version])).values()];
  return distinct
    .filter((version) => !distinct.some((other) => isAncestor(version.revision, other.revision)))
    .sort(byPrecedence);
}
