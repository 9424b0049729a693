import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Day } from '../days';
import type { CycleEntry, Letter, Photo } from '../journal/records';
import { isBlank } from '../text/text';

/** Room for the body in Latin letters, some sixteen lines. A phone draws a much taller picture blank. */
export const CARD_TEXT_ROOM = 600;

interface ShareChoices {
  body: boolean;
  photos: boolean;
}

export const NOTHING_PRIVATE: ShareChoices = { body: false, photos: false };

export interface CardPassage {
  kind: 'context' | 'rationale' | 'expectedOutcome' | 'letter' | 'actualOutcome' | 'lesson';
  text: string;
}

/** All that a share card may show. */
export interface ShareCard {
  occasion: 'decided' | 'sealed' | 'opened' | 'reviewed';
  envelope: Letter['state'] | null;
  title: string;
  from: Day;
  to: Day;
  passages: CardPassage[];
  photos: Photo[];
}

/** Chinese characters and emoji are about two letters wide. */
const widthOf = (character: string): number => (character >= '\u2e80' ? 2 : 1);

/** The text cut to `room`, between words where it has any, and the room that it took. */
export function excerpt(text: string, room: number): { text: string; width: number } {
  let width = 0;
  let end = 0;
  for (const character of splitGraphemes(text)) {
    if (width + widthOf(character) > room) {
      const cut = text.slice(0, end).replace(/ [!-~]{0,20}$/, '');
      return { text: `${cut}…`, width };
    }
    width += widthOf(character);
    end += character.length;
  }
  return { text, width };
}

/** Short passages stay whole, and the long ones divide what is left. */
function fitOnCard(passages: CardPassage[]): CardPassage[] {
  const fitted = passages
    .filter(({ text }) => !isBlank(text))
    .map(({ kind, text }) => ({ kind, text: text.trim().replace(/\s+/g, ' ') }));
  const widthOnCard = ({ text }: CardPassage): number => excerpt(text, CARD_TEXT_ROOM).width;
  let room = CARD_TEXT_ROOM;
  [...fitted]
    .sort((a, b) => widthOnCard(a) - widthOnCard(b))
    .forEach((passage, index) => {
      const { text, width } = excerpt(passage.text, room / (fitted.length - index));
      passage.text = text;
      room -= width;
    });
  return fitted;
}

function occasionOf({ cycle }: CycleEntry): Pick<ShareCard, 'occasion' | 'from' | 'to'> {
  const { letter, review, startDate, dueDate } = cycle;
  if (review) return { occasion: 'reviewed', from: startDate, to: review.reviewedOn };
  if (!letter) return { occasion: 'decided', from: startDate, to: dueDate };
  const to = letter.state === 'opened' ? letter.openedOn : dueDate;
  return { occasion: letter.state, from: letter.sealedOn, to };
}

/** The title and the dates, and only what was switched on besides. A sealed letter gives nothing. */
export function shareCardOf(entry: CycleEntry, choices: ShareChoices): ShareCard {
  const { decision, cycle } = entry;
  const letter = cycle.letter?.state === 'opened' ? cycle.letter.content : null;
  const body: CardPassage[] = [
    { kind: 'context', text: decision.context },
    { kind: 'rationale', text: decision.rationale },
    { kind: 'expectedOutcome', text: cycle.expectation.outcome },
    { kind: 'letter', text: letter?.text ?? '' },
    { kind: 'actualOutcome', text: cycle.review?.actualOutcome ?? '' },
    { kind: 'lesson', text: cycle.review?.lesson ?? '' },
  ];
  return {
    ...occasionOf(entry),
    envelope: cycle.letter?.state ?? null,
    title: decision.title,
    passages: choices.body ? fitOnCard(body) : [],
    photos: choices.photos && letter ? letter.photos : [],
  };
}
