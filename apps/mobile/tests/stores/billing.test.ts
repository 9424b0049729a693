import { NO_ENTITLEMENT } from '@journal/core';

import { useAppStore } from '@/stores/appStore';
import { useEntitlementStore } from '@/stores/billing/entitlementStore';
import { buyPro, fetchOffers, restorePurchases } from '@/stores/billing/purchaseActions';

import { launch, quit, restart } from '../support/app';
import { fakeStore, purchaseOf } from '../support/fakeBilling';
import { appPresence, clock, deviceSecrets, disk, network } from '../support/fakeServices';

const answered = () => new Promise((resolve) => setTimeout(resolve, 5));

async function source() {
  await answered();
  return useEntitlementStore.getState().entitlement.source;
}

async function launchHolding(kind) {
  await launch({});
  expect(await buyPro(kind)).toBe('purchased');
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('buying', () => {
  test("offers carry the store's own prices and period, lifetime first", async () => {
    expect(await fetchOffers()).toEqual([
      { kind: 'lifetime', price: '€39,99', period: null },
      { kind: 'subscription', price: '€14,99', period: { unit: 'year', count: 1 } },
    ]);
  });

  test('a purchase gives Pro and is acknowledged', async () => {
    await launchHolding('lifetime');
    expect(await source()).toBe('lifetime');
    expect(fakeStore.account).toMatchObject([{ acknowledged: true }]);
  });

  test('a failed acknowledgement keeps Pro, and is made at the next check', async () => {
    jest.spyOn(fakeStore, 'acknowledge').mockRejectedValueOnce(new Error('offline'));
    await launchHolding('lifetime');
    expect(await source()).toBe('lifetime');
    expect(fakeStore.account).toMatchObject([{ acknowledged: false }]);

    appPresence.become('active');
    await answered();
    expect(fakeStore.account).toMatchObject([{ acknowledged: true }]);
  });

  test.each(['pending', 'unpaid'])('a purchase that is %s gives Pro only once approved', async (sheet) => {
    await launch({});
    fakeStore.sheet = sheet;
    expect(await buyPro('lifetime')).toBe('pending');
    appPresence.become('active');
    expect(await source()).toBe('none');
    expect(fakeStore.account.filter(({ acknowledged }) => acknowledged)).toEqual([]);

    fakeStore.announce([purchaseOf('lifetime')]);
    expect(await source()).toBe('lifetime');
    expect(fakeStore.account).toMatchObject([{ acknowledged: true }]);
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['refused', 'refused'],
    ['unpaid', 'pending'],
  ])('an upgrade that is %s keeps the subscription', async (sheet, end) => {
    await launchHolding('subscription');
    fakeStore.sheet = sheet;
    expect(await buyPro('lifetime')).toBe(end);
    expect(await source()).toBe('subscription');
  });

  test('a restore whose sign-in is cancelled says so, and keeps Pro', async () => {
    await launchHolding('subscription');
    fakeStore.sheet = 'cancelled';
    expect(await restorePurchases()).toBe('cancelled');
    expect(await source()).toBe('subscription');
  });

  test('what the account already owns is unlocked without a second sale', async () => {
    await launch({});
    await answered();
    fakeStore.account = [purchaseOf('lifetime')];
    expect(await buyPro('lifetime')).toBe('purchased');
    expect(fakeStore.account).toHaveLength(1);
  });

  test('a slow check that began before a purchase does not undo it', async () => {
    let answerLate;
    jest.spyOn(fakeStore, 'purchases').mockReturnValueOnce(new Promise((resolve) => (answerLate = resolve)));
    await launchHolding('lifetime');
    answerLate([]);
    expect(await source()).toBe('lifetime');
  });

  test('a device without a store has no offers and sells nothing', async () => {
    fakeStore.listed = [];
    expect(await fetchOffers()).toEqual([]);
    expect(await buyPro('lifetime')).toBe('refused');
  });

  test('a full disk does not cost the purchase', async () => {
    await launch({});
    disk.before = ({ kind }) => {
      if (kind === 'write') throw new Error('No space left on device');
    };
    expect(await buyPro('lifetime')).toBe('purchased');
    expect(await source()).toBe('lifetime');
    await restart();
    expect(await source()).toBe('lifetime');
  });
});

describe('a store that does not answer', () => {
  test('buy, restart offline and restore twice: still Pro', async () => {
    await launchHolding('lifetime');
    fakeStore.line = 'down';
    await restart();
    expect([await restorePurchases(), await restorePurchases()]).toEqual(['unreachable', 'unreachable']);
    expect(await source()).toBe('lifetime');
  });

  test('never holds up the first screen, and every request times out', async () => {
    await launchHolding('lifetime');
    await quit();
    fakeStore.line = 'silent';
    jest.useFakeTimers({ advanceTimers: 1 });
    await launch();
    expect(useAppStore.getState().phase).toBe('ready');

    const ends = Promise.all([fetchOffers(), buyPro('subscription'), restorePurchases()]);
    await jest.advanceTimersByTimeAsync(120_000);
    expect(await ends).toEqual([null, 'unreachable', 'unreachable']);
    expect(await source()).toBe('lifetime');
  });

  test.each([
    ['the connection returns', () => network.reconnect()],
    ['the app comes to the front', () => appPresence.become('active')],
  ])('a restore is completed when %s, without a sign-in prompt', async (_when, happen) => {
    Object.assign(fakeStore, { line: 'down', account: [purchaseOf('lifetime')] });
    await launch({});
    expect(await restorePurchases()).toBe('unreachable');
    expect(await source()).toBe('none');

    fakeStore.line = 'up';
    happen();
    expect(await source()).toBe('lifetime');
    expect(fakeStore.signIns).toBe(0);
  });
});

describe('the end of Pro', () => {
  test('comes from the store, never from the clock', async () => {
    fakeStore.account = [purchaseOf('subscription', { expiresAtMs: Date.UTC(2027, 1, 6) })];
    await launch({});
    await answered();
    expect(useEntitlementStore.getState().entitlement.expiresAt).toBe('2027-02-06T00:00:00.000Z');

    clock.set('2028-06-01', '12:00', 'UTC');
    fakeStore.line = 'down';
    await restart();
    expect(await source()).toBe('subscription');

    Object.assign(fakeStore, { line: 'up', account: [] });
    network.reconnect();
    expect(await source()).toBe('none');
    fakeStore.line = 'down';
    await restart();
    expect(await source()).toBe('none');
  });

  test('a refund of lifetime falls back to a running subscription', async () => {
    await launchHolding('subscription');
    await buyPro('lifetime');
    fakeStore.announce([purchaseOf('lifetime', { state: 'ended' }), purchaseOf('subscription')]);
    expect(await source()).toBe('subscription');
  });

  test('a subscription is still known after lifetime is bought, and its end is remembered', async () => {
    const subscription = () => useEntitlementStore.getState().entitlement.subscription;
    await launchHolding('subscription');
    await buyPro('lifetime');
    expect(subscription()).toBe('renewing');

    fakeStore.account = [];
    expect(await restorePurchases()).toBe('nothing-to-restore');
    await restart();
    await answered();
    expect(subscription()).toBe('ended');
  });

  test("data restored on another person's phone does not bring Pro along", async () => {
    await launchHolding('lifetime');
    deviceSecrets.clear();
    fakeStore.account = [purchaseOf('another.product')];
    await restart();
    await answered();
    expect(useEntitlementStore.getState().entitlement).toEqual({
      ...NO_ENTITLEMENT,
      checkedAt: clock.now().instant,
    });
  });
});
