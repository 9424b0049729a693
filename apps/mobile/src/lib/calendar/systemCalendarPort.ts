import type { Day, Moment, ReviewDayEvent } from '@journal/core';

/** The app's own calendar, as it was when it was opened. */
export interface OwnCalendar {
  id: string;
  /** Only our events. Null while the user hides the calendar on Android, which then lists none. */
  events: ReviewDayEvent[] | null;
  add(day: Day, title: string): Promise<void>;
  remove(eventId: string): Promise<void>;
}

export interface SystemCalendar {
  /** False in a browser. */
  readonly available: boolean;
  hasAccess(): Promise<boolean>;
  requestAccess(): Promise<boolean>;
  /** Finds our calendar, with or without the id that it last had, or else makes it. */
  open(now: Moment, knownId: string | null): Promise<OwnCalendar>;
  /** Removes our events, and our calendar too unless the user has put something else in it. */
  clear(now: Moment, knownId: string | null): Promise<void>;
}
