export { envelopeIn, through, type Box, type Marks } from './choreography';
export { default as Envelope } from './Envelope';
// Metro loads a re-exported default with the barrel, but a name only on first use. These bring Reanimated.
export { BreakingEnvelope, Layer, SealingScene } from './moving';
export { scatter } from './shapes';
export { usePaintIds } from './usePaintIds';
