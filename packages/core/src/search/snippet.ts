import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Fold } from './fold';
import { firstCharacters } from '../text/text';
import { hasChinese } from '../text/writingScript';

/** The user's own spelling of a match, with the words around it. */
export interface Snippet {
  before: string;
  match: string;
  after: string;
}

const LEAD_IN = { latin: 28, chinese: 10 };
const CHARACTERS_AFTER = 120;

/** The longest start of `text` that folds to at most `length`. Folding changes lengths, so this bisects. */
function unfoldOffset(text: string, length: number, fold: Fold): number {
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (fold(text.slice(0, middle)).length <= length) low = middle;
    else high = middle - 1;
  }
  return low;
}

function leadIn(text: string): string {
  const room = LEAD_IN[hasChinese(text) ? 'chinese' : 'latin'];
  // A family emoji takes 11 code units.
  const characters = [...splitGraphemes(text.slice(-room * 12))];
  if (characters.length <= room) return text;
  const kept = characters.slice(-room).join('');
  return `…${kept.replace(/^[!-~]* |^[，。、；]/, '')}`;
}

export function snippetOf(passage: string, term: string, fold: Fold): Snippet | null {
  const text = passage.trim().replace(/\s+/g, ' ');
  const at = fold(text).indexOf(term);
  if (at < 0) return null;
  const start = unfoldOffset(text, at, fold);
  const end = unfoldOffset(text, at + term.length, fold);
  return {
    before: leadIn(text.slice(0, start)),
    match: text.slice(start, end),
    after: firstCharacters(text.slice(end), CHARACTERS_AFTER),
  };
}
