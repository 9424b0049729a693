export * from './dueDays';
export * from './months';
