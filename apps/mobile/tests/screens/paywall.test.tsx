import { act, fireEvent, renderHook, screen } from 'expo-router/testing-library';

import { useSkin } from '@/hooks/useSkin';
import { buyPro, checkEntitlement } from '@/stores/billing/purchaseActions';
import { useSettingsStore } from '@/stores/settingsStore';
import { CLASSIC_SKIN, SKINS } from '@/theme/skins';

import { launch } from '../support/app';
import { fakeStore } from '../support/fakeBilling';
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

  expect(await screen.findByText('Purchase cancelled. Nothing has changed.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'You have Pro, Subscription' })).toBeOnTheScreen();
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
