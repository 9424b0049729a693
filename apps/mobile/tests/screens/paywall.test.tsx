import { buildDecision } from '@journal/core/testing';
import { act, fireEvent, renderHook, screen } from 'expo-router/testing-library';

import { useSkin } from '@/hooks/useSkin';
import { buyPro, checkEntitlement } from '@/stores/billing/purchaseActions';
import { useSettingsStore } from '@/stores/settingsStore';
import { CLASSIC_SKIN, SKINS } from '@/theme/skins';

import { launch } from '../support/app';
import { fakeStore, purchaseOf } from '../support/fakeBilling';
import { network } from '../support/fakeServices';
import { openApp } from '../support/openApp';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a subscriber who cancels an upgrade keeps Pro', async () => {
  await openApp('/settings', {});
  await press(/^Get Pro/);
  await press('Subscribe');
  await press('You have Pro, Subscription');

  fakeStore.sheet = 'cancelled';
  await press('Buy lifetime');

  expect(await screen.findByText('Cancelled. Nothing has changed.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'You have Pro, Subscription' })).toBeOnTheScreen();
});

test('the Paywall says what is true of the subscription in each state', async () => {
  const subscription = (day, changes) =>
    purchaseOf('subscription', { expiresAtMs: day && Date.parse(`${day}T12:00Z`), ...changes });
  const lifetime = purchaseOf('lifetime');
  const said = () =>
    screen
      .queryAllByText(/^Your subscription|^You own|does not cancel/)
      .map(({ children }) => children.join(''));
  const upgrade = expect.stringMatching(/^Buying lifetime does not cancel/);
  await openApp('/paywall', {});

  for (const [account, expected] of [
    [[], []],
    [[lifetime], []],
    [[subscription('2028-01-06', { renews: true })], ['Your subscription renews on 6 Jan 2028.', upgrade]],
    [
      [subscription('2027-01-02', { renews: true })],
      [expect.stringMatching(/renews until you cancel/), upgrade],
    ],
    [
      [subscription('2028-01-06', { renews: false })],
      ['Your subscription ends on 6 Jan 2028 and will not renew.'],
    ],
    [[subscription(undefined, { renews: false })], [expect.stringMatching(/will not renew. You keep Pro/)]],
    [[], [expect.stringMatching(/no longer active/)]],
    [
      ['2025-12-01', '2026-12-01'].map((day) => subscription(day, { state: 'ended' })),
      [expect.stringMatching(/ended on 1 Dec 2026/)],
    ],
    [[lifetime, subscription('2028-01-06', { renews: true })], [expect.stringMatching(/still renewing/)]],
    [[lifetime, subscription('2028-01-06', { renews: false })], []],
  ]) {
    fakeStore.account = account;
    await act(checkEntitlement);
    expect(said()).toEqual(expected);
    const manageable = expected.length > 0 && account.some(({ state }) => state === 'purchased');
    expect(screen.queryAllByText('Manage subscription')).toHaveLength(manageable ? 1 : 0);
  }
});

test('after a lapse, Settings counts the decisions without a limit that they exceed', async () => {
  await openApp('/settings', { decisions: Array.from({ length: 29 }, () => buildDecision()) });
  expect(await screen.findByText('Basic · 29 decisions, all kept. A new one needs Pro')).toBeOnTheScreen();
});

test('a store that does not answer leaves Pro in force', async () => {
  await openApp('/settings', { pro: true });
  fakeStore.line = 'down';
  await press('Restore purchases');

  expect(await screen.findByText(/^The store did not answer/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'You have Pro, Lifetime' })).toBeOnTheScreen();
});

test("the store's prices and the renewal terms appear once the connection returns", async () => {
  fakeStore.line = 'down';
  await openApp('/paywall', {});
  expect(await screen.findByText(/^The store did not answer/)).toBeOnTheScreen();

  fakeStore.line = 'up';
  await act(async () => network.reconnect());
  expect(await screen.findByText('€14,99 · yearly')).toBeOnTheScreen();
  expect(screen.getByText('€39,99 · one payment')).toBeOnTheScreen();
  expect(screen.getByText(/renews automatically/)).toBeOnTheScreen();
});

test('a phone without a store says so, and offers nothing', async () => {
  fakeStore.listed = [];
  await openApp('/paywall', {});
  expect(await screen.findByText(/^Pro cannot be bought on this device/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Buy lifetime' })).toBeNull();
});

test('a Pro skin has no effect on Basic, takes effect on Pro, and waits through a lapse', async () => {
  const { id } = SKINS.find(({ pro }) => pro);
  await launch({ settings: { skin: id } });
  const { result } = await renderHook(useSkin);
  expect(result.current).toBe(CLASSIC_SKIN);

  await act(() => buyPro('subscription'));
  expect(result.current.id).toBe(id);

  fakeStore.account = [];
  await act(checkEntitlement);
  expect(result.current).toBe(CLASSIC_SKIN);
  expect(useSettingsStore.getState().settings.skin).toBe(id);
});
