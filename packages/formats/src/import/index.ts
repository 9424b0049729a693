export * from './admission';
export * from './reading';
export * from './readImport';
