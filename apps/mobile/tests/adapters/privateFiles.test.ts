import { MemoryDisk } from '@journal/storage/testing';

import { privateFiles } from '@/lib/files/privateFiles';

import { device } from '../support/jestDevice';

// Every other test trusts the disk in memory, so it must keep the same promises as a phone's.

function onPhone() {
  return {
    files: privateFiles,
    fillUp: () => (device.files.freeBytes = 2),
    temporary: async (bytes) => device.files.writeTemporary('Audio', '.m4a', bytes),
  };
}

function inMemory() {
  const disk = new MemoryDisk();
  return {
    files: disk.files,
    fillUp: () => disk.failWritesAfter(0),
    async temporary(bytes) {
      disk.temporary.set('take.m4a', bytes);
      return 'take.m4a';
    },
  };
}

describe.each([
  ["a phone's files", onPhone],
  ['the disk in memory', inMemory],
])('%s', (_, open) => {
  test('what is missing reads as nothing, and can be removed', async () => {
    const { files } = open();
    await files.remove('d1', 'a.json');
    expect([await files.folders(), await files.names('d1')]).toEqual([[], []]);
    for (const read of ['size', 'readText', 'readBytes', 'uri'])
      expect(await files[read]('d1', 'a.json')).toBeNull();
  });

  test('a write makes its folder, a second replaces it, and a removal takes only that file', async () => {
    const { files } = open();
    await files.writeText('d1', 'a.json', 'a longer first text');
    await files.writeText('d1', 'a.json', '封存');
    await files.writeText('d1', 'b.json', 'other');
    await files.remove('d1', 'b.json');
    expect([await files.folders(), await files.names('d1')]).toEqual([['d1'], ['a.json']]);
    expect([await files.readText('d1', 'a.json'), await files.size('d1', 'a.json')]).toEqual(['封存', 6]);
  });

  test('a temporary file is taken over once, and a second try does not harm it', async () => {
    const { files, temporary } = open();
    const uri = await temporary(Uint8Array.of(1, 2, 3));
    await files.adopt('d1', 'voice.m4a', uri);
    await expect(files.adopt('d1', 'voice.m4a', uri)).rejects.toThrow();
    expect(await files.names('d1')).toEqual(['voice.m4a']);
    expect([...(await files.readBytes('d1', 'voice.m4a'))]).toEqual([1, 2, 3]);
    expect(await files.uri('d1', 'voice.m4a')).toMatch(/d1\/voice\.m4a$/);
  });

  test('a write to a full disk keeps the old file and leaves nothing else', async () => {
    const { files, fillUp } = open();
    await files.writeText('d1', 'a.json', 'old');
    fillUp();
    await expect(files.writeText('d1', 'a.json', 'new words')).rejects.toThrow('No space');
    expect([await files.names('d1'), await files.readText('d1', 'a.json')]).toEqual([['a.json'], 'old']);
  });
});
