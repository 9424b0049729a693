const RECORD_PREFIX = 'decision/';
const DRAFT_PREFIX = 'draft/';

/** Spare copies of slots share this folder. Every other folder is named after its decision. */
export const SLOT_FOLDER = '_slots';

export const recordKey = (id: string): string => RECORD_PREFIX + id;
export const draftKey = (name: string): string => DRAFT_PREFIX + name;
export const slotKey = (name: string): string => `slot/${name}`;

export const isRecordKey = (key: string): boolean => key.startsWith(RECORD_PREFIX);
export const isDraftKey = (key: string): boolean => key.startsWith(DRAFT_PREFIX);
export const idOfRecordKey = (key: string): string => key.slice(RECORD_PREFIX.length);
