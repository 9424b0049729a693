import type { AgendaItem, Language, Moment, PlanLimits, Settings } from '@journal/core';

/** All that the world outside the app may be built from. It holds none of the user's words. */
export interface SurfaceInput {
  agenda: readonly AgendaItem[];
  /** False where some records could not be loaded. A surface then only adds, and removes nothing. */
  complete: boolean;
  /** True on launch and foreground, when the system may have forgotten what it was told. */
  fromScratch: boolean;
  now: Moment;
  settings: Settings;
  limits: PlanLimits;
  language: Language;
}

/** Makes notifications, calendar events or widgets match the journal. */
export type Surface = (input: SurfaceInput) => Promise<void>;
