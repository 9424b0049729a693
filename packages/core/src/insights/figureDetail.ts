import { partition } from 'es-toolkit/array/partition';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { answeredAsExpected, halvesOf, HALVES } from './asExpected';
import {
  hasBothRatings,
  HIGH_CONFIDENCE,
  isMismatched,
  isOnTime,
  isOverconfident,
  isRegretted,
  reviewedEntries,
} from './figures';
import { regretEmotionOf } from './overview';
import { isWithin, parsePeriod } from './periods';
import { inDayGroups, type Day } from '../days';
import { cycleEntries, statusOf } from '../journal/cycles';
import type { Decision } from '../journal/records';
import { hasLabel, labelsAmong } from '../library/labels';
import type { Label } from '../library/library';
import type { DecisionEntry } from '../views/decisionList';
import { fullReviews, readMemory, readResult, type ReviewedEntry } from '../views/mirror';
import { dayOfDecision } from '../views/timeline';

export const FIGURE_NAMES = [
  'reviews',
  'decisions',
  'openedLetters',
  'onTime',
  'overconfidence',
  'mismatch',
  'regretEmotion',
  'satisfaction',
  'regret',
  'asExpected',
  'judgement',
  'memory',
] as const;
export type FigureName = (typeof FIGURE_NAMES)[number];

type Filter =
  'period' | 'confidence' | 'satisfaction' | 'tag' | 'emotion' | 'soundness' | 'result' | 'memory' | 'half';
/** Narrows a figure to one row, bar or cell. All text, as in a link. `confidence` may be `high`. */
export type FigureScope = Partial<Record<Filter, string>>;

export interface FigureContext {
  today: Day;
  tags: readonly Label[];
  emotions: readonly Label[];
}

/** What stands behind a figure, latest first. A rate is `counted` out of both lists. */
export interface FigureDetail {
  counted: DecisionEntry[];
  rest: DecisionEntry[];
}

/** A value that means nothing, as in a mistyped link, matches nothing. */
function withinScope({ period }: FigureScope): (day: Day) => boolean {
  const parsed = parsePeriod(period ?? '');
  return parsed ? isWithin(parsed) : () => period === undefined;
}

function reviewsInScope(
  reviewed: ReviewedEntry[],
  scope: FigureScope,
  context: FigureContext,
): ReviewedEntry[] {
  const within = withinScope(scope);
  const is = (filter: Filter, value: unknown): boolean => !scope[filter] || scope[filter] === String(value);
  const [tags, emotions] = [
    labelsAmong(context.tags, [scope.tag ?? null]),
    labelsAmong(context.emotions, [scope.emotion ?? null]),
  ];
  const half = HALVES.find((each) => each === scope.half);
  const entries = half ? halvesOf(answeredAsExpected(reviewed))[half] : reviewed;

  return entries.filter(({ decision, cycle, review }) => {
    const { confidence } = cycle.expectation;
    return (
      within(review.reviewedOn) &&
      (scope.confidence === 'high' ? (confidence ?? 0) >= HIGH_CONFIDENCE : is('confidence', confidence)) &&
      is('satisfaction', review.satisfaction) &&
      is('soundness', review.soundness) &&
      is('result', readResult(review)) &&
      is('memory', readMemory(cycle, review.rememberedConfidence)) &&
      (!scope.tag || labelsAmong(tags, decision.tagIds).length > 0) &&
      (!scope.emotion || labelsAmong(emotions, decision.emotionIds).length > 0)
    );
  });
}

function split(
  name: FigureName,
  scope: FigureScope,
  decisions: readonly Decision[],
  context: FigureContext,
): [counted: DecisionEntry[], rest?: DecisionEntry[]] {
  const within = withinScope(scope);
  const reviews = reviewsInScope(reviewedEntries(decisions), scope, context);
  const rated = fullReviews(reviews);

  switch (name) {
    case 'reviews':
      return [reviews];
    case 'decisions':
      return [
        decisions
          .filter((decision) => within(dayOfDecision(decision)))
          .map((decision) => ({ decision, cycle: undefined })),
      ];
    case 'openedLetters':
      return [cycleEntries(decisions, ({ letter }) => letter?.state === 'opened' && within(letter.openedOn))];
    case 'onTime': {
      const [onTime, late] = partition(reviews, isOnTime);
      const overdue = cycleEntries(
        decisions,
        (cycle) => statusOf(cycle, context.today) === 'overdue' && within(cycle.dueDate),
      );
      return [onTime, [...late, ...overdue]];
    }
    case 'overconfidence':
      return partition(rated.filter(hasBothRatings), isOverconfident);
    case 'mismatch':
      return partition(rated.filter(hasBothRatings), isMismatched);
    case 'regretEmotion': {
      const { emotions } = regretEmotionOf(rated, context.emotions);
      const regretted = uniqBy(rated.filter(isRegretted), ({ decision }) => decision);
      return partition(regretted, ({ decision }) =>
        emotions.some((each) => hasLabel(decision.emotionIds, each)),
      );
    }
    case 'satisfaction':
    case 'regret':
      return [rated.filter(({ review }) => review[name] !== null)];
    case 'asExpected':
      return partition(answeredAsExpected(rated), ({ review }) => review.asExpected !== 'no');
    case 'judgement':
      return [rated.filter(({ review }) => review.soundness !== null && review.satisfaction !== null)];
    case 'memory':
      return [rated.filter(({ cycle, review }) => readMemory(cycle, review.rememberedConfidence) !== null)];
  }
}

function latestFirst(entries: DecisionEntry[]): DecisionEntry[] {
  return inDayGroups(
    entries,
    ({ decision, cycle }) => cycle?.review?.reviewedOn ?? cycle?.dueDate ?? dayOfDecision(decision),
  )
    .reverse()
    .flat();
}

export function figureDetailOf(
  name: FigureName,
  scope: FigureScope,
  decisions: readonly Decision[],
  context: FigureContext,
): FigureDetail {
  const [counted, rest = []] = split(name, scope, decisions, context);
  return { counted: latestFirst(counted), rest: latestFirst(rest) };
}
