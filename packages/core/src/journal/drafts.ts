import { fieldsOf } from './fields';
import type {
  Decision,
  DecisionFields,
  LetterContent,
  Photo,
  Review,
  ReviewFields,
  Revision,
  VoiceNote,
} from './records';
import type { Day } from '../days';

/** Its decision id is chosen before the first save, so a repeated save cannot make a second decision. */
export interface NewDecisionDraft {
  kind: 'new';
  decisionId: string;
  fields: DecisionFields;
  /** As typed, so that a mistyped custom length comes back as it was. */
  cycleDays: string;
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
}

export interface ReviewDraft {
  kind: 'review';
  decisionId: string;
  cycleId: string;
  fields: ReviewFields;
  /** The review that it corrects, as it then was. Null for a first review. */
  basis: Review | null;
  /** Once the old expectation has been seen, remembered confidence is no longer asked. */
  revealed: boolean;
}

export type Draft = NewDecisionDraft | EditDraft | LetterDraft | ReviewDraft;
export type DraftKind = Draft['kind'];

/** `subjectId` is the decision for an edit, and the cycle for a letter or review. There is one new decision. */
export function draftName(kind: DraftKind, subjectId = ''): string {
  return `${kind}:${subjectId}`;
}

export function nameOfDraft(draft: Draft): string {
  if (draft.kind === 'new') return draftName('new');
  return draftName(draft.kind, draft.kind === 'edit' ? draft.decisionId : draft.cycleId);
}

/** True where the draft became a decision or a sealed letter, and only its erasing was cut short. */
export function isSpent(draft: Draft, decision: Decision | undefined): boolean {
  if (!decision) return false;
  if (draft.kind === 'letter') return decision.cycles.some((cycle) => cycle.letter?.id === draft.letterId);
  return draft.kind === 'new';
}
