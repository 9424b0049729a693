export { default as Envelope } from './Envelope';
export { default as SealingScene } from './SealingScene';
