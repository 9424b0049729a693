export * from './errors';
export * from './inspect';
export type { Job } from './job';
export * from './ports';
export * from './preview';
export * from './restore';
export * from './save';
