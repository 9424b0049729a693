/** Makes text comparable. Apply it to both what is typed and what is searched. */
export type Fold = (text: string) => string;

const BEYOND_ASCII = /[^\0-\x7f]/;
// Accents, emoji variation selectors, invisible characters and apostrophes, so that "mums" also finds "Mum’s".

const IGNORED = /[\u0300-\u036f\ufe0e\ufe0f\u00ad\u200b\u2060'`‘’‛′ʼ]/g;
/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const UNSPLIT_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
// Full-width punctuation is ASCII once folded. Symbols such as + # $ % & stay, as in "C++".
const SEPARATORS = /[\s!"()*,\-./:;<>?[\\\]_{|}~¡«·»¿\u2010-\u2027\u2212\u3001-\u3003\u3008-\u301f\u30fb]+/;

/** Ignores case, accents, width and apostrophes, and reads Traditional Chinese as Simplified. */
export async function loadFold(): Promise<Fold> {
  const { sify: simplify } = await import('chinese-conv');
  return (text) => {
    if (!BEYOND_ASCII.test(text)) return text.toLowerCase().replace(/['`]/g, '');
    // NFKD would turn an acute accent that was typed for an apostrophe into a space.
    return simplify(text.replaceAll('´', '').normalize('NFKD').toLowerCase())
      .replace(IGNORED, '')
      .replace(UNSPLIT_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter);
  };
}

export function splitWords(folded: string): string[] {
  return folded.split(SEPARATORS).filter(Boolean);
}

/** What a result must hold. A query of punctuation alone is looked for as it is. */
export function termsOf(query: string, fold: Fold): string[] {
  const folded = fold(query).trim();
  const words = splitWords(folded);
  return words.length > 0 || folded === '' ? [...new Set(words)] : [folded];
}
