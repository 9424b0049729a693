export { default as AboutBackup } from './AboutBackup';
export { default as DamageNotice } from './DamageNotice';
export { default as JobProgress } from './JobProgress';
export { default as LeftBehindNotice } from './LeftBehindNotice';
export { default as RestoreCounts } from './RestoreCounts';
export { default as SaveOutcome } from './SaveOutcome';
