import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from './sharedFile';

/** For files on their way out or in. Every start empties it. */
export const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

let lastShare: Promise<unknown> = Promise.resolve();

async function offer(shared: SharedFile): Promise<void> {
  // A folder each, because the app that got the last file of this name may still be reading it.
  const folder = new Directory(sharedFolder(), randomUUID());
  folder.create({ intermediates: true });
  const file = new File(folder, shared.name);
  if ('uri' in shared) await new File(shared.uri).move(file);
  else await file.write('text' in shared ? shared.text : shared.bytes);
  await shareAsync(file.uri, { mimeType: shared.mimeType });
}

/**
 * Opens the system's share sheet and resolves when it closes. Cancelling resolves too, so never tell the user
 * that the file was saved. Android rejects a call while a sheet is open, so each waits for the one before.
 */
export function shareFile(shared: SharedFile): Promise<void> {
  const share = lastShare.then(() => offer(shared));
  lastShare = share.catch(() => undefined);
  return share;
}

/** For the start of the app: by then nobody is reading what was shared, and it may hold private words. */
export async function sweepSharedFiles(): Promise<void> {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
