export { default as ExpectedWords } from './ExpectedWords';
export { default as JudgementGrid } from './JudgementGrid';
export { default as MirrorRow } from './MirrorRow';
export { default as Tallies } from './Tallies';
export { default as ThenAndNow } from './ThenAndNow';
