export * from './importFilter';
export * from './parsedImport';
export * from './readImport';
