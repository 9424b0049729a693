import { compareText, editCount, type Revision } from '@journal/core';

interface Version {
  revision: Revision;
}

function isAncestor(older: Revision, newer: Revision): boolean {
  return (
    editCount(older) < editCount(newer) &&
    Object.entries(older).every(([run, count]) => count <= (newer[run] ?? 0))
  );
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
