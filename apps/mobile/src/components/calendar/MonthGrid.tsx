import { firstDayOf, type Month } from '@journal/core/calendar';
import { memo, type ReactNode } from 'react';
// The package's index would also bring its agenda, timeline and recycling list.
import Calendar from 'react-native-calendars/src/calendar';

import DayCell from './DayCell';

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const EDGE_TO_EDGE = { paddingLeft: 0, paddingRight: 0 };

const NoHeader = (): ReactNode => null;

/** Keyed by month: when the library turns a page itself, it announces the month in English. */
function MonthGrid({ month, weekStart }: { month: Month; weekStart: number }): ReactNode {
  return (
    <Calendar
      key={month}
      current={firstDayOf(month)}
      firstDay={weekStart}
      hideExtraDays
      customHeader={NoHeader}
      dayComponent={DayCell}
      theme={THEME}
      style={EDGE_TO_EDGE}
    />
  );
}

export default memo(MonthGrid);
