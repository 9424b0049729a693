import {
  BLANK_DECISION,
  BLANK_LETTER,
  BLANK_REVIEW,
  createDecision,
  openLetter,
  PLANS,
  recordReview,
  sealLetter,
  type DecisionFields,
  type Language,
  type Result,
  type ReviewFields,
  type RuleContext,
  type StoredDecision,
} from '@journal/core';

import { shiftMoment } from './shiftMoment';
import { STORIES, type Story, type StoryId } from './stories';

interface Plot {
  daysAgo: number;
  cycleDays: number;
  fields: Partial<DecisionFields>;
  ratings?: Partial<ReviewFields>;
}

/** One ready to open, one overdue, two ahead, and the three reviews that Insights needs. */
const PLOTS: Record<StoryId, Plot> = {
  move: {
    daysAgo: 90,
    cycleDays: 90,
    fields: { confidence: 4, importance: 'high', tagIds: ['home'], emotionIds: ['hopeful', 'anxious'] },
  },
  course: {
    daysAgo: 33,
    cycleDays: 30,
    fields: { confidence: 3, tagIds: ['learning'], emotionIds: ['excited'] },
  },
  offer: {
    daysAgo: 23,
    cycleDays: 30,
    fields: { confidence: 3, importance: 'high', tagIds: ['career'], emotionIds: ['torn'] },
  },
  car: { daysAgo: 12, cycleDays: 90, fields: { confidence: 4, tagIds: ['money'], emotionIds: ['relieved'] } },
  shares: {
    daysAgo: 200,
    cycleDays: 90,
    fields: { confidence: 5, tagIds: ['money'], emotionIds: ['pressured'] },
    ratings: { satisfaction: 2, regret: 4, soundness: 'no' },
  },
  week: {
    daysAgo: 150,
    cycleDays: 90,
    fields: { confidence: 2, tagIds: ['career'], emotionIds: ['anxious'] },
    ratings: { satisfaction: 5, regret: 0, soundness: 'yes' },
  },
  dog: {
    daysAgo: 70,
    cycleDays: 30,
    fields: { confidence: 4, tagIds: ['home'], emotionIds: ['excited'] },
    ratings: { satisfaction: 4, regret: 1, soundness: 'yes' },
  },
};

function granted<T>(result: Result<T>): T {
  if (!result.ok) throw new Error(`The sample breaks a rule: ${result.refusal.code}`);
  return result.value;
}

/** Takes each step on its own day, through the same rules as a user's. */
function live(plot: Plot, { letter, review, ...words }: Story, today: RuleContext): StoredDecision {
  const after = (days: number): RuleContext => ({
    ...today,
    limits: PLANS.basic,
    now: shiftMoment(today.now, days - plot.daysAgo),
  });
  const start = after(0);
  const due = after(plot.cycleDays);
  const fields = { ...BLANK_DECISION, chosenOption: 0, ...words, ...plot.fields };
  const decision = granted(
    createDecision({ id: today.newId(), fields, cycleDays: plot.cycleDays }, 0, start),
  );

  const cycles = decision.cycles.map((fresh) => {
    const waiting = letter
      ? granted(sealLetter(fresh, today.newId(), { ...BLANK_LETTER, text: letter }, start))
      : fresh;
    if (!review) return waiting;
    const opened = letter ? granted(openLetter(waiting, due)) : waiting;
    return granted(recordReview(opened, { ...BLANK_REVIEW, ...review, ...plot.ratings }, due));
  });
  return { ...decision, cycles };
}

export function buildSampleJournal(language: Language, today: RuleContext): StoredDecision[] {
  return (Object.keys(PLOTS) as StoryId[]).map((id) => live(PLOTS[id], STORIES[language][id], today));
}
