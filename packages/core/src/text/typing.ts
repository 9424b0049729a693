import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { countCharacters, fitsIn } from './text';

const LONGEST_SPELLING = 32;
/** What Chinese input methods show until a character is chosen. */
const SPELLING_KEYS = [
  // Pinyin, Jyutping and Wubi, then Zhuyin.
  'a-zü\u3105-\u312f',
  // Cangjie and Quick.
  '日月金木水火土竹戈十大中一弓人心手口尸廿山女田難难卜重',
  // Strokes: as characters, as radicals and as Unicode's own, with their wildcards.
  '丨丿丶乛乙亅フ\u2e80-\u2fdf\u31c0-\u31ef＊*',
].join('');
/** With the tone or separator that a keyboard may put after it. */
const ENDS_IN_SPELLING = new RegExp(`[${SPELLING_KEYS}][ˉˊˇˋ˙1-6' \u2006]?$`, 'i');

interface Edit {
  head: string[];
  inserted: string[];
  tail: string[];
}

/** `from` is where the selection began. Without it, new text that starts like the text after it is misplaced. */
function editBetween(before: string, after: string, from = before.length): Edit {
  const old = [...splitGraphemes(before)];
  const now = [...splitGraphemes(after)];
  const shorter = Math.min(old.length, now.length);
  const latestStart = Math.min(shorter, countCharacters(before.slice(0, from)));
  let start = 0;
  while (start < latestStart && old[start] === now[start]) start++;
  let fromEnd = 0;
  while (start + fromEnd < shorter && old[old.length - 1 - fromEnd] === now[now.length - 1 - fromEnd])
    fromEnd++;
  const end = now.length - fromEnd;
  return { head: now.slice(0, start), inserted: now.slice(start, end), tail: now.slice(end) };
}

export interface LimitedEdit {
  text: string;
  /** How many characters did not fit, and the offset just after those that did. Null where all fitted. */
  overflow: { characters: number; caret: number } | null;
}

/**
 * What is kept of an edit. Only the new characters are cut, so typing in the middle never eats the ending,
 * and text that was already too long stays whole.
 */
export function limitEdit(before: string, after: string, limit: number, from?: number): LimitedEdit {
  if (fitsIn(after, limit)) return { text: after, overflow: null };
  const { head, inserted, tail } = editBetween(before, after, from);
  const room = Math.max(limit, countCharacters(before)) - head.length - tail.length;
  if (inserted.length <= room) return { text: after, overflow: null };
  const start = head.concat(inserted.slice(0, room)).join('');
  return {
    text: start + tail.join(''),
    overflow: { characters: inserted.length - room, caret: start.length },
  };
}

/** For a keyboard that does not report composing: whether an edit may be Chinese that is still being spelt. */
export function looksLikeSpelling(before: string, after: string): boolean {
  const { head, inserted } = editBetween(before, after);
  if (inserted.length > LONGEST_SPELLING) return false;
  return ENDS_IN_SPELLING.test(head.slice(-1).concat(inserted).join(''));
}
