import type { PrivateFiles } from '@journal/storage';
import { once } from 'es-toolkit/function/once';
import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

// Making a File or Directory, and each of its properties, is a native call that holds up JavaScript.

const PARTIAL_SUFFIX = '.partial';

const rootUri = once(() => new Directory(Paths.document, 'journal').uri.replace(/\/$/, ''));
const fileAt = (folder: string, name: string): File => new File(rootUri(), folder, name);

/** `Directory.list` makes an object for each entry, which for ten years of folders is 30,000 native calls. */
async function namesIn(uri: string): Promise<string[]> {
  try {
    return await readDirectoryAsync(uri);
  } catch (error) {
    if (new Directory(uri).exists) throw error;
    return [];
  }
}

async function ifPresent<T>(
  folder: string,
  name: string,
  read: (file: File) => T | Promise<T>,
): Promise<T | null> {
  const file = fileAt(folder, name);
  return file.exists ? read(file) : null;
}

async function remove(folder: string, name: string): Promise<void> {
  await ifPresent(folder, name, (file) => file.delete());
}

/**
 * Writes are not atomic, so a file gets its name only once it is whole. What a kill leaves half written is still
 * listed, so that deleting a decision removes it too.
 */
async function place(folder: string, name: string, fill: (partial: File) => Promise<void>): Promise<void> {
  new Directory(rootUri(), folder).create({ intermediates: true, idempotent: true });
  const partialName = name + PARTIAL_SUFFIX;
  try {
    const partial = fileAt(folder, partialName);
    await fill(partial);
    await partial.move(fileAt(folder, name), { overwrite: true });
  } catch (error) {
    await remove(folder, partialName);
    throw error;
  }
}

export const privateFiles: PrivateFiles = {
  folders: async () => namesIn(rootUri()),
  names: async (folder) => namesIn(`${rootUri()}/${folder}`),
  size: (folder, name) => ifPresent(folder, name, (file) => file.size),
  readText: (folder, name) => ifPresent(folder, name, (file) => file.text()),
  readBytes: (folder, name) => ifPresent(folder, name, (file) => file.bytes()),
  uri: (folder, name) => ifPresent(folder, name, (file) => file.uri),
  writeText: (folder, name, text) => place(folder, name, (partial) => partial.write(text)),
  adopt: (folder, name, temporaryUri) =>
    place(folder, name, (partial) => new File(temporaryUri).move(partial, { overwrite: true })),
  remove,
};
