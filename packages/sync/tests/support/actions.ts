import {
  addCycle,
  BLANK_LETTER,
  BLANK_REVIEW,
  editDecision,
  openLetter,
  recordReview,
  rescheduleCycle,
  sealLetter,
  withCycle,
} from '@journal/core';
import { contextOn } from '@journal/core/testing';

export const on = (editId, day = '2027-01-06') => ({ ...contextOn(day), editId });

const inCycle = (rule) => (decision, context, word, place) =>
  withCycle(decision, decision.cycles[place % decision.cycles.length].id, (cycle) =>
    rule(cycle, context, word, place),
  );

/** What a user can do to a decision, through the real rules. `word` is the text that it leaves behind. */
export const ACTIONS = {
  edit: (decision, context, word) =>
    editDecision(decision, { ...decision, title: word, expectedOutcome: word }, context),
  addCycle: (decision, context) => addCycle(decision, 30, context),
  reschedule: inCycle((cycle, context, _word, place) => rescheduleCycle(cycle, 20 + 10 * place, context)),
  seal: inCycle((cycle, context, word) =>
    sealLetter(cycle, context.newId(), { ...BLANK_LETTER, text: word }, context),
  ),
  open: inCycle(openLetter),
  review: inCycle((cycle, context, word) =>
    recordReview(cycle, { ...BLANK_REVIEW, actualOutcome: word }, context),
  ),
};

export function act(decision, action, context, word = '', place = 0) {
  const result = ACTIONS[action](decision, context, word, place);
  if (!result.ok) throw new Error(`Refused: ${result.refusal.code}`);
  return result.value;
}
