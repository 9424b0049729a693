// By name, so that Metro runs them on first use.
export { Ritual, SealingScene, Zoomable } from './parts';
