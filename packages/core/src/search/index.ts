export * from './fold';
export * from './passages';
export * from './searchDecisions';
export * from './searchIndex';
export * from './snippet';
