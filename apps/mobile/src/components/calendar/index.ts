export { default as DayHeading } from './DayHeading';
export { default as DayPicker } from './DayPicker';
export { default as MonthCard } from './MonthCard';
export { default as MonthPicker } from './MonthPicker';
export { default as ReviewDaySteps } from './ReviewDaySteps';
