import type { Fold } from './fold';
import { hidesExpectation, passagesOf, type Passage } from './passages';
import { foldedNames, type Indexed } from './searchIndex';
import { snippetOf, type Snippet } from './snippet';
import type { Day } from '../days';
import type { Decision } from '../journal/records';
import { labelsAmong } from '../library/labels';
import type { Label } from '../library/library';

export interface SearchContext {
  fold: Fold;
  today: Day;
  tags: readonly Label[];
  emotions: readonly Label[];
}

export interface MatchedPassage extends Snippet {
  kind: Passage['kind'];
}

// A save replaces its decision's object, so only a review falling due can make an entry stale.
const foldedTexts = new WeakMap<Decision, { hidden: boolean; text: string }>();

/** Slow the first time for each decision. Call it ahead of the first keystroke. */
export function foldedTextOf(decision: Decision, today: Day, fold: Fold): string {
  const hidden = hidesExpectation(decision, today);
  const known = foldedTexts.get(decision);
  if (known?.hidden === hidden) return known.text;
  const texts = passagesOf(decision, today).map(({ text }) => text);
  const text = fold(texts.join('\n'));
  foldedTexts.set(decision, { hidden, text });
  return text;
}

function labelPassages(decision: Decision, { tags, emotions }: SearchContext): Passage[] {
  const felt = [...decision.emotionIds, ...decision.cycles.flatMap(({ review }) => review?.emotionId ?? [])];
  return [
    ...labelsAmong(tags, decision.tagIds).map(({ label }): Passage => ({ kind: 'tags', text: label })),
    ...labelsAmong(emotions, felt).map(({ label }): Passage => ({ kind: 'emotions', text: label })),
  ];
}

export function indexDecisions<Item extends { decision: Decision }>(
  items: readonly Item[],
  context: SearchContext,
): Indexed<Item>[] {
  const { fold, today } = context;
  const [tags, emotions] = [foldedNames(context.tags, fold), foldedNames(context.emotions, fold)];
  return items.map((item) => {
    const { decision } = item;
    let labels = '';
    for (const id of decision.tagIds) labels += `${tags.get(id) ?? ''}\n`;
    for (const id of decision.emotionIds) labels += `${emotions.get(id) ?? ''}\n`;
    for (const { review } of decision.cycles) {
      if (review?.emotionId) labels += `${emotions.get(review.emotionId) ?? ''}\n`;
    }
    return { item, text: foldedTextOf(decision, today, fold), labels };
  });
}

/** Why a decision was found. Null where its title, which the row shows anyway, holds every term. */
export function matchedPassage(
  decision: Decision,
  terms: readonly string[],
  context: SearchContext,
): MatchedPassage | null {
  const title = context.fold(decision.title);
  const term = terms.find((each) => !title.includes(each));
  if (term === undefined) return null;
  for (const { kind, text } of [
    ...passagesOf(decision, context.today),
    ...labelPassages(decision, context),
  ]) {
    const snippet = snippetOf(text, term, context.fold);
    if (snippet) return { kind, ...snippet };
  }
  return null;
}
