import { useClockStore } from '@/stores/clockStore';
import { selectSyncNotice, useSyncStore, type SyncNotice } from '@/stores/sync/syncStore';

/** Null while sync is off or working. */
export function useSyncNotice(): SyncNotice | null {
  const { today, zone } = useClockStore();
  return useSyncStore((state) => selectSyncNotice(state, { day: today, zone }));
}
