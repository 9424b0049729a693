import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { countCharacters, fitsIn } from './text';

const LONGEST_SPELLING = 32;
/** Pinyin or zhuyin, with the tone mark or separator that a keyboard may put after it. */
const ENDS_IN_SPELLING = /[a-zü\u3105-\u312f][ˉˊˇˋ˙' \u2006]?$/i;

interface Edit {
  head: string[];
  inserted: string[];
  tail: string[];
}

function editBetween(before: string, after: string): Edit {
  const old = [...splitGraphemes(before)];
  const now = [...splitGraphemes(after)];
  const shorter = Math.min(old.length, now.length);
  let start = 0;
  while (start < shorter && old[start] === now[start]) start++;
  let fromEnd = 0;
  while (start + fromEnd < shorter && old[old.length - 1 - fromEnd] === now[now.length - 1 - fromEnd])
    fromEnd++;
  const end = now.length - fromEnd;
  return { head: now.slice(0, start), inserted: now.slice(start, end), tail: now.slice(end) };
}

/**
 * What is kept of an edit. Only the new characters are cut, so typing in the middle never eats the ending,
 * and text that was already too long stays whole.
 */
export function limitEdit(before: string, after: string, limit: number): string {
  if (fitsIn(after, limit)) return after;
  const { head, inserted, tail } = editBetween(before, after);
  const room = Math.max(limit, countCharacters(before)) - head.length - tail.length;
  return head.concat(inserted.slice(0, room), tail).join('');
}

/** For a keyboard that does not report composing: whether an edit may be Chinese that is still being spelt. */
export function looksLikeSpelling(before: string, after: string): boolean {
  const { head, inserted } = editBetween(before, after);
  if (inserted.length > LONGEST_SPELLING) return false;
  return ENDS_IN_SPELLING.test(head.slice(-1).concat(inserted).join(''));
}
