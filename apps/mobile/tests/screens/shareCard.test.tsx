import { buildDecision } from '@journal/core/testing';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { capturePicture } from '@/lib/sharing/capturePicture';
import { shareFile } from '@/lib/sharing/shareFile';

import { openApp } from '../support/openApp';

jest.mock('@/lib/sharing/capturePicture', () => ({ capturePicture: jest.fn() }));
jest.mock('@/lib/sharing/shareFile', () => ({ shareFile: jest.fn(), sweepSharedFiles() {} }));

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
