export { default as AddCycleButton } from './AddCycleButton';
export { default as CycleLinks } from './CycleLinks';
export { default as CyclePicker } from './CyclePicker';
export { default as CycleSummary } from './CycleSummary';
export { briefDay, STATUS_TONES } from './cycleWords';
export { default as LockedSteps } from './LockedSteps';
export { default as Timeline } from './Timeline';
