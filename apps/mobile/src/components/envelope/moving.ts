export { default as BreakingEnvelope } from './BreakingEnvelope';
export { default as Layer } from './Layer';
export { default as SealingScene } from './SealingScene';
