import { useEffect } from 'react';

import { t } from '@/i18n';
import { acknowledgeRevoked, useCalendarSyncStore } from '@/stores/surfaces/calendarSyncStore';
import { showToast } from '@/stores/toastStore';

/** Says once, on whichever screen is open, that calendar sync turned itself off. */
export function useCalendarRevokedToast(): void {
  const justRevoked = useCalendarSyncStore((state) => state.justRevoked);

  useEffect(() => {
    if (!justRevoked) return;
    showToast(t('systemCalendar.turnedOff'), 'problem');
    acknowledgeRevoked();
  }, [justRevoked]);
}
