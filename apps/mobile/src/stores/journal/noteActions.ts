import {
  draftSubject,
  eraseNote,
  linkNote,
  recordNote,
  type CourseChange,
  type Decision,
  type NoteDraft,
  type NoteVersion,
  type Result,
} from '@journal/core';

import { changeDecision } from './journalStore';
import { dropDraft } from '../drafts/draftStore';

export async function saveNote(draft: NoteDraft): Promise<Result<Decision>> {
  const saved = await changeDecision(draft.decisionId, (decision, context) =>
    recordNote(decision, draft.fields, draft.corrects, context),
  );
  if (saved.ok) await dropDraft('note', draftSubject(draft));
  return saved;
}

export async function deleteNote(decisionId: string, note: NoteVersion): Promise<Result<Decision>> {
  const saved = await changeDecision(decisionId, (decision, context) => eraseNote(decision, note, context));
  if (saved.ok) await dropDraft('note', note.id);
  return saved;
}

export function linkCourseChange(
  { decisionId, noteId }: CourseChange,
  nextId: string,
): Promise<Result<Decision>> {
  return changeDecision(decisionId, (decision, context) => linkNote(decision, noteId, nextId, context));
}
