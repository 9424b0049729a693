import { byUrgency, compareText } from '../journal/cycles';
import type { CycleEntry, Decision, OpenedLetter, Review } from '../journal/records';
import { isBlank } from '../text/text';

export interface OpenedEntry extends CycleEntry {
  letter: OpenedLetter;
}

export interface ReplyEntry extends OpenedEntry {
  review: Review;
}

export interface LetterBox {
  /** The next to open comes first. */
  sealed: CycleEntry[];
  /** Latest first, as are replies. */
  opened: OpenedEntry[];
  /** Opened letters whose review has a lesson. */
  replies: ReplyEntry[];
}

export function letterBoxOf(decisions: readonly Decision[]): LetterBox {
  const box: LetterBox = { sealed: [], opened: [], replies: [] };
  for (const decision of decisions) {
    for (const cycle of decision.cycles) {
      const { letter, review } = cycle;
      if (letter?.state === 'sealed') box.sealed.push({ decision, cycle });
      if (letter?.state !== 'opened') continue;
      box.opened.push({ decision, cycle, letter });
      if (review && !isBlank(review.lesson)) box.replies.push({ decision, cycle, letter, review });
    }
  }
  box.sealed.sort(byUrgency);
  box.opened.sort((a, b) => compareText(b.letter.openedAt, a.letter.openedAt));
  box.replies.sort((a, b) => compareText(b.review.reviewedAt, a.review.reviewedAt));
  return box;
}
