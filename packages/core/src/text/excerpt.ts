import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Chinese characters and emoji are about two letters wide. */
const widthOf = (character: string): number => (character >= '\u2e80' ? 2 : 1);

/** The text cut to `room` Latin letters, between words where it has any, and the room that it took. */
export function excerpt(text: string, room: number): { text: string; width: number; cut: boolean } {
  let width = 0;
  let end = 0;
  for (const character of splitGraphemes(text)) {
    if (width + widthOf(character) > room) {
      const kept = text.slice(0, end).replace(/ [!-~]{0,20}$/, '');
      return { text: `${kept}…`, width, cut: true };
    }
    width += widthOf(character);
    end += character.length;
  }
  return { text, width, cut: false };
}
