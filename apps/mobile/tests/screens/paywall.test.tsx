import { fireEvent, screen } from 'expo-router/testing-library';

import { billing } from '../support/fakeServices';
import { openApp } from '../support/openApp';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

afterEach(() => jest.restoreAllMocks());

test('a subscriber who cancels an upgrade keeps Pro', async () => {
  await openApp('/settings', {});
  await press(/^Get Pro/);
  await press('Subscribe');
  await press('You have Pro, Subscription');

  jest.spyOn(billing, 'buy').mockResolvedValue({ status: 'cancelled' });
  await press('Buy lifetime');

  expect(await screen.findByText('Purchase cancelled. Nothing has changed.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'You have Pro, Subscription' })).toBeOnTheScreen();
});

test('a store that does not answer leaves Pro in force', async () => {
  await openApp('/settings', { pro: true });
  jest.spyOn(billing, 'restore').mockRejectedValue(new Error('offline'));
  await press('Restore purchases');

  expect(await screen.findByText(/^The store did not answer/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'You have Pro, Lifetime' })).toBeOnTheScreen();
});
