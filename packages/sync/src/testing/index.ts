export * from './memoryCloud';
export * from './testDevice';
export { partOf } from '../cloudFormat';
