import type { ImportFile } from '@journal/formats/import';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

async function headOf(file: File, length: number): Promise<Uint8Array> {
  const handle = file.open();
  try {
    return await handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** Gives the chosen files to `read`, and then removes the picker's copies. Null where the user cancelled. */
export async function withPickedFiles<T>(read: (files: ImportFile[]) => Promise<T>): Promise<T | null> {
  // Any type: apps disagree on that of a CSV, and iOS drops one that it does not know.
  const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, copyToCacheDirectory: true });
  if (!assets) return null;
  const copies = assets.map(({ name, uri }) => ({ name, copy: new File(uri) }));
  try {
    return await read(
      copies.map(({ name, copy }) => ({
        name,
        size: copy.size,
        bytes: () => copy.bytes(),
        head: (length) => headOf(copy, length),
      })),
    );
  } finally {
    for (const { copy } of copies) if (copy.exists) copy.delete();
  }
}
