import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** A character is a grapheme: a family emoji counts once. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function fitsIn(text: string, limit: number): boolean {
  // A grapheme is at least one code unit, so most text needs no segmenting.
  return text.length <= limit || firstCharacters(text, limit).length === text.length;
}

export function firstCharacters(text: string, count: number): string {
  let end = 0;
  let taken = 0;
  for (const character of splitGraphemes(text)) {
    if (taken++ === count) break;
    end += character.length;
  }
  return text.slice(0, end);
}

export function isBlank(text: string): boolean {
  return !/[^\s\u200b-\u200d\u2060]/.test(text);
}
