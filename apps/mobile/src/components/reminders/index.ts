export { default as NumberGrid } from './NumberGrid';
export { default as TimeSheet } from './TimeSheet';
