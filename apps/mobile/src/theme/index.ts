export * from './cn';
export * from './palette';
export * from './tones';
