import { PLANS, type Plan } from '../billing/limits';
import { addDays, type Day } from '../days';
import { withCycle } from '../journal/cycles';
import { createDecision } from '../journal/decisions';
import { BLANK_DECISION } from '../journal/fields';
import { BLANK_LETTER, openLetter, sealLetter } from '../journal/letters';
import type { DecisionFields, LetterContent, ReviewFields, StoredDecision } from '../journal/records';
import { BLANK_REVIEW, recordReview } from '../journal/reviews';
import type { IdSource, RuleContext } from '../ports';
import type { Result } from '../result';
import { countingIds } from './manualClock';

const sharedIds = countingIds('built');

export function contextOn(day: Day, plan: Plan = 'pro', newId: IdSource = sharedIds): RuleContext {
  const now = { instant: `${day}T12:00:00.000Z`, day, time: '12:00', zone: 'UTC' };
  return { now, limits: PLANS[plan], editId: 'edit-a', newId };
}

export function unwrap<T>(result: Result<T, string>): T {
  if (!result.ok) throw new Error(`Refused: ${result.refusal.code}`);
  return result.value;
}

interface DecisionStory extends Partial<DecisionFields> {
  id?: string;
  /** The day on which it was logged, and its letter sealed. */
  on?: Day;
  cycleDays?: number;
  letter?: Partial<LetterContent>;
  /** Opened on the due day. A review opens it too. */
  opened?: boolean;
  review?: Partial<ReviewFields> & { on?: Day };
}

/** Plays a decision's life through the real rules. */
export function buildDecision(story: DecisionStory = {}, newId: IdSource = sharedIds): StoredDecision {
  const { id = newId(), on = '2027-01-06', cycleDays = 30, letter, opened, review, ...fields } = story;
  const start = contextOn(on, 'pro', newId);
  const input = { id, cycleDays, fields: { ...BLANK_DECISION, title: 'Move to Lisbon', ...fields } };
  const decision = unwrap(createDecision(input, 0, start));
  if (!letter && !review) return decision;

  const end = contextOn(review?.on ?? addDays(on, cycleDays), 'pro', newId);
  const lived = withCycle(decision, decision.cycles[0]?.id ?? '', (begun) => {
    let cycle = letter ? unwrap(sealLetter(begun, newId(), { ...BLANK_LETTER, ...letter }, start)) : begun;
    if (letter && (opened || review)) cycle = unwrap(openLetter(cycle, end));
    if (!review) return { ok: true, value: cycle };
    return recordReview(cycle, { ...BLANK_REVIEW, actualOutcome: 'It went well.', ...review }, end);
  });
  return unwrap(lived);
}
