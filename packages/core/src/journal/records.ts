import type { FieldWith } from './fields';
import type { Day, Instant } from '../days';

/** 1 to 5, or 0 to 5 for regret. `null` is unrated and stays out of every figure. */
export type Rating = number | null;
export type Importance = 'normal' | 'high';
export type Answer = 'yes' | 'partly' | 'no';
export type Soundness = Answer;

/** What the form edits. `DECISION_FIELDS` describes each one. */
export interface DecisionFields {
  title: string;
  context: string;
  options: string[];
  /** An index into `options`. */
  chosenOption: number | null;
  rationale: string;
  expectedOutcome: string;
  confidence: Rating;
  importance: Importance;
  tagIds: string[];
  emotionIds: string[];
  templateId: string | null;
  /** Null where the user gave no day. */
  decidedOn: Day | null;
}

export type KeptFields = Pick<DecisionFields, FieldWith<'kept'>>;
/** What a cycle keeps besides its expectation. */
export type Reasoning = Omit<KeptFields, 'expectedOutcome' | 'confidence'>;

/**
 * The edits that led to a value, so that merging can tell a later edit from a concurrent one without a clock. A key
 * is an edit's id and the number of edits before it: `{ a: 1, 'b@1': 1 }`. Format 1 counted runs of edits under a
 * device's id, so a count can be above one.
 */
export type Revision = Record<string, number>;

/** An edit that lost to one made at the same time on another device. */
export interface RivalEdit {
  revision: Revision;
  updatedAt: Instant;
  fields: DecisionFields;
}

export interface MediaFile {
  /** A name inside the decision's folder. Never a path: the app's own folder moves on iOS. */
  file: string;
  bytes: number;
}

export type Backdrop = 'light' | 'dark';

export interface Photo extends MediaFile {
  width: number;
  height: number;
  /** What to draw it on. Only a picture with transparency has one. */
  backdrop?: Backdrop;
}

export interface VoiceNote extends MediaFile {
  seconds: number;
  /** Loudness from 0 to 100, evenly spread over the note. */
  waveform: number[];
}

export interface LetterContent {
  text: string;
  photos: Photo[];
  voice: VoiceNote | null;
}

interface Postmark {
  id: string;
  sealedAt: Instant;
  sealedOn: Day;
}

interface SealedLetter extends Postmark {
  state: 'sealed';
}

export interface OpenedLetter extends Postmark {
  state: 'opened';
  openedAt: Instant;
  openedOn: Day;
  content: LetterContent;
}

/** What screens, search, exports and cards get: a sealed letter has no content to leak. */
export type Letter = SealedLetter | OpenedLetter;
/** What storage and sync hold. */
export type StoredLetter = (SealedLetter & { content: LetterContent }) | OpenedLetter;

export interface ReviewFields {
  actualOutcome: string;
  satisfaction: Rating;
  regret: Rating;
  lesson: string;
  emotionId: string | null;
  rememberedConfidence: Rating;
  soundness: Soundness | null;
  asExpected: Answer | null;
  /** "Too early to tell". It counts as a review, but for no rating figure. */
  interim: boolean;
}

export interface Review extends ReviewFields {
  id: string;
  reviewedAt: Instant;
  reviewedOn: Day;
  revision: Revision;
}

/** Copied from the decision when a cycle begins, so that a later edit cannot rewrite the past. */
export interface Expectation {
  outcome: string;
  confidence: Rating;
  /** Written for this cycle on a later day, and not copied. */
  fresh?: true;
}

export interface Cycle<L extends Letter = Letter> {
  id: string;
  lengthDays: number;
  startDate: Day;
  dueDate: Day;
  expectation: Expectation;
  /** Null for a cycle from format 1. Read it through `keptFields`. */
  reasoning: Reasoning | null;
  /** Counts changes to the length, the expectation and the reasoning. */
  revision: Revision;
  letter: L | null;
  review: Review | null;
}

/** Concurrent corrections leave several notes with one id, which their revisions tell apart. */
export interface Note {
  id: string;
  kind: 'note' | 'changedCourse';
  /** Empty once deleted. */
  text: string;
  confidence: Rating;
  /** The decision that a change of course led to. */
  nextDecisionId: string | null;
  writtenAt: Instant;
  writtenOn: Day;
  revision: Revision;
  /** A deleted note stays as a marker, so that sync does not bring it back. */
  deleted: boolean;
}

/** The version of a format 1 decision that was upgraded. Its cycles had kept no reasoning, and share this. */
export interface UpgradeSnapshot {
  updatedAt: Instant;
  revision: Revision;
  reasoning: Reasoning;
}

export interface Decision<L extends Letter = Letter> extends DecisionFields {
  id: string;
  createdAt: Instant;
  createdOn: Day;
  updatedAt: Instant;
  revision: Revision;
  rivalEdits: RivalEdit[];
  /** Empty only where two devices each removed a different cycle. */
  cycles: Cycle<L>[];
  /** So that sync does not bring them back. A letter or review in one of them is still kept. */
  removedCycleIds: string[];
  notes: Note[];
  atUpgrade: UpgradeSnapshot | null;
}

export type StoredCycle = Cycle<StoredLetter>;
export type StoredDecision = Decision<StoredLetter>;

/** All that remains of a deleted decision. */
export interface Tombstone {
  id: string;
  deletedAt: Instant;
}

export type JournalRecord = StoredDecision | Tombstone;

export interface CycleEntry {
  decision: Decision;
  cycle: Cycle;
}

export function isTombstone(record: JournalRecord): record is Tombstone {
  return 'deletedAt' in record;
}

export function editCount(revision: Revision): number {
  return Object.values(revision).reduce((sum, count) => sum + count, 0);
}

/** The key under which a long revision sums its oldest edits. */
export const EARLIER_EDITS = 'earlier';
const EDITS_KEPT = 50;

export const editsBefore = (key: string): number => Number(key.split('@')[1] ?? 0);

/** `editId` must be new: a device's own id comes back with a restored backup, and would then name two edits. */
export function nextRevision(revision: Revision, editId: string, count = 1): Revision {
  const before = editCount(revision);
  const edits = Object.entries({ ...revision, [before === 0 ? editId : `${editId}@${before}`]: count });
  if (edits.length <= EDITS_KEPT) return Object.fromEntries(edits);
  const latest = Object.fromEntries(
    edits.sort(([a], [b]) => editsBefore(a) - editsBefore(b)).slice(-EDITS_KEPT),
  );
  delete latest[EARLIER_EDITS];
  return { [EARLIER_EDITS]: before + count - editCount(latest), ...latest };
}
