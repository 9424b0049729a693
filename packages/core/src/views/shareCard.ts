import { sortBy } from 'es-toolkit/array/sortBy';

import { dayOfDecision } from './timeline';
import type { Day } from '../days';
import type { FieldName } from '../journal/fields';
import { keptFields } from '../journal/keptFields';
import type { Cycle, CycleEntry, KeptFields, Letter, Photo } from '../journal/records';
import { excerpt } from '../text/excerpt';
import { isBlank } from '../text/text';

/** Room for the body in Latin letters, some sixteen lines. A phone draws a much taller picture blank. */
export const CARD_TEXT_ROOM = 600;

type PassageText = (kept: KeptFields) => string;

/** What a card does with each field of a decision. A new field is a type error until it is listed here. */
const FIELDS_ON_CARD = {
  title: 'always',
  decidedOn: 'always',
  context: (kept) => kept.context,
  chosenOption: (kept) => kept.options[kept.chosenOption ?? -1] ?? '',
  rationale: (kept) => kept.rationale,
  expectedOutcome: (kept) => kept.expectedOutcome,
  options: 'never',
  confidence: 'never',
  importance: 'never',
  tagIds: 'never',
  emotionIds: 'never',
  templateId: 'never',
} as const satisfies Record<FieldName, PassageText | 'always' | 'never'>;

type FieldPassage = {
  [Name in FieldName]: (typeof FIELDS_ON_CARD)[Name] extends string ? never : Name;
}[FieldName];
export type PassageKind = FieldPassage | 'letter' | 'actualOutcome' | 'lesson';

/** Which passages get the room first, where not all of them fit. */
const PRIORITY: Record<PassageKind, number> = {
  actualOutcome: 0,
  expectedOutcome: 1,
  lesson: 2,
  letter: 3,
  chosenOption: 4,
  rationale: 5,
  context: 6,
};

export interface ShareChoices {
  passages: readonly PassageKind[];
  photos: boolean;
}

export const NOTHING_PRIVATE: ShareChoices = { passages: [], photos: false };

export interface CardPassage {
  kind: PassageKind;
  text: string;
  /** Its end is left off, which the card and its screen both say. */
  cut: boolean;
}

/** All that a share card may show. */
export interface ShareCard {
  occasion: 'decided' | 'sealed' | 'opened' | 'reviewed' | 'interim';
  envelope: Letter['state'] | null;
  title: string;
  /** Given where the decision has other cycles, whose cards would otherwise look the same. */
  cycle: Pick<Cycle, 'lengthDays' | 'dueDate'> | null;
  from: Day;
  to: Day;
  passages: CardPassage[];
  photos: Photo[];
}

/** Every passage that has words, whole and in reading order. A sealed letter gives nothing. */
export function offeredPassages({ decision, cycle }: CycleEntry): CardPassage[] {
  const kept = keptFields(decision, cycle);
  const fields = Object.entries(FIELDS_ON_CARD).flatMap(([name, text]) =>
    typeof text === 'string' ? [] : [{ kind: name as FieldPassage, text: text(kept) }],
  );
  const all: { kind: PassageKind; text: string }[] = [
    ...fields,
    { kind: 'letter', text: cycle.letter?.state === 'opened' ? cycle.letter.content.text : '' },
    { kind: 'actualOutcome', text: cycle.review?.actualOutcome ?? '' },
    { kind: 'lesson', text: cycle.review?.lesson ?? '' },
  ];
  return all
    .filter(({ text }) => !isBlank(text))
    .map(({ kind, text }) => ({ kind, text: text.trim().replace(/\s+/g, ' '), cut: false }));
}

/** What "Show body" starts with: those that fit whole, since a cut can turn a bad outcome into a good one. */
export function suggestedPassages(offered: readonly CardPassage[]): PassageKind[] {
  const ranked = sortBy(offered, [({ kind }) => PRIORITY[kind]]);
  const whole: PassageKind[] = [];
  let room = CARD_TEXT_ROOM;
  for (const { kind, text } of ranked) {
    const { width, cut } = excerpt(text, room);
    if (cut) continue;
    whole.push(kind);
    room -= width;
  }
  return whole.length > 0 ? whole : ranked.slice(0, 1).map(({ kind }) => kind);
}

/** Short passages stay whole, and the long ones divide what is left. */
function fitOnCard(passages: CardPassage[]): CardPassage[] {
  const fitted = new Map<PassageKind, CardPassage>();
  let room = CARD_TEXT_ROOM;
  for (const { kind, text: whole } of sortBy(passages, [({ text }) => excerpt(text, CARD_TEXT_ROOM).width])) {
    const { text, width, cut } = excerpt(whole, room / (passages.length - fitted.size));
    fitted.set(kind, { kind, text, cut });
    room -= width;
  }
  return passages.map((passage) => fitted.get(passage.kind) ?? passage);
}

function occasionOf({ decision, cycle }: CycleEntry): Pick<ShareCard, 'occasion' | 'from' | 'to'> {
  const { letter, review, dueDate } = cycle;
  const decided = dayOfDecision(decision);
  if (review)
    return { occasion: review.interim ? 'interim' : 'reviewed', from: decided, to: review.reviewedOn };
  if (!letter) return { occasion: 'decided', from: decided, to: dueDate };
  const to = letter.state === 'opened' ? letter.openedOn : dueDate;
  return { occasion: letter.state, from: letter.sealedOn, to };
}

/** The title and the dates, and only what was chosen besides. */
export function shareCardOf(entry: CycleEntry, choices: ShareChoices): ShareCard {
  const { decision, cycle } = entry;
  const { letter, lengthDays, dueDate } = cycle;
  return {
    ...occasionOf(entry),
    envelope: letter?.state ?? null,
    title: decision.title,
    cycle: decision.cycles.length > 1 ? { lengthDays, dueDate } : null,
    passages: fitOnCard(offeredPassages(entry).filter(({ kind }) => choices.passages.includes(kind))),
    photos: choices.photos && letter?.state === 'opened' ? letter.content.photos : [],
  };
}

export function showsLetter({ passages, photos }: ShareCard): boolean {
  return photos.length > 0 || passages.some(({ kind }) => kind === 'letter');
}
