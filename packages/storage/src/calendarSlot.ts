import * as v from 'valibot';

import { guardOf } from './schemas';
import type { SlotSpec } from './slot';

/** This device's dealings with the system's calendar. Losing it never leads to a duplicate event. */
export interface CalendarLink {
  deviceId: string;
  /** `linked` until our events have been removed; `revoked` once access was lost while sync was on. */
  state: 'none' | 'linked' | 'revoked';
  /** Finds our calendar again after the user has renamed it. */
  calendarId: string | null;
}

export const CALENDAR_SLOT: SlotSpec<CalendarLink> = {
  name: 'calendar',
  isValid: guardOf<CalendarLink>(
    v.object({
      deviceId: v.string(),
      state: v.picklist(['none', 'linked', 'revoked']),
      calendarId: v.nullable(v.string()),
    }),
  ),
  initial: { deviceId: '', state: 'none', calendarId: null },
};
