export { default as DayHeading } from './DayHeading';
export { default as MonthCard } from './MonthCard';
