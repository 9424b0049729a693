import { isEqual } from 'es-toolkit/predicate/isEqual';

import { compareText } from './cycles';
import { checkLength, checkRating } from './fieldChecks';
import { nextRevision, type Decision, type Note, type StoredDecision } from './records';
import type { Day } from '../days';
import type { RuleContext } from '../ports';
import { accept, refuse, type Refusal, type Result } from '../result';
import { isBlank } from '../text/text';

/** What the note sheet edits. */
export type NoteFields = Pick<Note, 'kind' | 'text' | 'confidence'>;
/** Concurrent corrections share an id, so it takes the revision too to name one note. */
export type NoteVersion = Pick<Note, 'id' | 'revision'>;

export const BLANK_NOTE: NoteFields = { kind: 'note', text: '', confidence: null };

export function noteFieldsOf({ kind, text, confidence }: NoteFields): NoteFields {
  return { kind, text: text.trim(), confidence };
}

export function sameNoteFields(a: NoteFields, b: NoteFields): boolean {
  return isEqual(noteFieldsOf(a), noteFieldsOf(b));
}

/** The notes that were not deleted, oldest first. */
export function notesOf({ notes }: Decision): Note[] {
  return notes
    .filter((note) => !note.deleted)
    .sort((a, b) => compareText(a.writtenOn + a.writtenAt, b.writtenOn + b.writtenAt));
}

export function checkNoteFields({ text, confidence }: NoteFields): Refusal | null {
  if (isBlank(text)) return { code: 'note-empty', field: 'text' };
  return checkLength('text', text) ?? checkRating('confidence', confidence);
}

function findNote({ notes }: Decision, { id, revision }: NoteVersion): Note | undefined {
  return notes.find((note) => note.id === id && !note.deleted && isEqual(note.revision, revision));
}

/** The note, if it is unchanged and today is still its own day. */
export function correctableNote(decision: Decision, version: NoteVersion, today: Day): Note | undefined {
  const note = findNote(decision, version);
  return note?.writtenOn === today ? note : undefined;
}

function withNote(
  decision: StoredDecision,
  note: Note | undefined,
  changes: Partial<Note>,
  { editId }: RuleContext,
): Result<StoredDecision> {
  if (!note) return refuse({ code: 'note-gone' });
  const changed = { ...note, ...changes, revision: nextRevision(note.revision, editId) };
  return accept({ ...decision, notes: decision.notes.map((each) => (each === note ? changed : each)) });
}

/** A correction that comes too late is added as a new note, so that neither text is lost. */
export function recordNote(
  decision: StoredDecision,
  typed: NoteFields,
  corrects: NoteVersion | null,
  context: RuleContext,
): Result<StoredDecision> {
  const fields = noteFieldsOf(typed);
  const refusal = checkNoteFields(fields);
  if (refusal) return refuse(refusal);
  const { instant, day } = context.now;

  const earlier = corrects && correctableNote(decision, corrects, day);
  if (earlier) {
    if (sameNoteFields(earlier, fields)) return accept(decision);
    const nextDecisionId = fields.kind === 'changedCourse' ? earlier.nextDecisionId : null;
    return withNote(decision, earlier, { ...fields, nextDecisionId }, context);
  }
  const note: Note = {
    id: context.newId(),
    ...fields,
    nextDecisionId: null,
    writtenAt: instant,
    writtenOn: day,
    revision: nextRevision({}, context.editId),
    deleted: false,
  };
  return accept({ ...decision, notes: [...decision.notes, note] });
}

export function eraseNote(
  decision: StoredDecision,
  version: NoteVersion,
  context: RuleContext,
): Result<StoredDecision> {
  const erased = { ...BLANK_NOTE, nextDecisionId: null, deleted: true };
  return withNote(decision, findNote(decision, version), erased, context);
}

/** Records the decision that a change of course led to. It can be done on any day. */
export function linkNote(
  decision: StoredDecision,
  noteId: string,
  nextDecisionId: string,
  context: RuleContext,
): Result<StoredDecision> {
  const note = notesOf(decision).find(({ id, kind }) => id === noteId && kind === 'changedCourse');
  if (note?.nextDecisionId === nextDecisionId) return accept(decision);
  return withNote(decision, note, { nextDecisionId }, context);
}

/** The decision whose change of course led to this one. */
export function formerDecision(decisions: readonly Decision[], id: string): Decision | undefined {
  const leadsHere = (note: Note): boolean => note.nextDecisionId === id;
  return decisions.find(({ notes }) => notes.length > 0 && notes.some(leadsHere));
}
