export { default as EarlierTakes } from './EarlierTakes';
export { default as NoteLine } from './NoteLine';
export { default as PhotoSheet } from './PhotoSheet';
export { default as PhotoTray } from './PhotoTray';
export { default as SealSheet } from './SealSheet';
export { default as WritingArea } from './WritingArea';
