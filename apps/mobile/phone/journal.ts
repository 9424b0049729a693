import { DEFAULT_SETTINGS, isTombstone, mediaOf, type Settings, type StoredDecision } from '@journal/core';
import { decode, RECORD_FORMAT, recordKey, RecordStore } from '@journal/storage';
import { MemoryDisk, slotRow } from '@journal/storage/testing';
import { mergeRecords } from '@journal/sync/merge';

import type { Phone } from './phone';
import { soundOf } from '../tests/support/native/audioRecorder';
import type { Device, NamedFile } from '../tests/support/native/device';
import { pictureOf } from '../tests/support/native/pictureBytes';

interface UsedPhone {
  decisions?: StoredDecision[];
  pro?: boolean;
  settings?: Partial<Settings>;
}

const folderOf = ({ files }: Device, decisionId: string): string => `${files.document}/journal/${decisionId}`;

const INK_ON_NOTHING = [0, 0, 0, 255, 0, 0, 0, 0];

/** A photo for the picker to return. A PNG is transparent. */
export const photo = (name = 'IMG_0001.jpg', width = 4032, height = 3024): NamedFile => ({
  name,
  bytes: name.endsWith('.png')
    ? pictureOf({ width, height, pixels: INK_ON_NOTHING }, 'png')
    : pictureOf({ width, height }),
});

/** Gives a phone what earlier use would have left: records, their spare copies, and each letter's media. */
export async function install(
  phone: Phone,
  { decisions = [], pro = false, settings = {} }: UsedPhone = {},
): Promise<void> {
  const { device } = phone;
  const write = (folder: string, name: string, bytes: Uint8Array): void => {
    device.files.makeFolder(folderOf(device, folder), true);
    device.files.write(`${folderOf(device, folder)}/${name}`, bytes);
  };

  const disk = new MemoryDisk();
  const records = new RecordStore(disk, mergeRecords);
  await records.load(() => undefined);
  await records.transact((transaction) => transaction.writeMany(decisions));
  await records.idle();
  for (const [key, text] of disk.values) device.storage.set(key, text);
  for (const [folder, files] of disk.folders) for (const [name, bytes] of files) write(folder, name, bytes);

  for (const { id, cycles } of decisions) {
    for (const { photos, voice } of cycles.flatMap(({ letter }) => letter?.content ?? [])) {
      const sized = (bytes: Uint8Array, length: number): Uint8Array =>
        new Uint8Array(Buffer.concat([bytes], length));
      for (const picture of photos) write(id, picture.file, sized(pictureOf(picture), picture.bytes));
      if (voice) write(id, voice.file, sized(soundOf(voice.seconds), voice.bytes));
    }
  }

  device.storage.set(...slotRow('settings', { ...DEFAULT_SETTINGS, onboarded: true, ...settings }));
  device.permissions.set('notifications', 'granted');
  if (pro) {
    device.storage.set(
      ...slotRow('entitlement', { pro, source: 'lifetime', expiresAt: null, checkedAt: null }),
    );
    phone.ownPro();
  }
}

/** The decisions that reached the storage module, by id. */
export function storedDecisions({ device }: Phone): StoredDecision[] {
  return [...device.storage]
    .filter(([key]) => key.startsWith(recordKey('')))
    .toSorted(([a], [b]) => a.localeCompare(b))
    .flatMap(([key, text]) => {
      const record = decode(RECORD_FORMAT, text);
      if (record.state !== 'ok') throw new Error(`${key} is ${record.state}`);
      return isTombstone(record.value) ? [] : [record.value];
    });
}

/** The bytes of every photo and voice note that a decision's letters name. A missing file throws. */
export function storedMedia({ device }: Phone, { id, cycles }: StoredDecision): Uint8Array[] {
  return cycles
    .flatMap(({ letter }) => (letter ? mediaOf(letter.content) : []))
    .map(({ file }) => device.files.read(`${folderOf(device, id)}/${file}`));
}

/** Pictures and recordings anywhere in the app's own folders, its cache included. */
export function mediaFilesOn({ device: { files } }: Phone): string[] {
  const folders = new Set([files.document, files.cache, files.temporary]);
  return [...folders]
    .flatMap((folder) => files.walk(folder))
    .filter((path) => /\.(jpg|png|m4a)\b/.test(path));
}
