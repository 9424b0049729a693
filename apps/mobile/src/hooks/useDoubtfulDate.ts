import { isDoubtfulDay } from '@journal/core';

import { useLatestDayStore } from '@/stores/latestDayStore';

import { useToday } from './useToday';

/** True while the device's date is well before one that it has already shown, until the user confirms it. */
export function useDoubtfulDate(): boolean {
  const today = useToday();
  return useLatestDayStore(({ latestDay }) => isDoubtfulDay(today, latestDay));
}
