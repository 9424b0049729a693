import type { Moment } from './days';

const LOCK_AFTER_MS = 60_000;

/** A clock that went backwards hides how long the app was away, so it locks too. */
export function locksOnReturn(left: Moment, now: Moment): boolean {
  const awayMs = Date.parse(now.instant) - Date.parse(left.instant);
  return awayMs < 0 || awayMs >= LOCK_AFTER_MS;
}

export interface LockEvidence {
  /** What this phone's keychain says. */
  setting: 'on' | 'off' | 'unreadable';
  /** What the journal's own data says. A backup carries this to another phone, but not the keychain. */
  wasOn: boolean;
  /** Nothing of a journal is on the phone. */
  freshInstall: boolean;
}

/** `leftover` is a setting that outlived its journal, as the iOS keychain does when an app is deleted. */
export type LockStart = 'locked' | 'open' | 'offered' | 'leftover';

export function lockAtStart({ setting, wasOn, freshInstall }: LockEvidence): LockStart {
  if (freshInstall) return setting === 'on' ? 'leftover' : 'open';
  if (setting !== 'off') return 'locked';
  return wasOn ? 'offered' : 'open';
}
