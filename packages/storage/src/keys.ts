const RECORD_PREFIX = 'decision/';
const DRAFT_PREFIX = 'draft/';

export const SLOT_FOLDER = '_slots';
export const DRAFT_FOLDER = '_drafts';
export const RESERVE_FOLDER = '_reserve';

/** Every other folder is named after its decision. */
export const isDecisionFolder = (name: string): boolean => !name.startsWith('_');

export const recordKey = (id: string): string => RECORD_PREFIX + id;
export const draftKey = (name: string): string => DRAFT_PREFIX + name;
export const slotKey = (name: string): string => `slot/${name}`;

export const isRecordKey = (key: string): boolean => key.startsWith(RECORD_PREFIX);
export const isDraftKey = (key: string): boolean => key.startsWith(DRAFT_PREFIX);
export const idOfRecordKey = (key: string): string => key.slice(RECORD_PREFIX.length);
