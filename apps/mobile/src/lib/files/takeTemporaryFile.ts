import { File } from 'expo-file-system';

/** Reads a temporary file and removes it. */
export async function takeTemporaryFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    if (file.exists) file.delete();
  }
}
