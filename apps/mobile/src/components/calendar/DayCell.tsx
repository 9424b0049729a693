import type { Day } from '@journal/core';
import { useContext, type ReactNode } from 'react';

import DayButton from './DayButton';
import { GridContext } from './gridContext';

/** What the library draws for each day. */
export default function DayCell({ date }: { date?: { dateString: Day } }): ReactNode {
  const grid = useContext(GridContext);
  if (!grid || !date) return null;

  const day = date.dateString;
  return (
    <DayButton
      day={day}
      marks={grid.marks.get(day)}
      selected={day === grid.selected}
      isToday={day === grid.today}
      disabled={grid.range !== undefined && (day < grid.range.first || day > grid.range.last)}
      markable={!grid.range}
      onSelect={grid.onSelect}
    />
  );
}
