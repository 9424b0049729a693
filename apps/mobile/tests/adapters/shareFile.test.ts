import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { capturePicture } from '@/lib/sharing/capturePicture';
import { shareFile, sweepSharedFiles } from '@/lib/sharing/shareFile';

const mockFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    inside = () => [...mockFiles.keys()].filter((uri) => uri.startsWith(this.uri));
    get exists() {
      return this.inside().length > 0;
    }
    create() {}
    delete = () => this.inside().forEach((uri) => mockFiles.delete(uri));
    write = async (content) => void mockFiles.set(this.uri, content);
    async move(target) {
      await target.write(mockFiles.get(this.uri));
      this.delete();
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

const csv = (text) => ({ text, name: 'journal.csv', mimeType: 'text/csv' });
let received;

beforeEach(() => {
  mockFiles.clear();
  received = [];
  let open = false;
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    if (open) throw new Error('Another share request is being processed now.');
    open = true;
    await new Promise((resolve) => setTimeout(resolve, 5));
    open = false;
    received.push([uri.split('/').pop(), mimeType, mockFiles.get(uri)]);
  });
});

test.each(['/tmp/shot.png', 'file:///tmp/shot.png'])(
  'a capture at %s is shared under its own name',
  async (answer) => {
    mockFiles.set('file:///tmp/shot.png', 'pixels');
    captureRef.mockResolvedValue(answer);
    await shareFile({
      uri: await capturePicture({ current: null }),
      name: 'card.png',
      mimeType: 'image/png',
    });

    expect(received).toEqual([['card.png', 'image/png', 'pixels']]);
    expect(mockFiles.has('file:///tmp/shot.png')).toBe(false);
  },
);

test('a second share waits for the first, and does not overwrite its file', async () => {
  await Promise.all([shareFile(csv('one')), shareFile(csv('two'))]);
  expect(received.map(([, , content]) => content)).toEqual(['one', 'two']);
  expect([...mockFiles.values()]).toEqual(['one', 'two']);
});

test('a failed share does not block the next', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));
  await expect(shareFile(csv('one'))).rejects.toThrow('Failed to share');
  await shareFile({ bytes: Uint8Array.of(7), name: 'all.zip', mimeType: 'application/zip' });
  expect(received).toEqual([['all.zip', 'application/zip', Uint8Array.of(7)]]);
});

test('the sweep removes what was shared and nothing else', async () => {
  mockFiles.set('file:///cache/recording.m4a', 'voice');
  await shareFile(csv('one'));
  await sweepSharedFiles();
  expect([...mockFiles.values()]).toEqual(['voice']);
});
