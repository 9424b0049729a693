import type { Moment, ReviewDayEvent } from '@journal/core';

/** The app's own calendar, as it was when it was opened. */
export interface OwnCalendar {
  id: string;
  /** Only the app's events, of any journal. Null while the user hides the calendar on Android, which then lists none. */
  events: ReviewDayEvent[] | null;
  add(event: Omit<ReviewDayEvent, 'id'>): Promise<void>;
  remove(eventId: string): Promise<void>;
}

export interface SystemCalendar {
  /** False in a browser. */
  readonly available: boolean;
  /** True where other phones write to the same calendar, through iCloud. Only then do events keep `decisionId`. */
  readonly shared: boolean;
  hasAccess(): Promise<boolean>;
  requestAccess(): Promise<boolean>;
  /** Finds our calendar, with or without the id that it last had, or else makes it. */
  open(now: Moment, knownId: string | null): Promise<OwnCalendar>;
  /** Removes the app's events that `isOwn` accepts, and the calendar too unless something else is in it. */
  clear(now: Moment, knownId: string | null, isOwn: (event: ReviewDayEvent) => boolean): Promise<void>;
}
