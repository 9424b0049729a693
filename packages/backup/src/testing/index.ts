export * from './memoryFiles';
export * from './webCipher';
