import {
  compareText,
  isEditedSince,
  type Cycle,
  type Day,
  type Decision,
  type LabelKind,
  type OpenedLetter,
  type Photo,
  type Rating,
  type Review,
  type Soundness,
} from '@journal/core';

/** `cover` heads the export, `title` a decision, `heading` one of its sections and `label` a part of that. */
export type TextKind = 'cover' | 'title' | 'heading' | 'label' | 'text' | 'item' | 'note';
export interface PhotoBlock {
  kind: 'photo';
  text: string;
  decisionId: string;
  photo: Photo;
}
/** A journal as a reader meets it. Markdown, the PDF and the long image each draw the same blocks. */
export type Block = { kind: TextKind; text: string } | PhotoBlock;

export type Caption =
  | 'context'
  | 'options'
  | 'rationale'
  | 'expectedOutcome'
  | 'cycleDays'
  | 'details'
  | 'decided'
  | 'chosen'
  | 'confidence'
  | 'important'
  | 'tags'
  | 'emotions'
  | 'rivalEdit'
  | 'letter'
  | 'review'
  | 'expectedThen'
  | 'actualOutcome'
  | 'lesson'
  | 'satisfaction'
  | 'regret'
  | 'feltAfter'
  | 'remembered'
  | 'sound';

/** The app's words in one language. */
export interface ExportWords {
  language: string;
  captions: Record<Caption, string>;
  day(day: Day): string;
  fact(caption: string, value: string): string;
  rating(value: number): string;
  soundness(answer: Soundness): string;
  labels(kind: LabelKind, ids: readonly string[]): string;
  cycle(cycle: Cycle): string;
  letterDates(letter: OpenedLetter): string;
  photo(number: number): string;
  photoAbsent(photo: string): string;
  voiceAbsent(seconds: number): string;
}

export function oldestFirst(decisions: readonly Decision[]): Decision[] {
  return [...decisions].sort((a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id));
}

export function countSealed(decisions: readonly Decision[]): number {
  return decisions.flatMap(({ cycles }) => cycles).filter(({ letter }) => letter?.state === 'sealed').length;
}

export const isPhoto = (block: Block): block is PhotoBlock => block.kind === 'photo';

const blocksOf = (kind: TextKind, texts: (string | null | undefined | false)[]): Block[] =>
  texts.flatMap((text) => (text ? [{ kind, text }] : []));

/** Nothing where there is nothing to head. */
const under = (kind: TextKind, text: string, blocks: Block[]): Block[] =>
  blocks.length > 0 ? [{ kind, text }, ...blocks] : [];

export function decisionBlocks(decision: Decision, words: ExportWords): Block[] {
  const { captions } = words;
  const section = (caption: Caption, blocks: Block[]): Block[] => under('heading', captions[caption], blocks);
  const passage = (caption: Caption, ...texts: string[]): Block[] =>
    under('label', captions[caption], blocksOf('text', texts));
  const fact = (caption: Caption, value?: string | null): string =>
    value ? words.fact(captions[caption], value) : '';
  const rated = (caption: Caption, value: Rating): string =>
    value === null ? '' : fact(caption, words.rating(value));

  const letterBlocks = (letter: OpenedLetter): Block[] => [
    ...blocksOf('note', [words.letterDates(letter)]),
    ...blocksOf('text', [letter.content.text.trim()]),
    ...letter.content.photos.map((photo, index): Block => ({
      kind: 'photo',
      text: words.photo(index + 1),
      decisionId: decision.id,
      photo,
    })),
    ...blocksOf('note', [letter.content.voice && words.voiceAbsent(letter.content.voice.seconds)]),
  ];

  const reviewBlocks = (cycle: Cycle, review: Review): Block[] => [
    ...blocksOf('note', [words.day(review.reviewedOn)]),
    ...blocksOf('item', [
      rated('satisfaction', review.satisfaction),
      rated('regret', review.regret),
      fact('feltAfter', review.emotionId && words.labels('emotion', [review.emotionId])),
      rated('remembered', review.rememberedConfidence),
      fact('sound', review.soundness && words.soundness(review.soundness)),
    ]),
    ...(isEditedSince(decision, cycle)
      ? passage('expectedThen', cycle.expectation.outcome, rated('confidence', cycle.expectation.confidence))
      : []),
    ...passage('actualOutcome', review.actualOutcome),
    ...passage('lesson', review.lesson),
  ];

  return [
    { kind: 'title', text: decision.title },
    ...section('context', blocksOf('text', [decision.context])),
    ...section('options', blocksOf('item', decision.options)),
    ...section('rationale', blocksOf('text', [decision.rationale])),
    ...section('expectedOutcome', blocksOf('text', [decision.expectedOutcome])),
    ...section('cycleDays', blocksOf('text', [decision.cycles[0]?.lengthDays.toString()])),
    ...section('details', [
      ...blocksOf('item', [
        fact('decided', words.day(decision.createdOn)),
        fact('chosen', decision.options[decision.chosenOption ?? -1]),
        rated('confidence', decision.confidence),
        decision.importance === 'high' && captions.important,
        fact('tags', words.labels('tag', decision.tagIds)),
        fact('emotions', words.labels('emotion', decision.emotionIds)),
        ...decision.cycles.map(words.cycle),
      ]),
      ...decision.rivalEdits.flatMap(({ fields }) =>
        passage(
          'rivalEdit',
          fields.title,
          fields.context,
          ...fields.options,
          fields.rationale,
          fields.expectedOutcome,
        ),
      ),
    ]),
    ...decision.cycles.flatMap((cycle) => [
      ...section('letter', cycle.letter?.state === 'opened' ? letterBlocks(cycle.letter) : []),
      ...section('review', cycle.review ? reviewBlocks(cycle, cycle.review) : []),
    ]),
  ];
}

/** Puts a note in the place of each photo that this export cannot hold. */
export function keepPhotos(
  blocks: Block[],
  words: ExportWords,
  keep: (block: PhotoBlock) => boolean,
): Block[] {
  return blocks.map((block) =>
    isPhoto(block) && !keep(block) ? { kind: 'note', text: words.photoAbsent(block.text) } : block,
  );
}
