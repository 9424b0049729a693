import { Platform } from 'react-native';

import { capturePicture } from '@/lib/sharing/capturePicture';
import { shareFile, sweepSharedFiles } from '@/lib/sharing/shareFile';

import { device, nativeModules, temporaryTexts } from '../support/jestDevice';
import { sizeOfPicture } from '../support/native/pictureBytes';

const csv = (text) => ({ text, name: 'journal.csv', mimeType: 'text/csv' });
const sharedTexts = () => device.shared.map(({ bytes }) => Buffer.from(bytes).toString());

afterEach(() => jest.restoreAllMocks());

test(`a capture, which ${Platform.OS} names in its own way, is moved and shared under our name`, async () => {
  const shareAsync = jest.spyOn(nativeModules.ExpoSharing, 'shareAsync');
  await shareFile({ uri: await capturePicture({ current: 1 }), name: 'card.png', mimeType: 'image/png' });

  expect(device.shared.map(({ name, bytes }) => [name, sizeOfPicture(bytes).width])).toEqual([
    ['card.png', 1080],
  ]);
  expect(shareAsync).toHaveBeenCalledWith(expect.any(String), { mimeType: 'image/png' });
  expect(temporaryTexts()).toHaveLength(1);
});

test('a second share waits for the first, and does not overwrite its file', async () => {
  await Promise.all([shareFile(csv('one')), shareFile(csv('two'))]);
  expect([sharedTexts(), temporaryTexts()]).toEqual([
    ['one', 'two'],
    ['one', 'two'],
  ]);
});

test('a failed share does not block the next', async () => {
  jest
    .spyOn(nativeModules.ExpoSharing, 'shareAsync')
    .mockRejectedValueOnce(new Error('Failed to share the file'));
  await expect(shareFile(csv('one'))).rejects.toThrow('Failed to share');
  await shareFile({ bytes: Uint8Array.of(7), name: 'all.zip', mimeType: 'application/zip' });
  expect(device.shared).toEqual([{ name: 'all.zip', bytes: Uint8Array.of(7) }]);
});

test('the sweep removes what was shared and nothing else', async () => {
  device.files.writeTemporary('Audio', '.m4a', Uint8Array.from(Buffer.from('voice')));
  await shareFile(csv('one'));
  await sweepSharedFiles();
  expect(temporaryTexts()).toEqual(['voice']);
});
