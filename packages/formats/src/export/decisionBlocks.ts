import {
  dayOfDecision,
  editCount,
  editedFields,
  fieldsWith,
  isExpectationField,
  keptFields,
  notesOf,
  TEXT_FIELDS,
  type Cycle,
  type Decision,
  type OpenedLetter,
  type Review,
  type TextFieldName,
} from '@journal/core';

import { BlockList } from './blockList';
import type { Block, ExportWords } from './blocks';
import type { FileField } from '../fileFields';

type FactField = Exclude<FileField, TextFieldName | 'cycleDays'>;

/** The fields that take one line each, in the order in which they are listed. */
const FACTS: Record<FactField, (decision: Decision, words: ExportWords) => string | undefined> = {
  decidedOn: (decision, words) => words.day(dayOfDecision(decision)),
  chosenOption: ({ options, chosenOption }) => (chosenOption === null ? '' : options[chosenOption]),
  confidence: ({ confidence }, words) => (confidence === null ? '' : words.rating(confidence)),
  importance: ({ importance }, words) => (importance === 'high' ? words.captions.importance : ''),
  tagIds: ({ tagIds }, words) => words.labels('tag', tagIds),
  emotionIds: ({ emotionIds }, words) => words.labels('emotion', emotionIds),
};
const FACT_FIELDS = Object.keys(FACTS) as FactField[];
const PASSAGE_FIELDS = TEXT_FIELDS.filter((name) => name !== 'title');
const EXPECTATION_FIELDS = fieldsWith('kept').filter(isExpectationField);

function addDetails(list: BlockList, decision: Decision): void {
  list.heading('details');
  for (const name of FACT_FIELDS) {
    const value = FACTS[name](decision, list.words);
    if (name === 'importance') list.add('item', value);
    else list.fact(name, value);
  }
  for (const cycle of decision.cycles) list.add('item', list.words.cycle(cycle));
  for (const { fields } of decision.rivalEdits) {
    list.heading('rivalEdit', 'label');
    for (const text of TEXT_FIELDS.flatMap((name) => fields[name])) list.add('text', text);
  }
}

function addNotes(list: BlockList, decision: Decision): void {
  for (const { kind, text, confidence, writtenOn } of notesOf(decision)) {
    const { words } = list;
    const day = words.day(writtenOn);
    list.heading('note');
    list.add('note', kind === 'changedCourse' ? `${day} · ${words.captions.changedCourse}` : day);
    list.rating('confidenceNow', confidence);
    list.add('text', text);
  }
}

/** What the cycle began with, where the decision now says something else. */
function addKept(list: BlockList, decision: Decision, cycle: Cycle): void {
  // Comparing is slow, and a decision that was never edited cannot differ from what its cycles kept.
  const edited = editCount(decision.revision) > 1 ? editedFields(decision, cycle) : [];
  const { fresh, outcome, confidence } = cycle.expectation;
  const names =
    fresh && (outcome !== '' || confidence !== null) ? [...edited, ...EXPECTATION_FIELDS] : edited;
  if (names.length === 0) return;
  const kept = { ...decision, ...keptFields(decision, cycle) };
  const { words } = list;
  const { blank } = words.captions;
  list.heading('kept');
  list.add('note', words.cycle(cycle));
  const isShown = (name: FileField): boolean => (names as FileField[]).includes(name);
  for (const name of FACT_FIELDS.filter(isShown)) list.fact(name, FACTS[name](kept, words) || blank);
  for (const name of PASSAGE_FIELDS.filter(isShown))
    list.passage('label', name, kept[name].length > 0 ? kept[name] : blank);
}

function addLetter(list: BlockList, decisionId: string, letter: OpenedLetter): void {
  const { words, blocks } = list;
  const { text, photos, voice } = letter.content;
  list.heading('letter');
  list.add('note', words.letterDates(letter));
  list.add('text', text.trim());
  photos.forEach((media, index) =>
    blocks.push({ kind: 'photo', text: words.photo(index + 1), decisionId, media }),
  );
  if (voice) blocks.push({ kind: 'voice', text: words.voice(voice.seconds), decisionId, media: voice });
}

function addReview(list: BlockList, review: Review): void {
  const { words } = list;
  const day = words.day(review.reviewedOn);
  list.heading('review');
  list.add('note', review.interim ? `${day} · ${words.captions.interim}` : day);
  list.fact('asExpected', review.asExpected && words.answer(review.asExpected));
  list.rating('satisfaction', review.satisfaction);
  list.rating('regret', review.regret);
  list.fact('emotionId', review.emotionId && words.labels('emotion', [review.emotionId]));
  list.rating('rememberedConfidence', review.rememberedConfidence);
  list.fact('soundness', review.soundness && words.answer(review.soundness));
  list.passage('label', 'actualOutcome', review.actualOutcome);
  list.passage('label', 'lesson', review.lesson);
}

export function decisionBlocks(decision: Decision, words: ExportWords): Block[] {
  const list = new BlockList(words);
  list.add('title', decision.title);
  for (const name of PASSAGE_FIELDS) list.passage('heading', name, decision[name]);
  addDetails(list, decision);
  if (decision.notes.length > 0) addNotes(list, decision);
  for (const cycle of decision.cycles) {
    addKept(list, decision, cycle);
    if (cycle.letter?.state === 'opened') addLetter(list, decision.id, cycle.letter);
    if (cycle.review) addReview(list, cycle.review);
  }
  return list.blocks;
}
