import { systemBackupFolder } from '@/lib/services';

import { loadHistory } from './backupStore';

/** The start waits for none of this. */
export function watchBackups(): () => void {
  void loadHistory();
  const stopper = new AbortController();
  if (systemBackupFolder) void import('./followMedia').then(({ followMedia }) => followMedia(stopper.signal));
  return () => stopper.abort();
}
