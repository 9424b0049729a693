import type { PartFile } from './cloudFormat';
import type { Pass } from './pass';

// A damaged file may be the only copy of something, whatever its name. The exception is an upload that this
// device began and that stopped short: the files that it was to replace are still there.

/** More than one for each part. Only uploads that never appear in a listing pile up. */
const MOST_UPLOADS = 300;

export function noteUpload({ progress }: Pass, name: string, bytes: number): void {
  const others = progress.uploads.filter((upload) => upload.name !== name);
  progress.uploads = [...others, { name, bytes }].slice(-MOST_UPLOADS);
}

export function isUnfinishedUpload({ progress }: Pass, file: PartFile): boolean {
  return progress.uploads.some(({ name, bytes }) => name === file.name && file.bytes < bytes);
}

export function forgetUpload({ progress }: Pass, name: string): void {
  progress.uploads = progress.uploads.filter((upload) => upload.name !== name);
}

export function forgetFinishedUploads({ progress }: Pass, listed: PartFile[]): void {
  const sizes = new Map(listed.map(({ name, bytes, state }) => [name, state === 'stored' ? bytes : 0]));
  progress.uploads = progress.uploads.filter(({ name, bytes }) => (sizes.get(name) ?? 0) < bytes);
}
