import { locksOnReturn, refuse, type Moment, type RefusalCode, type Result } from '@journal/core';
import { create } from 'zustand';

import { t } from '@/i18n';
import type { Presence } from '@/lib/device/ports';
import type { OwnerCheck } from '@/lib/security/authenticatorPort';
import { appPresence, authenticator, clock } from '@/lib/services';

import { readLockSetting, writeLockSetting } from './lockSetting';
import { currentLimits } from '../billing/entitlementStore';

export type LockProblem = 'failed' | 'no-passcode';

interface LockState {
  available: boolean;
  loaded: boolean;
  enabled: boolean;
  locked: boolean;
  /** In the app switcher or the background. */
  away: boolean;
  /** The system's prompt is up. */
  asking: boolean;
  /** Why the last try did not unlock. Cancelling is no problem. */
  problem: LockProblem | null;
  /** The lock was on where this journal's backup was made. */
  offered: boolean;
  /** Set while in the background. Android's passcode screen sends the app there too, during a prompt. */
  left: { at: Moment; duringPrompt: boolean } | null;
}

export const useLockStore = create<LockState>(() => ({
  available: authenticator.available,
  loaded: false,
  enabled: false,
  locked: false,
  away: false,
  asking: false,
  problem: null,
  offered: false,
  left: null,
}));

const { getState, setState } = useLockStore;

/** Covering starts on leaving, because a returning app is drawn before it hears that it is back. */
export function isCovered({ enabled, locked, away }: LockState): boolean {
  return locked || (enabled && away);
}

async function askOwner(reason: string): Promise<OwnerCheck> {
  if (getState().asking) return 'cancelled';
  setState({ asking: true, problem: null });
  const check = await authenticator.checkOwner(reason);
  setState({ asking: false });
  // The time spent on Android's passcode screen is not time away.
  if (check === 'passed')
    setState(({ left }) => ({ locked: false, left: left && { ...left, at: clock.now() } }));
  return check;
}

export async function unlockJournal(): Promise<void> {
  const check = await askOwner(t('lock.reasons.unlock'));
  if (check === 'failed' || check === 'no-passcode') setState({ problem: check });
}

/** For what takes the journal past the lock. It asks only while the lock is on and the phone has a passcode. */
export async function confirmOwner(reason: string): Promise<Exclude<OwnerCheck, 'no-passcode'>> {
  const check = getState().enabled ? await askOwner(reason) : 'passed';
  return check === 'no-passcode' ? 'passed' : check;
}

/** A phone without a passcode has nothing to ask for, and must not shut its owner out for good. */
export async function enterWithoutPasscode(): Promise<void> {
  if (getState().problem !== 'no-passcode') return;
  setState({ enabled: false, locked: false, problem: null });
  await writeLockSetting(false);
}

export async function switchLock(
  on: boolean,
): Promise<Result<void, RefusalCode | LockProblem | 'cancelled'>> {
  if (on && !currentLimits().appLock) return refuse({ code: 'needs-pro' });
  const check = await askOwner(t(on ? 'lock.reasons.turnOn' : 'lock.reasons.turnOff'));
  if (check !== 'passed' && (on || check !== 'no-passcode')) return refuse({ code: check });
  const written = await writeLockSetting(on);
  if (written.ok) setState({ enabled: on, offered: false });
  return written;
}

export async function closeLockOffer(): Promise<void> {
  setState({ offered: false });
  await writeLockSetting(getState().enabled);
}

/** For when the screens go but the process lives on, as on Android: their next start is a cold one. */
export function relock(): void {
  setState(({ enabled }) => ({ locked: enabled, away: false, left: null }));
}

/** Only the first call reads, so that loading the journal again does not lock it in the owner's hands. */
export async function loadLock(): Promise<void> {
  if (getState().loaded) return;
  const start = await readLockSetting();
  if (start === 'leftover') await writeLockSetting(false);
  const enabled = start === 'locked';
  setState({ loaded: true, enabled, locked: enabled, offered: start === 'offered' });
}

function handleReturn(): void {
  const { enabled, locked: wasLocked, left } = getState();
  const locked = wasLocked || (enabled && left !== null && locksOnReturn(left.at, clock.now()));
  setState({ locked, away: false, left: null });
  // Coming back from a prompt must not raise the next one.
  if (locked && left && !left.duringPrompt) void unlockJournal();
}

function handlePresence(presence: Presence): void {
  const { asking, left } = getState();
  if (presence === 'active') handleReturn();
  else if (presence === 'background')
    setState({ away: true, left: left ?? { at: clock.now(), duringPrompt: asking } });
  // Face ID itself makes the app inactive.
  else if (!asking) setState({ away: true });
}

export function watchLock(): () => void {
  const stop = appPresence.onChange(handlePresence);
  if (getState().locked) void unlockJournal();
  return stop;
}
