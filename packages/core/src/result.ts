import type { Day } from './days';

export type RefusalCode =
  | 'title-required'
  | 'outcome-required'
  | 'too-long'
  | 'too-many-options'
  | 'bad-rating'
  | 'record-too-large'
  | 'decision-cap'
  | 'needs-pro'
  | 'bad-cycle-length'
  | 'cycle-fixed'
  | 'due-not-ahead'
  | 'only-cycle'
  | 'cycle-in-use'
  | 'decided-ahead'
  | 'note-empty'
  | 'note-gone'
  | 'letter-empty'
  | 'letter-too-long'
  | 'too-many-photos'
  | 'voice-too-long'
  | 'voice-too-short'
  | 'already-sealed'
  | 'too-late-to-seal'
  | 'media-missing'
  | 'no-letter'
  | 'not-due'
  | 'letter-first'
  | 'not-found'
  | 'unreadable'
  | 'stored-by-newer'
  | 'storage-failed';

/** Why an action did nothing. Screens put it into words. */
export interface Refusal<Code extends string = RefusalCode> {
  code: Code;
  /** The input that the message belongs beside. */
  field?: string;
  limit?: number;
  opensOn?: Day;
}

export type Result<T, Code extends string = RefusalCode> =
  { ok: true; value: T } | { ok: false; refusal: Refusal<Code> };

export function accept<T>(value: T): Result<T, never> {
  return { ok: true, value };
}

export function refuse<Code extends string = RefusalCode>(refusal: Refusal<Code>): Result<never, Code> {
  return { ok: false, refusal };
}
