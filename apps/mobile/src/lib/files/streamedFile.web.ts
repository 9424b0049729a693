import type { WriteBytes } from '@journal/formats/export';

/** Each piece becomes a blob at once, which the browser may move out of memory. */
export async function streamedFile(
  mimeType: string,
  fill: (write: WriteBytes) => Promise<void>,
): Promise<string> {
  const pieces: Blob[] = [];
  await fill(async (bytes) => void pieces.push(new Blob([bytes as Uint8Array<ArrayBuffer>])));
  return URL.createObjectURL(new Blob(pieces, { type: mimeType }));
}
