import type { ImportFile } from '@journal/formats/import';
import { getDocumentAsync } from 'expo-document-picker';

export async function withPickedFile<T>(read: (file: ImportFile) => Promise<T>): Promise<T | null> {
  const { file, uri } = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0] ?? {};
  if (!file || !uri) return null;
  URL.revokeObjectURL(uri);
  return read({
    name: file.name,
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
  });
}
