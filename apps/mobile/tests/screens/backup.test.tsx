import { buildDecision } from '@journal/core/testing';
import { CloudError } from '@journal/sync';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { updateHistory } from '@/stores/backup/backupStore';
import { refreshBackupFolder } from '@/stores/backup/followMedia';
import { makeBackup } from '@/stores/backup/saveActions';
import { deleteDecision } from '@/stores/journal/decisionActions';
import { syncNow } from '@/stores/sync/syncStore';

import { decisions, launch, quit } from '../support/app';
import { setSystemBackupFolder } from '../support/fakeBackupFiles';
import { backupFiles, cloudOf, disk, resetPhone } from '../support/fakeServices';
import { openApp } from '../support/openApp';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const OFFER = /no backup file or cloud sync for 90 days/;
const sealedLongAgo = () => buildDecision({ on: '2026-10-01', cycleDays: 365, letter: { text: 'Hello' } });

test('only a backup in a folder is called saved, and it ends the count of media in no copy', async () => {
  setSystemBackupFolder(disk).databaseBytes = 24e6;
  await disk.files.writeText('lisbon', 'p.jpg', 'JPEG');
  const photos = [{ file: 'p.jpg', bytes: 4, width: 4, height: 3 }];
  await openApp('/settings/backup', { decisions: [buildDecision({ id: 'lisbon', letter: { photos } })] });
  await act(refreshBackupFolder);
  expect(await screen.findByText(/^1 letter has photos or voice that are in no copy/)).toBeOnTheScreen();

  await press('Save a backup');
  expect(await screen.findByText(/the app cannot tell/)).toBeOnTheScreen();
  expect(screen.queryByText(/saved|in no copy/i)).toBeNull();
  await press('I did not keep it');
  expect(await screen.findByText(/in no copy/)).toBeOnTheScreen();
  expect(screen.getByText('No backup made yet')).toBeOnTheScreen();
  await press('Save to a folder');
  expect(await screen.findByText(/^Saved as decision-journal-2027-01-06/)).toBeOnTheScreen();

  backupFiles.picked = backupFiles.inFolder[0].bytes;
  await press('Restore a backup');
  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  await press('Done');
  expect(backupFiles.openFiles).toBe(0);
});

test('a file that was cut short gives no half letter unasked, and says afterwards what was left out', async () => {
  await disk.files.writeText('lisbon', 'p.jpg', 'J'.repeat(5000));
  const photos = [{ file: 'p.jpg', bytes: 5000, width: 4, height: 3 }];
  await launch({
    decisions: [buildDecision({ id: 'lisbon', letter: { photos } }), buildDecision({ id: 'house' })],
  });
  await makeBackup('share');
  const cutShort = backupFiles.shared[0].bytes.slice(0, -1000);
  await quit();
  resetPhone();
  backupFiles.picked = cutShort;
  await openApp('/settings/backup', {});

  await press('Restore a backup');
  await press('Restore');
  expect(await screen.findByText('Backup partly restored')).toBeOnTheScreen();
  expect(screen.getByText(/1 decision was left out/)).toBeOnTheScreen();
  expect(decisions().map(({ id }) => id)).toEqual(['house']);
  await press('Done');

  await press('Restore a backup');
  await fireEvent.press(await screen.findByRole('switch', { name: /^Include incomplete letters/ }));
  await press('Restore');
  await screen.findByText('Backup partly restored');
  expect(screen.getByText('1 letter lacks a photo or voice note')).toBeOnTheScreen();
  expect(decisions()).toHaveLength(2);
});

test('onboarding and the Backup page do not pass a stopped restore off as done', async () => {
  await openApp('/onboarding', { decisions: [buildDecision()], settings: { onboarded: false } });
  await act(() => updateHistory({ restoring: true }));
  expect(screen.getByText(/^A restore did not finish/)).toBeOnTheScreen();
  expect(screen.queryByText(/back in your journal/)).toBeNull();
  await press('Restore a backup');
  await screen.findByText(/^It merges with what is here/);
  expect(screen.getByText(/^A restore did not finish/)).toBeOnTheScreen();
});

test('"nothing to back up" goes once a restore has filled the journal', async () => {
  await launch({ decisions: [buildDecision()] });
  await makeBackup('share');
  const [{ bytes }] = backupFiles.shared;
  await quit();
  resetPhone();
  backupFiles.picked = bytes;
  await openApp('/settings/backup', {});

  await press('Save a backup');
  await screen.findByText(/nothing to back up/);
  await press('Restore a backup');
  await press('Restore');
  await press('Done');
  expect(screen.queryByText(/nothing to back up/)).toBeNull();
});

test('a decision that was deleted since the backup is said to stay deleted', async () => {
  await openApp('/settings/backup', { decisions: [buildDecision({ id: 'lisbon' })] });
  await act(() => makeBackup('share').then(() => deleteDecision('lisbon')));
  backupFiles.picked = backupFiles.shared[0].bytes;
  await press('Restore a backup');
  expect(await screen.findByText(/^1 decision in this backup .* stays deleted/)).toBeOnTheScreen();
  expect(screen.queryByText(/already has everything/)).toBeNull();
});

test('Today offers a backup for a letter that has had no copy for 90 days, until it is dismissed', async () => {
  await openApp('/', { decisions: [sealedLongAgo()] });
  expect(await screen.findByText(OFFER)).toBeOnTheScreen();
  await press('Got it');
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  expect(screen.queryByText(OFFER)).toBeNull();
});

test('a letter whose photo never reaches the cloud is not counted as copied', async () => {
  setSystemBackupFolder(disk).databaseBytes = 24e6;
  await disk.files.writeText('lisbon', 'p.jpg', 'JPEG');
  const photos = [{ file: 'p.jpg', bytes: 4, width: 4, height: 3 }];
  cloudOf().before = ({ kind }) => kind === 'upload' && Promise.reject(new CloudError('unreachable'));
  await openApp('/settings/backup', {
    decisions: [buildDecision({ id: 'lisbon', on: '2027-01-05', letter: { photos } })],
    settings: { cloudSync: true },
  });
  await act(() => Promise.all([refreshBackupFolder(), syncNow()]));
  expect(await screen.findByText(/in no copy/)).toBeOnTheScreen();

  cloudOf().before = () => undefined;
  await act(syncNow);
  expect(screen.queryByText(/in no copy/)).toBeNull();
});

test('the offer stays away while a review is due', async () => {
  await openApp('/', {
    decisions: [sealedLongAgo(), buildDecision({ on: '2026-12-07', letter: { text: 'Now' } })],
  });
  expect(screen.queryByText(OFFER)).toBeNull();
});
