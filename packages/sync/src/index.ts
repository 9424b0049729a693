export * from './backlog';
export * from './engine';
export { callCloud } from './guardedFolder';
export * from './ports';
export * from './schedule';
