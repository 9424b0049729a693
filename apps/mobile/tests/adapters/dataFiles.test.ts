import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';

import { withPickedFile } from '@/lib/files/pickFile';
import { streamedFile } from '@/lib/files/streamedFile';
import { copyPrivately } from '@/lib/sharing/clipboard';
import { offerPdf } from '@/lib/sharing/offerPdf';
import { shareFile } from '@/lib/sharing/shareFile';

const mockFiles = new Map();

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('@/lib/sharing/shareFile', () => ({ shareFile: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
      this.exists = mockFiles.has(this.uri);
      this.size = mockFiles.get(this.uri)?.length;
    }
    bytes = async () => mockFiles.get(this.uri);
    create = () => mockFiles.set(this.uri, []);
    delete = () => mockFiles.delete(this.uri);
    write = async (bytes, { append }) =>
      void mockFiles.set(this.uri, [...(append ? mockFiles.get(this.uri) : []), ...bytes]);
  },
}));

beforeEach(() => mockFiles.clear());

test("the picker's copy is read and then removed, and cancelling reads nothing", async () => {
  mockFiles.set('file:///cache/picked', [1, 2]);
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ name: 'a.csv', uri: 'file:///cache/picked' }],
  });
  const read = async ({ name, size, bytes }) => [name, size, await bytes()];
  expect(await withPickedFile(read)).toEqual(['a.csv', 2, [1, 2]]);
  expect(mockFiles.size).toBe(0);

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await withPickedFile(read)).toBeNull();
});

test('a streamed file holds its pieces in order, and a failed one leaves nothing', async () => {
  const uri = await streamedFile('application/zip', (write) => write([1]).then(() => write([2])));
  expect(mockFiles.get(uri)).toEqual([1, 2]);
  await expect(streamedFile('application/zip', () => Promise.reject(new Error('No space')))).rejects.toThrow(
    'No space',
  );
  expect(mockFiles.size).toBe(0);
});

test('a printed PDF is shared under its own name', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf' });
  await offerPdf('<p>Move</p>', 'journal.pdf');
  expect(shareFile).toHaveBeenCalledWith({
    uri: 'file:///cache/Print/1.pdf',
    name: 'journal.pdf',
    mimeType: 'application/pdf',
  });
});

test('a copy stays on this device, and a refused one is an error', async () => {
  setStringAsync.mockResolvedValue(false);
  await expect(copyPrivately('Move')).rejects.toThrow();
  expect(setStringAsync).toHaveBeenCalledWith('Move', {
    ios: { localOnly: true },
    android: { isSensitive: true },
  });
});
