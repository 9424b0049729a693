export { default as CyclePicker } from './CyclePicker';
export { default as CycleSummary } from './CycleSummary';
export { briefDay } from './cycleWords';
