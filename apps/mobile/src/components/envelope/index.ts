export { default as BreakingEnvelope } from './BreakingEnvelope';
export { envelopeIn, through, type Box, type Marks } from './choreography';
export { default as Envelope } from './Envelope';
export { default as SealingScene } from './SealingScene';
export { scatter } from './shapes';
export { usePaintIds } from './usePaintIds';
