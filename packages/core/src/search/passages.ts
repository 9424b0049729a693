import type { Day } from '../days';
import { fieldsWith, type FieldWith } from '../journal/fields';
import type { Decision } from '../journal/records';

export interface Passage {
  kind: FieldWith<'searchable'> | 'note' | 'letter' | 'actualOutcome' | 'lesson' | 'tags' | 'emotions';
  text: string;
}

const SEARCHED_FIELDS = fieldsWith('searchable');

/** A due review asks the user to recall what they expected, so nothing may give it away before then. */
export function hidesExpectation({ cycles }: Decision, today: Day): boolean {
  for (const { review, dueDate } of cycles) if (review === null && dueDate <= today) return true;
  return false;
}

/** The user's words that may be searched, the title first. A sealed letter has none. */
export function passagesOf(decision: Decision, today: Day): Passage[] {
  const hidden = hidesExpectation(decision, today);
  const passages: Passage[] = [];
  for (const kind of SEARCHED_FIELDS) {
    if (hidden && kind === 'expectedOutcome') continue;
    for (const text of [decision[kind]].flat()) passages.push({ kind, text });
  }
  for (const { text } of decision.notes) passages.push({ kind: 'note', text });
  for (const { expectation, letter, review } of decision.cycles) {
    if (!hidden && expectation.outcome !== decision.expectedOutcome) {
      passages.push({ kind: 'expectedOutcome', text: expectation.outcome });
    }
    if (letter?.state === 'opened') passages.push({ kind: 'letter', text: letter.content.text });
    if (review) {
      passages.push({ kind: 'actualOutcome', text: review.actualOutcome });
      passages.push({ kind: 'lesson', text: review.lesson });
    }
  }
  return passages;
}
