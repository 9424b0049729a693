import { buildDecision } from '@journal/core/testing';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { capturePicture } from '@/lib/sharing/capturePicture';
import { shareFile } from '@/lib/sharing/shareFile';

import { openApp } from '../support/openApp';

jest.mock('@/lib/sharing/capturePicture', () => ({ capturePicture: jest.fn() }));
jest.mock('@/lib/sharing/shareFile', () => ({ shareFile: jest.fn(), sweepSharedFiles() {} }));

const mockBlocks = new Set();
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: async (key) => mockBlocks.add(key),
  allowScreenCaptureAsync: async (key) => mockBlocks.delete(key),
  enableAppSwitcherProtectionAsync: async () => {},
  disableAppSwitcherProtectionAsync: async () => {},
}));

test('a missing photo is left off, and a failed picture can be tried again', async () => {
  const photos = [{ file: 'gone.jpg', bytes: 9, width: 4, height: 3 }];
  const decision = buildDecision({ on: '2026-12-01', letter: { photos }, review: {} });
  capturePicture.mockRejectedValueOnce(new Error('No space')).mockResolvedValue('file:///tmp/shot.png');
  await openApp(`/cycle/${decision.cycles[0].id}/share`, { decisions: [decision] });
  const share = async () =>
    fireEvent.press(await screen.findByRole('button', { name: /Share$/, busy: false }));

  await fireEvent.press(screen.getByRole('switch', { name: 'Show photos' }));
  await share();
  expect(await screen.findByText(/Could not make the picture/)).toBeOnTheScreen();

  await share();
  await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1));
  expect(screen.queryByText(/Could not make the picture/)).toBeNull();
});

test("screenshots are blocked while the card shows a letter, except for iOS's own picture of it", async () => {
  const decision = buildDecision({ on: '2026-12-01', letter: { text: 'Be brave.' }, review: {} });
  let blocksAtCapture;
  capturePicture.mockImplementation(
    async () => ((blocksAtCapture = mockBlocks.size), 'file:///tmp/shot.png'),
  );
  shareFile.mockClear();
  await openApp(`/cycle/${decision.cycles[0].id}/share`, { decisions: [decision] });
  expect(screen.getByRole('switch', { name: 'Show photos' })).toBeDisabled();
  expect(mockBlocks.size).toBe(0);

  await fireEvent.press(screen.getByRole('switch', { name: 'Show body' }));
  expect(mockBlocks.size).toBe(1);
  await fireEvent.press(screen.getByRole('button', { name: /Share$/ }));
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(blocksAtCapture).toBe(Platform.OS === 'ios' ? 0 : 1);
  expect(mockBlocks.size).toBe(1);

  await fireEvent.press(screen.getByRole('checkbox', { name: 'From my letter' }));
  expect(screen.queryByText('Be brave.')).toBeNull();
  expect(mockBlocks.size).toBe(0);
});

test('an outcome that is too long is left off until it is picked, and then its cut is told', async () => {
  const actualOutcome = `${'It began well. '.repeat(60)}Then it failed.`;
  const decision = buildDecision({ on: '2026-12-01', rationale: 'Why not', review: { actualOutcome } });
  await openApp(`/cycle/${decision.cycles[0].id}/share`, { decisions: [decision] });
  await fireEvent.press(screen.getByRole('switch', { name: 'Show body' }));
  expect(screen.getByText('Why not')).toBeOnTheScreen();
  expect(screen.queryByText(/It began well/)).toBeNull();

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Actual outcome' }));
  expect(screen.getByText(/^Shortened to fit: Actual outcome\./)).toBeOnTheScreen();
  expect(screen.getByText('Actual outcome (shortened)')).toBeOnTheScreen();
});
