import { act, renderRouter, waitFor } from 'expo-router/testing-library';

import { useAppStore } from '@/stores/appStore';

import { seed, settle } from './app';

/** Draws the real routes at `url`. */
export async function openApp(url, data) {
  if (data) seed(data);
  await renderRouter('./app', { initialUrl: url });
  // renderRouter turns fake timers on, under which the app's background work would never end.
  await act(async () => {
    jest.runOnlyPendingTimers();
    jest.useRealTimers();
  });
  await waitFor(() => expect(useAppStore.getState().phase).not.toBe('loading'));
  await act(settle);
}
