export * from './engine';
export { withinTime } from './guardedFolder';
export * from './ports';
export * from './schedule';
