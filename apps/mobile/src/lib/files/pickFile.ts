import type { ImportFile } from '@journal/formats/import';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Lends the chosen file to `read`, and then removes the picker's copy. Null where the user cancelled. */
export async function withPickedFile<T>(read: (file: ImportFile) => Promise<T>): Promise<T | null> {
  // Any type: apps disagree on that of a CSV, and iOS drops one that it does not know.
  const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    return await read({ name: asset.name, size: copy.size, bytes: () => copy.bytes() });
  } finally {
    if (copy.exists) copy.delete();
  }
}
