export * from './memoryCloud';
export * from './testDevice';
