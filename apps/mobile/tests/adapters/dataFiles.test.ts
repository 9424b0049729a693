import { withPickedFiles } from '@/lib/files/pickFile';
import { streamedFile } from '@/lib/files/streamedFile';
import { copyPrivately } from '@/lib/sharing/clipboard';
import { offerPdf } from '@/lib/sharing/offerPdf';

import { device, nativeModules, temporaryTexts } from '../support/jestDevice';

const bytesOf = (text) => Uint8Array.from(Buffer.from(text));

test("the picker's copies are read and then removed, and cancelling reads nothing", async () => {
  device.nextPick = [
    { name: 'a.csv', bytes: bytesOf('ab') },
    { name: 'b.md', bytes: bytesOf('cde') },
  ];
  const read = (files) =>
    Promise.all(files.map(async ({ name, size, bytes, head }) => [name, size, await bytes(), await head(1)]));
  expect(await withPickedFiles(read)).toEqual([
    ['a.csv', 2, bytesOf('ab'), bytesOf('a')],
    ['b.md', 3, bytesOf('cde'), bytesOf('c')],
  ]);
  expect(temporaryTexts()).toEqual([]);
  expect(await withPickedFiles(read)).toBeNull();
});

test('a streamed file holds its pieces in order, and a failed one leaves nothing', async () => {
  await streamedFile('application/zip', (write) => write(bytesOf('a')).then(() => write(bytesOf('b'))));
  expect(temporaryTexts()).toEqual(['ab']);
  device.files.freeBytes = 0;
  await expect(streamedFile('application/zip', (write) => write(bytesOf('too long')))).rejects.toThrow(
    'No space',
  );
  expect(temporaryTexts()).toEqual([]);
});

test('a printed PDF is shared under its own name', async () => {
  await offerPdf('<p>Move</p>', 'journal.pdf');
  expect(device.shared.map(({ name }) => name)).toEqual(['journal.pdf']);
});

test('a copy stays on this device, and a refused one is an error', async () => {
  const setString = jest.spyOn(nativeModules.ExpoClipboard, 'setStringAsync').mockResolvedValue(false);
  await expect(copyPrivately('Move')).rejects.toThrow();
  expect(setString.mock.calls[0][0]).toBe('Move');
  expect(JSON.stringify(setString.mock.calls[0][1])).toMatch(/"(localOnly|isSensitive)":true/);
});
