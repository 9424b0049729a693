import type { Copies } from '@journal/backup/coverage';
import { useMemo } from 'react';

import { useSettings } from '@/hooks/useSettings';
import { useBackupStore } from '@/stores/backup/backupStore';
import { useSyncStore } from '@/stores/sync/syncStore';

/** Which letters are in a backup file or in the cloud. */
export function useCopies(): Copies {
  const fileUntil = useBackupStore((state) => state.history?.fileUntil ?? null);
  const { cloudSync } = useSettings();
  // Sync that is on has everything, or soon will, unless its last pass left something unsent.
  const syncedUntil = useSyncStore(({ fault, backlog, syncedAt }) =>
    fault || backlog?.sending || backlog?.unreadable ? syncedAt : 'all',
  );
  const cloudUntil = cloudSync ? syncedUntil : null;
  return useMemo(() => ({ fileUntil, cloudUntil }), [fileUntil, cloudUntil]);
}
