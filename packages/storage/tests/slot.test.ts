import { DEFAULT_SETTINGS } from '@journal/core';

import { openSlot, SETTINGS_SLOT, slotKey } from '../src';
import { MemoryDisk } from '../src/testing';

const KEY = slotKey('settings');
let disk;
const slot = () => openSlot(disk, SETTINGS_SLOT);
const change = (changes) => slot().update((settings) => ({ ...settings, ...changes }));

beforeEach(() => {
  disk = new MemoryDisk();
});

test('a change builds on what is stored, with no read before it', async () => {
  await change({ skin: 'night' });
  expect(await change({ followUp: false })).toEqual({ ...DEFAULT_SETTINGS, skin: 'night', followUp: false });
});

test('a damaged value comes back from its spare, with its bytes kept', async () => {
  await change({ skin: 'night' });
  disk.values.set(KEY, '{"format":1,');
  expect((await slot().read()).skin).toBe('night');
  await change({ followUp: false });
  expect(disk.values.get(`${KEY}/damaged`)).toBe('{"format":1,');
});

test("a newer release's value is never overwritten", async () => {
  disk.values.set(KEY, '{"format":99}');
  await expect(change({ skin: 'night' })).rejects.toThrow(/newer/);
  expect(disk.values.get(KEY)).toBe('{"format":99}');
});
