import type { WriteBytes } from '@journal/formats/export';
import { File, Paths } from 'expo-file-system';

/** Writes a temporary file piece by piece and gives its address. A failure leaves nothing behind. */
export async function streamedFile(
  mimeType: string,
  fill: (write: WriteBytes) => Promise<void>,
): Promise<string> {
  // One name, so that a file left by a killed app is replaced by the next.
  const file = new File(Paths.cache, `export.${mimeType.split('/')[1]}`);
  file.create({ overwrite: true });
  try {
    await fill((bytes) => file.write(bytes, { append: true }));
    return file.uri;
  } catch (error) {
    file.delete();
    throw error;
  }
}
