import { NO_ENTITLEMENT } from '@journal/core';
import { buildDecision } from '@journal/core/testing';

import { startApp } from '@/stores/appStore';
import { adoptEntitlement } from '@/stores/billing/entitlementStore';
import {
  closeLockOffer,
  enterWithoutPasscode,
  isCovered,
  switchLock,
  unlockJournal,
  useLockStore,
} from '@/stores/lock/lockStore';

import { launch, logDecision, quit, restart, seedSlot } from '../support/app';
import { appPresence, authenticator, clock, deviceSecrets, disk } from '../support/fakeServices';

const lock = () => useLockStore.getState();
const refusal = (code) => ({ ok: false, refusal: { code } });

async function switchWith(on, check) {
  const result = switchLock(on);
  await authenticator.answer(check);
  return result;
}

function beAway(ms) {
  appPresence.become('inactive');
  appPresence.become('background');
  clock.advance(ms);
  appPresence.become('active');
}

async function launchWithLock(plan = 'Pro') {
  await launch({ pro: true, decisions: [buildDecision()] });
  await switchWith(true, 'passed');
  if (plan === 'lapsed') {
    seedSlot('test-purchase', NO_ENTITLEMENT);
    await adoptEntitlement(NO_ENTITLEMENT);
  }
  authenticator.prompts = [];
}

afterEach(() => jest.restoreAllMocks());

describe('turning it on', () => {
  test('Basic is refused before any prompt, and is never locked or covered', async () => {
    await launch({});
    expect(await switchLock(true)).toEqual(refusal('needs-pro'));
    appPresence.become('background');
    expect(isCovered(lock())).toBe(false);
    beAway(3_600_000);
    expect(lock().locked).toBe(false);
    await restart();
    expect(lock()).toMatchObject({ enabled: false, locked: false, offered: false });
    expect(authenticator.prompts).toEqual([]);
  });

  test.each(['cancelled', 'failed', 'no-passcode'])(
    'a check that ends as %s leaves it off',
    async (check) => {
      await launch({ pro: true });
      expect(await switchWith(true, check)).toEqual(refusal(check));
      await restart();
      expect(lock().enabled).toBe(false);
    },
  );

  test('a keychain that cannot be written leaves it off, and says so', async () => {
    await launch({ pro: true });
    jest.spyOn(deviceSecrets, 'set').mockRejectedValue(new Error('keychain'));
    expect(await switchWith(true, 'passed')).toEqual(refusal('storage-failed'));
    expect(lock().enabled).toBe(false);
  });

  test('after a lapse, a lock that was turned off needs Pro again', async () => {
    await launchWithLock('lapsed');
    await switchWith(false, 'passed');
    expect(await switchLock(true)).toEqual(refusal('needs-pro'));
  });
});

describe.each(['Pro', 'lapsed'])('with the lock on, %s', (plan) => {
  beforeEach(() => launchWithLock(plan));

  test('a cold start is locked and asks once', async () => {
    await restart();
    expect(lock().locked).toBe(true);
    expect(authenticator.prompts).toEqual(['Unlock your journal']);
    await authenticator.answer('passed');
    expect(isCovered(lock())).toBe(false);
  });

  test.each([
    [0, false],
    [59_999, false],
    [60_000, true],
    [-1, true],
  ])('after %i ms in the background, locked is %s', (ms, locked) => {
    beAway(ms);
    expect(isCovered(lock())).toBe(locked);
    expect(authenticator.prompts).toHaveLength(locked ? 1 : 0);
  });

  test('short absences do not add up, and a new time zone is no absence', () => {
    beAway(40_000);
    appPresence.become('background');
    clock.travel('America/Los_Angeles');
    beAway(40_000);
    expect(lock().locked).toBe(false);
  });

  test('the app switcher is covered, but only the background is timed', () => {
    appPresence.become('inactive');
    expect(isCovered(lock())).toBe(true);
    clock.advance(600_000);
    appPresence.become('active');
    expect(isCovered(lock())).toBe(false);
  });

  test('a return that locks is never uncovered on the way', () => {
    const seen = new Set();
    const stop = useLockStore.subscribe((state) => seen.add(isCovered(state)));
    beAway(60_000);
    stop();
    expect([...seen]).toEqual([true]);
  });

  test.each([
    ['cancelled', null],
    ['failed', 'failed'],
  ])('a %s prompt stays locked, also after leaving and returning', async (check, problem) => {
    beAway(60_000);
    await authenticator.answer(check);
    await enterWithoutPasscode();
    expect(lock()).toMatchObject({ locked: true, problem });
    beAway(1000);
    expect(lock().locked).toBe(true);
    await authenticator.answer('passed');
    expect(lock()).toMatchObject({ locked: false, problem: null });
  });

  test('a phone that lost its passcode says so, then lets the owner in for good', async () => {
    await restart();
    await authenticator.answer('no-passcode');
    expect(lock()).toMatchObject({ locked: true, problem: 'no-passcode' });
    await enterWithoutPasscode();
    expect(lock()).toMatchObject({ locked: false, enabled: false });
    await restart();
    expect(lock()).toMatchObject({ locked: false, offered: false });
  });

  test.each([
    ['cancelled', true],
    ['failed', true],
    ['passed', false],
    ['no-passcode', false],
  ])('after turning it off with a check that ends as %s, enabled is %s', async (check, enabled) => {
    await switchWith(false, check);
    expect(lock().enabled).toBe(enabled);
    await restart();
    expect(lock()).toMatchObject({ enabled, locked: enabled, offered: false });
  });
});

describe('prompts', () => {
  beforeEach(() => launchWithLock());

  test('only one is up at a time', async () => {
    beAway(60_000);
    await unlockJournal();
    beAway(60_000);
    expect(await switchLock(false)).toEqual(refusal('cancelled'));
    expect(authenticator.prompts).toHaveLength(1);
  });

  // Face ID makes the app inactive; Android's passcode screen sends it to the background.
  describe.each(['inactive', 'background'])('a slow prompt that makes the app %s', (presence) => {
    test.each([
      ['passed', 'before'],
      ['passed', 'after'],
      ['cancelled', 'before'],
      ['cancelled', 'after'],
    ])('and is %s %s the return does not ask again', async (check, order) => {
      beAway(60_000);
      appPresence.become(presence);
      clock.advance(90_000);
      if (order === 'after') appPresence.become('active');
      await authenticator.answer(check);
      if (order === 'before') appPresence.become('active');
      expect(isCovered(lock())).toBe(check !== 'passed');
      expect(authenticator.prompts).toHaveLength(1);
    });
  });

  test.each(['passed', 'cancelled'])('staying away after one is %s still locks', async (check) => {
    void unlockJournal();
    appPresence.become('background');
    await authenticator.answer(check);
    clock.advance(60_000);
    appPresence.become('active');
    expect(lock().locked).toBe(true);
  });
});

describe('the stored setting', () => {
  beforeEach(() => launchWithLock());

  test('a keychain that does not answer locks the journal, and the owner can still unlock it', async () => {
    jest.spyOn(deviceSecrets, 'get').mockRejectedValue(new Error('keychain'));
    await restart();
    expect(lock().locked).toBe(true);
    await authenticator.answer('passed');
    expect(lock().locked).toBe(false);
    jest.restoreAllMocks();
    await restart();
    expect(lock().locked).toBe(true);
  });

  test('loading the journal again does not lock it', async () => {
    await startApp();
    expect(lock()).toMatchObject({ enabled: true, locked: false });
  });

  test('a restore on another phone offers the lock until the offer is answered', async () => {
    deviceSecrets.clear();
    await restart();
    await restart();
    expect(lock()).toMatchObject({ enabled: false, locked: false, offered: true });
    await closeLockOffer();
    await restart();
    expect(lock().offered).toBe(false);
  });

  test('a setting that outlived a deleted app is cleared', async () => {
    await quit();
    disk.reset();
    await launch();
    expect(lock()).toMatchObject({ enabled: false, locked: false });
    await quit();
    await launch({ decisions: [buildDecision()] });
    expect(lock().locked).toBe(false);
  });

  test('a journal that comes back from its spare copies is still locked', async () => {
    await logDecision();
    await quit();
    disk.values.clear();
    await launch();
    expect(lock().locked).toBe(true);
  });
});
