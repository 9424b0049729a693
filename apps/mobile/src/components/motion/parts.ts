// Everything that brings Reanimated or the gesture handler: a megabyte that Today does not need.
export { default as SealingScene } from '../envelope/SealingScene';
export { default as Zoomable } from '../letter/Zoomable';
export { default as Ritual } from '../ritual/Ritual';
