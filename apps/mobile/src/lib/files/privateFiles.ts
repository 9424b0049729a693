import type { PrivateFiles } from '@journal/storage';
import { Directory, File, Paths } from 'expo-file-system';

const ROOT = 'journal';
const PARTIAL_SUFFIX = '.partial';

const fileAt = (folder: string, name: string): File => new File(Paths.document, ROOT, folder, name);

function namesIn(directory: Directory): string[] {
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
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
  new Directory(Paths.document, ROOT, folder).create({ intermediates: true, idempotent: true });
  const partialName = name + PARTIAL_SUFFIX;
  try {
    await fill(fileAt(folder, partialName));
    await fileAt(folder, partialName).move(fileAt(folder, name), { overwrite: true });
  } catch (error) {
    await remove(folder, partialName);
    throw error;
  }
}

export const privateFiles: PrivateFiles = {
  folders: async () => namesIn(new Directory(Paths.document, ROOT)),
  names: async (folder) => namesIn(new Directory(Paths.document, ROOT, folder)),
  size: (folder, name) => ifPresent(folder, name, (file) => file.size),
  readText: (folder, name) => ifPresent(folder, name, (file) => file.text()),
  readBytes: (folder, name) => ifPresent(folder, name, (file) => file.bytes()),
  uri: (folder, name) => ifPresent(folder, name, (file) => file.uri),
  writeText: (folder, name, text) => place(folder, name, (partial) => partial.write(text)),
  adopt: (folder, name, temporaryUri) =>
    place(folder, name, (partial) => new File(temporaryUri).move(partial, { overwrite: true })),
  remove,
};
