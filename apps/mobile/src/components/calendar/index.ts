export { default as DayHeading } from './DayHeading';
export { default as DayPicker } from './DayPicker';
export { default as MonthCard } from './MonthCard';
