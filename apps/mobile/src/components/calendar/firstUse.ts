// Metro loads a default import with the file that imports it, but a name only on first use.
export { default as MonthGrid } from './MonthGrid';
