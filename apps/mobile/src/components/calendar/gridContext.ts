import type { Day } from '@journal/core';
import type { DayMarks } from '@journal/core/calendar';
import { createContext } from 'react';

export interface DayRange {
  first: Day;
  last: Day;
}

export interface GridState {
  today: Day;
  selected: Day | null;
  /** Days outside it cannot be chosen. */
  range?: DayRange;
  marks: ReadonlyMap<Day, DayMarks>;
  onSelect: (day: Day) => void;
}

/** The library passes a day only its own props, among them a "today" from its own clock. Ours go round it. */
export const GridContext = createContext<GridState | null>(null);
