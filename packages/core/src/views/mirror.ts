import { compareText } from '../journal/cycles';
import type { Cycle, CycleEntry, Decision, Rating, Review, Soundness } from '../journal/records';

export interface ReviewedEntry extends CycleEntry {
  review: Review;
}

export interface MirrorPair extends ReviewedEntry {
  /** Its place among the decision's reviewed cycles, from 1. */
  position: number;
  total: number;
}

type MemoryReading = 'surer' | 'same' | 'lessSure';
type ResultReading = 'good' | 'mixed' | 'poor';

interface Judgement {
  soundness: Soundness;
  result: ResultReading;
}

export interface MirrorTally {
  memory: Record<MemoryReading, number>;
  memoryCount: number;
  judgements: Record<Soundness, Record<ResultReading, number>>;
  judgementCount: number;
}

export const SOUNDNESS_ANSWERS: readonly Soundness[] = ['yes', 'partly', 'no'];
export const RESULT_READINGS: readonly ResultReading[] = ['good', 'mixed', 'poor'];
export const MEMORY_READINGS: readonly MemoryReading[] = ['lessSure', 'same', 'surer'];

/** The decision reviewed last comes first. Its cycles stay together, in the order that they fell due. */
export function mirrorPairs(decisions: readonly Decision[]): MirrorPair[] {
  const groups: { latest: string; id: string; entries: ReviewedEntry[] }[] = [];
  for (const decision of decisions) {
    const entries: ReviewedEntry[] = [];
    let latest = '';
    for (const cycle of decision.cycles) {
      if (!cycle.review) continue;
      entries.push({ decision, cycle, review: cycle.review });
      if (cycle.review.reviewedAt > latest) latest = cycle.review.reviewedAt;
    }
    if (entries.length > 0) groups.push({ latest, id: decision.id, entries });
  }
  return groups
    .sort((a, b) => compareText(b.latest, a.latest) || compareText(a.id, b.id))
    .flatMap(({ entries }) =>
      entries
        .sort((a, b) => compareText(a.cycle.dueDate, b.cycle.dueDate))
        .map((entry, index) => ({ ...entry, position: index + 1, total: entries.length })),
    );
}

/** How the remembered confidence stands to the one that the cycle recorded. */
export function readMemory({ expectation }: Cycle, remembered: Rating): MemoryReading | null {
  if (expectation.confidence === null || remembered === null) return null;
  if (remembered === expectation.confidence) return 'same';
  return remembered > expectation.confidence ? 'surer' : 'lessSure';
}

export function readResult({ satisfaction }: Review): ResultReading | null {
  if (satisfaction === null) return null;
  if (satisfaction === 3) return 'mixed';
  return satisfaction > 3 ? 'good' : 'poor';
}

/** Keeps the quality of a decision apart from its result, so that bad luck is not read as bad judgement. */
export function readJudgement(review: Review): Judgement | null {
  const result = readResult(review);
  return review.soundness && result && { soundness: review.soundness, result };
}

/** Leaves out "Too early to tell", which counts for the on-time rate and for no rating figure. */
export function fullReviews(entries: readonly ReviewedEntry[]): ReviewedEntry[] {
  return entries.filter(({ review }) => !review.interim);
}

/** A review counts only towards the questions that it answered. */
export function tallyMirror(entries: readonly ReviewedEntry[]): MirrorTally {
  const noResults = (): Record<ResultReading, number> => ({ good: 0, mixed: 0, poor: 0 });
  const tally: MirrorTally = {
    memory: { surer: 0, same: 0, lessSure: 0 },
    memoryCount: 0,
    judgements: { yes: noResults(), partly: noResults(), no: noResults() },
    judgementCount: 0,
  };
  for (const { cycle, review } of fullReviews(entries)) {
    const memory = readMemory(cycle, review.rememberedConfidence);
    if (memory) {
      tally.memory[memory]++;
      tally.memoryCount++;
    }
    const judgement = readJudgement(review);
    if (judgement) {
      tally.judgements[judgement.soundness][judgement.result]++;
      tally.judgementCount++;
    }
  }
  return tally;
}
