import type { Day, TimeOfDay } from '@journal/core';
import { create } from 'zustand';

import { clock } from '@/lib/services';

interface ClockState {
  today: Day;
  zone: string;
}

const MINUTE_MS = 60_000;

export const useClockStore = create<ClockState>(() => ({ today: '', zone: '' }));

/** Apart from the day, so that what follows the day is not rebuilt every minute. */
export const useTimeStore = create<{ time: TimeOfDay }>(() => ({ time: '' }));

export function refreshClock(): void {
  const { day: today, time, zone } = clock.now();
  useTimeStore.setState({ time });
  useClockStore.setState((state) => (state.today === today && state.zone === zone ? state : { today, zone }));
}

/** Looks on each whole minute, which catches midnight in any zone, travel and a clock that was reset. */
export function watchClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    refreshClock();
    timer = setTimeout(tick, MINUTE_MS - (Date.parse(clock.now().instant) % MINUTE_MS));
  };
  tick();
  return () => clearTimeout(timer);
}
