export * from './builders';
export * from './generateJournal';
export * from './manualClock';
export * from './memoryReminders';
