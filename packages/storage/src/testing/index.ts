export * from './memoryDisk';
