import { sum } from 'es-toolkit/math/sum';

import { CHINESE_MEASURES, COMMON_CHINESE, COMMON_ENGLISH } from './commonWords';
import { splitWords, type Fold } from '../search/fold';

export interface TitleTerms {
  /** The telling terms, each with how many words it is worth. */
  terms: Map<string, number>;
  /** In words. */
  size: number;
}

const CHINESE_RUN = /[\u3400-\u9fff]+/g;
const COMMON_RUN = new RegExp(
  [`[一两二三四五六七八九十几半]+[${CHINESE_MEASURES}]`, ...COMMON_CHINESE].join('|'),
);
/** 搬家, 搬去 and 搬回 all say "move", and share no pair of characters. */
const MOVING = /搬[家回进出]?/g;
/** A single character is less telling than a word: 车 is in both 买车 and 停车. */
const CHARACTER_WORTH = 0.75;
/** Of two titles with the same telling words, the one with less besides is the closer. */
const COMMON_WORD_WORTH = 0.25;

/** Brings "move", "moves" and "moving" together. The result need not be a word. */
function stem(word: string): string {
  const singular = word.replace(/(..)ies$/, '$1y').replace(/(..[^s])s$/, '$1');
  return singular.replace(/(...)(?:ing|ed|e)$/, '$1').replace(/(..)([^ls])\2$/, '$1$2');
}

const COMMON_STEMS = new Set(COMMON_ENGLISH.map(stem));

/** Chinese has no spaces, and most of its words have two characters, so every pair in a run is a term. */
function addChineseTerms(run: string, terms: TitleTerms['terms']): void {
  if (run.length === 1) terms.set(run, CHARACTER_WORTH);
  for (let start = 0; start + 2 <= run.length; start++) {
    terms.set(run.slice(start, start + 2), run.length / 2 / (run.length - 1));
  }
}

export function titleTermsOf(title: string, fold: Fold): TitleTerms {
  const terms = new Map<string, number>();
  const folded = fold(title);
  const words = splitWords(folded.replace(CHINESE_RUN, ' '));
  for (const word of words) {
    if (word.length > 1 && !/^[^a-z]*\d/.test(word) && !COMMON_STEMS.has(stem(word)))
      terms.set(stem(word), 1);
  }
  const common = words.length - terms.size;
  for (const text of folded.replace(MOVING, ' 搬 ').match(CHINESE_RUN) ?? []) {
    for (const run of text.split(COMMON_RUN)) addChineseTerms(run, terms);
  }
  return { terms, size: sum([...terms.values()]) + common * COMMON_WORD_WORTH };
}
