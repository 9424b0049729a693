import { accept, type Result } from '@journal/core';
import { create } from 'zustand';

import { systemCalendar } from '@/lib/services';

import { updateSettings } from '../settingsStore';

/** `not-removed` is a switch that is off while our events are still in the calendar. */
export type CalendarProblem = 'refused' | 'revoked' | 'failed' | 'not-removed';

interface CalendarSyncState {
  available: boolean;
  problem: CalendarProblem | null;
  /** What the calendar was last made to match. */
  matched: string;
  /** Sync turned itself off for lack of access, and the user has not been told yet. */
  justRevoked: boolean;
}

export const useCalendarSyncStore = create<CalendarSyncState>(() => ({
  available: systemCalendar.available,
  problem: null,
  matched: '',
  justRevoked: false,
}));

export function acknowledgeRevoked(): void {
  useCalendarSyncStore.setState({ justRevoked: false });
}

/** Only sets the switch. The calendar follows it, as it follows the journal. */
export async function setCalendarSync(calendarSync: boolean): Promise<Result<void>> {
  const refused = calendarSync && !(await systemCalendar.requestAccess().catch(() => false));
  useCalendarSyncStore.setState({ problem: refused ? 'refused' : null, matched: '' });
  return refused ? accept(undefined) : updateSettings({ calendarSync });
}
