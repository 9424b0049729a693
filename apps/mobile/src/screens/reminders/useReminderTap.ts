import { router } from 'expo-router';
import { useEffect } from 'react';

import { refreshClock, useClockStore } from '@/stores/clockStore';
import { cycleById } from '@/stores/journal/journalStore';
import { clearReminderTap, useReminderStore } from '@/stores/surfaces/reminderStore';

import { hrefOfCycle } from '../shell/navigation';

/** Follows a tapped reminder once `allowed`: when the journal has loaded and is not locked. */
export function useReminderTap(allowed: boolean): void {
  const tapped = useReminderStore((state) => state.tapped);
  useEffect(() => {
    if (!tapped || !allowed) return;
    clearReminderTap();
    refreshClock();
    const entry = tapped.cycleId ? cycleById(tapped.cycleId) : undefined;
    if (entry) router.navigate(hrefOfCycle(entry, useClockStore.getState().today));
    else router.dismissTo('/');
  }, [tapped, allowed]);
}
