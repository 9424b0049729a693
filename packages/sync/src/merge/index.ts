// What storage and the backup share with sync. Importing it does not load the engine.

export { familyOf } from './cycles';
export { mergeLibraries } from './library';
export { mergeRecords } from './records';
export { absorbLibrary, absorbRecords, type AbsorbResult } from '../absorb';
export { isAcceptableRecord } from '../cloudFormat';
export { createPacer } from '../pacing';
export type { LocalJournal } from '../ports';
export { recordDigest } from '../summaries';
