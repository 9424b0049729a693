import { LIMITS } from '@journal/core';

import { isDate } from './dates';
import { withoutEmphasis } from './markdownLines';
import { neverATitle } from './names';
import type { Section } from './outline';

const COLLECTION =
  /\b(?:decisions|decided|choices|journal|diary|log)\b|^(?:my |decision )?notes$|^(?:我的|今年的?|\d{4} ?年?的?|重[大要]|人生)*[决決][定策]$|(?:日[志誌记記]|[记記][录錄]|清[单單]|[笔筆][记記])$/i;
const YEAR_OR_MONTH = /^(?:[a-z]+ )?\d{4}(?: ?年(?:\d\d?月)?|[-/]\d\d| Q\d)?$/i;
/** Enough headings of one level to show what it is. */
const SAMPLE_SIZE = 200;

export const namesACollection = (text: string): boolean => COLLECTION.test(text);

/** A decision may itself be called "Context", which shows in its having fields of its own. */
export function isField({ kind, children }: Section): boolean {
  if (kind === undefined || kind === 'export') return false;
  // Our own sections of history hold subsections that are named like fields.
  if (kind === 'details' || kind === 'earlier-text')
    return !children.some((child) => child.kind === 'details');
  return !children.some((child) => child.kind && child.kind !== 'aside');
}

/** On the top level, only the app's own labels are taken for fields. */
const canBeTitle = (section: Section): boolean =>
  !isField(section) || (section.level === 1 && !neverATitle(section.text));

function holdsFields(section: Section): boolean {
  return section.children.some((child) => isField(child) || holdsFields(child));
}

/** In words. Two Chinese characters count as one. */
function averageLength(sections: Section[]): number {
  const words = sections.map(
    ({ text }) =>
      text.slice(0, LIMITS.titleCharacters).match(/[\u4e00-\u9fff]{1,2}|[^\s\u4e00-\u9fff]+/g)?.length ?? 0,
  );
  return words.reduce((sum, count) => sum + count, 0) / words.length;
}

/** Whether these headings, such as "My decisions", "2027" or "Career", only gather the decisions under them. */
function areGroups(sections: Section[]): boolean {
  const parents = sections.filter(({ children }) => children.some((child) => !isField(child)));
  const children = parents.flatMap((parent) => parent.children).slice(0, SAMPLE_SIZE);
  const [first] = children;
  if (!first) return false;
  const named = parents.every(({ text }) => {
    const name = withoutEmphasis(text);
    return YEAR_OR_MONTH.test(name) || isDate(name) || (sections.length === 1 && namesACollection(name));
  });
  if (named && !isField(first)) return true;
  if (sections.some((section) => section.children.some((child) => isField(child)))) return false;
  if (children.some(holdsFields)) return true;

  // With no known name to go by: groups have no prose, and their names are shorter than the titles under them.
  const repeatsNames = new Set(children.map(({ text }) => text)).size < children.length;
  if (repeatsNames || sections.some(({ body, text }) => body.trim() !== '' || /[?？]$/.test(text)))
    return false;
  const length = averageLength(parents);
  return length <= 1 || length < averageLength(children);
}

/** The level of the headings that are decisions, or null where the file begins with one decision's fields. */
export function guessLevel(root: Section): number | null {
  const cover = root.children.find(({ kind }) => kind === 'export');
  if (cover) return cover.level + 1;
  const titlesIn = (sections: Section[]): Section[] => sections.filter(canBeTitle).slice(0, SAMPLE_SIZE);
  let titles = titlesIn(root.children);
  const [first] = root.children;
  if (!first || titles.length === 0) return null;
  if (
    isField(first) &&
    first.kind !== 'aside' &&
    titles.every(({ level }) => level >= Math.max(2, first.level))
  )
    return null;
  while (areGroups(titles)) titles = titlesIn(titles.flatMap(({ children }) => children));
  return Math.min(...titles.map(({ level }) => level));
}

/** The first heading of each level that could be a title, or failing that any. */
export function firstOfEachLevel(root: Section): Section[] {
  const firsts: Section[] = [];
  function visit({ children }: Section): void {
    for (const child of children) {
      const held = firsts[child.level];
      if (!held || (held.kind && !child.kind)) firsts[child.level] = child;
      visit(child);
    }
  }
  visit(root);
  return firsts.filter(Boolean);
}
