import type { Prediction } from './cycles';
import { fieldsOf } from './fields';
import { sameNoteFields, type NoteFields, type NoteVersion } from './notes';
import type {
  Cycle,
  Decision,
  DecisionFields,
  Letter,
  LetterContent,
  Photo,
  Review,
  ReviewFields,
  Revision,
  VoiceNote,
} from './records';
import type { Day } from '../days';
import type { TemplateAdditions } from '../library/templates';

/** The "I changed course" note that a new decision follows from. */
export interface CourseChange {
  decisionId: string;
  noteId: string;
}

/** Its decision id is chosen before the first save, so a repeated save cannot make a second decision. */
export interface NewDecisionDraft {
  kind: 'new';
  decisionId: string;
  fields: DecisionFields;
  /** As typed or picked, so that a mistyped custom length comes back as it was. */
  cycleDays: string;
  follows?: CourseChange;
  fromTemplate?: TemplateAdditions;
}

/** The decision as the form first showed it. A save must not replace what sync has brought since. */
export interface EditBasis {
  revision: Revision;
  fields: DecisionFields;
}

export function editBasisOf(decision: Decision): EditBasis {
  return { revision: decision.revision, fields: fieldsOf(decision) };
}

export interface EditDraft {
  kind: 'edit';
  decisionId: string;
  fields: DecisionFields;
  /** Where the form gives none, it is taken when the draft is first stored. */
  basis?: EditBasis;
}

/** A take that is being recorded. One that is found after a start was cut short by a kill. */
export interface UnfinishedTake {
  /** The recorder's temporary files. A browser has none. */
  files: string[];
  limitSeconds: number;
  waveform: number[];
}

/** What became of an unfinished take. `notJoined` kept its parts as separate takes. */
export const TAKE_RECOVERIES = ['recovered', 'notJoined', 'partlyLost', 'lost'] as const;
export type TakeRecovery = (typeof TAKE_RECOVERIES)[number];

export interface LetterDraft {
  kind: 'letter';
  decisionId: string;
  cycleId: string;
  /** The id that the sealed letter will have. */
  letterId: string;
  content: LetterContent;
  /** The day of its last change. Unknown for a draft from format 1. */
  writtenOn?: Day;
  /** For Undo, until the seal. The latest is last. */
  removedPhotos?: { photo: Photo; index: number }[];
  /** Takes that were replaced, removed or discarded, kept until the seal. The latest is last. */
  earlierTakes?: VoiceNote[];
  unfinishedTake?: UnfinishedTake;
  /** Until Compose has told the user. */
  takeRecovery?: TakeRecovery;
  /** Picked photos are being added. Where it is found after a start, a kill kept the rest out. */
  addingPhotos?: boolean;
}

/** The cycle as a first review was begun on it. Sync may change its length, or give its id to another letter. */
export interface ReviewSubject extends Omit<Cycle, 'id' | 'letter' | 'review'> {
  letter: Pick<Letter, 'id' | 'sealedAt'> | null;
}

export interface ReviewDraft {
  kind: 'review';
  decisionId: string;
  cycleId: string;
  fields: ReviewFields;
  /** The review that it corrects, as it then was. Null for a first review. */
  basis: Review | null;
  /** Absent from a correction, and from a draft of format 1. */
  subject?: ReviewSubject;
  /** Once the old expectation has been seen, remembered confidence is no longer asked. */
  revealed: boolean;
  /** The cycle's letter, once it has been on this device's screen. */
  readLetterId?: string;
}

export interface NoteDraft {
  kind: 'note';
  decisionId: string;
  fields: NoteFields;
  /** Null for a new note. */
  corrects: NoteVersion | null;
}

/** What is expected of a cycle that is being added. */
export interface PredictionDraft {
  kind: 'prediction';
  decisionId: string;
  fields: Prediction;
}

export type Draft = NewDecisionDraft | EditDraft | LetterDraft | ReviewDraft | NoteDraft | PredictionDraft;
export type DraftKind = Draft['kind'];

/** The cycle, note or decision that a draft is for. There is only one new decision, so it has none. */
export function draftSubject(draft: Draft): string {
  if (draft.kind === 'new') return '';
  if (draft.kind === 'note' && draft.corrects) return draft.corrects.id;
  return 'cycleId' in draft ? draft.cycleId : draft.decisionId;
}

export function draftName(kind: DraftKind, subjectId = ''): string {
  return `${kind}:${subjectId}`;
}

export function nameOfDraft(draft: Draft): string {
  return draftName(draft.kind, draftSubject(draft));
}

/** True where the draft became a decision, a note or a sealed letter, and only its erasing was cut short. */
export function isSpent(draft: Draft, decision: Decision | undefined): boolean {
  if (!decision) return false;
  if (draft.kind === 'letter') return decision.cycles.some((cycle) => cycle.letter?.id === draft.letterId);
  if (draft.kind === 'note') {
    return decision.notes.some((note) => !note.deleted && sameNoteFields(note, draft.fields));
  }
  return draft.kind === 'new';
}
