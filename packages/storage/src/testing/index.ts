export * from './memoryDisk';
export * from './storedRows';
