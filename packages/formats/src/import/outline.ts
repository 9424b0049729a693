import { LIMITS } from '@journal/core';

import { eachLine, hashHeading, underlinedHeading, type Heading, type Line } from './markdownLines';
import { sectionOf, type SectionKind } from './names';

/** Far more than the largest import that is allowed has, with all of its subheadings. */
const MOST_HEADINGS = LIMITS.importRows * 15;
/** It begins with a key. Without one, two lines of dashes only divide the page. */
const FRONT_MATTER = /^\s{0,99}---[ \t]*\n[^\s#:][^\n:]{0,60}:[^]{0,10000}?\n(?:---|\.\.\.)[ \t]*(?:\n|$)/;
/** Shared by all sections without subsections, of which a large file has hundreds of thousands. */
const NO_CHILDREN: Section[] = [];

export interface Section extends Heading {
  row: number;
  /** The last line that holds something, of this section or of one inside it. */
  lastRow: number;
  kind: SectionKind | undefined;
  /** The source between this heading and the next. */
  body: string;
  children: Section[];
}

export interface Outline {
  /** Has no heading. Its body is what comes before the first. */
  root: Section;
  frontMatter: string;
}

function frontMatterOf(text: string): string {
  const block = FRONT_MATTER.exec(text)?.[0] ?? '';
  // A heading between two rules shows a page of notes, whatever its first line looks like.
  return /\n\n#{1,6} |\n#{1,6} .*\n\n/.test(block) ? '' : block;
}

/** The file as a tree of headings, or null where it has too many. */
export function outlineOf(text: string): Outline | null {
  const frontMatter = frontMatterOf(text);

  const sectionFor = ({ level, text: name }: Heading, row: number): Section => {
    const kind = sectionOf(name);
    return { level, text: name, row, lastRow: row, kind, body: '', children: NO_CHILDREN };
  };
  const root = sectionFor({ level: 0, text: '' }, 1);
  const open = [root];
  let [current, bodyStart, count] = [root, frontMatter.length, 0];
  /** A line that stands alone, and so becomes a heading if the next underlines it. */
  let lone: Line | undefined;
  let [lastProse, lastFilled, filledBefore] = [-1, 0, 0];

  function closeFrom(level: number, lastRow: number): void {
    while ((open.at(-1)?.level ?? -1) >= level) (open.pop() as Section).lastRow = lastRow;
  }

  eachLine(text, (line) => {
    if (line.start < frontMatter.length || line.text.trim() === '') return true;
    const hashed = line.code ? undefined : hashHeading(line.text);
    const above = !hashed && !line.code && lone?.number === line.number - 1 ? lone : undefined;
    const heading = hashed ?? (above && underlinedHeading(above.text, line.text));
    const endOfPrevious = above ? filledBefore : lastFilled;
    [filledBefore, lastFilled] = [lastFilled, line.number];
    lone = !heading && !line.code && lastProse < line.number - 1 ? line : undefined;
    if (!heading) {
      if (!line.code) lastProse = line.number;
      return true;
    }

    const { start, number: row } = above ?? line;
    current.body = text.slice(bodyStart, start);
    bodyStart = line.start + line.text.length;
    closeFrom(heading.level, endOfPrevious);
    current = sectionFor(heading, row);
    const parent = open.at(-1) ?? root;
    if (parent.children === NO_CHILDREN) parent.children = [current];
    else parent.children.push(current);
    open.push(current);
    return ++count <= MOST_HEADINGS;
  });
  current.body = text.slice(bodyStart);
  closeFrom(0, lastFilled);
  return count > MOST_HEADINGS ? null : { root, frontMatter };
}
