export { default as CycleLinks } from './CycleLinks';
export { default as CyclePicker, type LengthChoice } from './CyclePicker';
export { default as CycleSummary } from './CycleSummary';
export { briefDay, STATUS_TONES, waitInWords } from './cycleWords';
export { default as LockedSteps } from './LockedSteps';
export { default as OutcomeRow } from './OutcomeRow';
export { default as WaitCard } from './WaitCard';
