export { default as PhotoSheet } from './PhotoSheet';
export { default as PhotoTray, type PhotoProgress } from './PhotoTray';
export { default as SealSheet } from './SealSheet';
export { default as WritingArea } from './WritingArea';
