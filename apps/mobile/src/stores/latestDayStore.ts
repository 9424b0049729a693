import { RELEASE_DAY, type Day } from '@journal/core';
import { LATEST_DAY_SLOT, openSlot } from '@journal/storage';
import { create } from 'zustand';

import { disk } from '@/lib/services';

import { attemptWrite } from './attempt';
import { useClockStore } from './clockStore';

const slot = openSlot(disk, LATEST_DAY_SLOT);

/** The latest day that this device has shown. A date well before it is probably wrong. */
export const useLatestDayStore = create<{ latestDay: Day }>(() => ({ latestDay: RELEASE_DAY }));

async function changeLatestDay(change: (latest: Day) => Day): Promise<void> {
  // Memory first: a full disk must not keep the user from confirming the date.
  useLatestDayStore.setState(({ latestDay }) => ({ latestDay: change(latestDay) }));
  await attemptWrite(async () => useLatestDayStore.setState({ latestDay: await slot.update(change) }));
}

export function watchLatestDay(): () => void {
  const record = ({ today }: { today: Day }): void =>
    void changeLatestDay((latest) => (today > latest ? today : latest));
  record(useClockStore.getState());
  return useClockStore.subscribe(record);
}

/** The user says that the date is right, so any later one that was seen was wrong. */
export function confirmToday(): Promise<void> {
  return changeLatestDay(() => useClockStore.getState().today);
}
