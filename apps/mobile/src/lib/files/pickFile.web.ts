import type { ImportFile } from '@journal/formats/import';
import { getDocumentAsync } from 'expo-document-picker';

const bytesOf = async (blob: Blob): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer());

function importFileOf(file: File): ImportFile {
  const { name, size } = file;
  return { name, size, bytes: () => bytesOf(file), head: (length) => bytesOf(file.slice(0, length)) };
}

export async function withPickedFiles<T>(read: (files: ImportFile[]) => Promise<T>): Promise<T | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, base64: false });
  if (!assets) return null;
  for (const { uri } of assets) URL.revokeObjectURL(uri);
  return read(assets.flatMap(({ file }) => (file ? [importFileOf(file)] : [])));
}
