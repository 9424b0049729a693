import type { Day } from '@journal/core';
import { addMonths, monthOf, type Month } from '@journal/core/calendar';
import { useState, type ReactNode } from 'react';

import type { DayRange, GridState } from './gridContext';
import MonthPage from './MonthPage';

const NO_MARKS: GridState['marks'] = new Map();

interface DayPickerProps {
  today: Day;
  selected: Day | null;
  range: DayRange;
  onSelect: (day: Day) => void;
}

/** Picks one day of a range. Turning the page chooses nothing. */
export default function DayPicker(props: DayPickerProps): ReactNode {
  const { today, selected, range } = props;
  const [wanted, setWanted] = useState(monthOf(selected ?? today));
  const [, month] = [monthOf(range.first), wanted, monthOf(range.last)].sort() as [Month, Month, Month];
  return (
    <MonthPage
      {...props}
      month={month}
      marks={NO_MARKS}
      onTurn={(months) => setWanted(addMonths(month, months))}
    />
  );
}
