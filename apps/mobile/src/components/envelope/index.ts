export { envelopeIn, through, type Box } from './choreography';
export { default as Envelope } from './Envelope';
export { scatter } from './shapes';
export { usePaintIds } from './usePaintIds';
