export { default as BreakingEnvelope } from './BreakingEnvelope';
export { default as SealingScene } from './SealingScene';
