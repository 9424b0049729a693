import { daysBetween, type Day, type Decision, type Instant } from '@journal/core';

export const UNCOPIED_DAYS = 90;

/** Which letters have a copy outside this device. */
export interface Copies {
  /** Letters sealed up to this time are in a backup file. */
  fileUntil: Instant | null;
  /** The same for cloud sync, or `all`. */
  cloudUntil: Instant | 'all' | null;
}

export function isCopied(sealedAt: Instant, { fileUntil, cloudUntil }: Copies): boolean {
  return cloudUntil === 'all' || [fileUntil, cloudUntil].some((until) => until !== null && sealedAt <= until);
}

/**
 * The time of the last seal, which is how far a backup of these decisions reaches. One after `now` was made under a
 * wrong clock, and would make every letter sealed until then look copied.
 */
export function lastSealedAt(decisions: readonly Decision[], now: Instant, before?: Instant): Instant | null {
  let last: Instant | null = null;
  for (const { cycles } of decisions) {
    for (const { letter } of cycles) {
      if (!letter || (before !== undefined && letter.sealedAt >= before)) continue;
      if (letter.sealedAt > (last ?? '') && letter.sealedAt <= now) last = letter.sealedAt;
    }
  }
  return last;
}

/**
 * How far backup files reach once one with these letters has been restored: up to the first letter that is in
 * neither it nor an earlier file. `whole` is where there is no such letter.
 */
export function reachWith(
  letterIds: ReadonlySet<string>,
  decisions: readonly Decision[],
  fileUntil: Instant | null,
  now: Instant,
): { fileUntil: Instant | null; whole: boolean } {
  let firstGap: Instant | undefined;
  for (const { cycles } of decisions) {
    for (const { letter } of cycles) {
      if (!letter || letterIds.has(letter.id) || letter.sealedAt <= (fileUntil ?? '')) continue;
      if (!firstGap || letter.sealedAt < firstGap) firstGap = letter.sealedAt;
    }
  }
  return { fileUntil: lastSealedAt(decisions, now, firstGap), whole: !firstGap };
}

/** Sealed letters that have been in no copy for 90 days. A dismissed offer never counts its letters again. */
export function countLongUncopied(
  decisions: readonly Decision[],
  copies: Copies,
  today: Day,
  dismissedOn: Day | null,
): number {
  let count = 0;
  for (const { cycles } of decisions) {
    for (const { letter } of cycles) {
      if (letter?.state !== 'sealed' || letter.sealedOn <= (dismissedOn ?? '')) continue;
      if (!isCopied(letter.sealedAt, copies) && daysBetween(letter.sealedOn, today) >= UNCOPIED_DAYS) count++;
    }
  }
  return count;
}
