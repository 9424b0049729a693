import { LIMITS } from '@journal/core';

import { unescapeLine } from '../markdownText';
import { eachLine, hashHeading, underlinedHeading, type Heading, type Line } from './markdownLines';
import { sectionOf, type SectionKind } from './names';

/** Far more than the largest import that is allowed has, with all of its subheadings. */
const MOST_HEADINGS = LIMITS.importRows * 15;
const FRONT_MATTER = /^\s{0,99}---[ \t]*\n[\w#-][^\n]{0,200}:[^]{0,10000}?\n(?:---|\.\.\.)[ \t]*(?:\n|$)/;

export interface Section extends Heading {
  row: number;
  kind: SectionKind | undefined;
  /** The source between this heading and the next. */
  body: string;
  children: Section[];
}

interface Outline {
  /** Has no heading. Its body is what comes before the first. */
  root: Section;
  hasFrontMatter: boolean;
}

function plainHeading(text: string): string {
  const [, , inner] = /^(\*\*|__|\*|_)([^*_]+)\1$/.exec(text) ?? [];
  return unescapeLine(inner ?? text);
}

/** The file as a tree of headings, or null where it has too many. */
export function outlineOf(text: string): Outline | null {
  const frontMatter = FRONT_MATTER.exec(text)?.[0] ?? '';
  const root: Section = { level: 0, text: '', row: 1, kind: undefined, body: '', children: [] };
  const open = [root];
  let [current, bodyStart, count] = [root, frontMatter.length, 0];
  /** A line that stands alone, and so becomes a heading if the next underlines it. */
  let lone: Line | undefined;
  let lastProse = -1;

  eachLine(text, (line) => {
    if (line.start < frontMatter.length || line.text.trim() === '') return true;
    const hashed = line.code ? undefined : hashHeading(line.text);
    const above = !hashed && !line.code && lone?.number === line.number - 1 ? lone : undefined;
    const heading = hashed ?? (above && underlinedHeading(above.text, line.text));
    lone = !heading && !line.code && lastProse < line.number - 1 ? line : undefined;
    if (!heading) {
      if (!line.code) lastProse = line.number;
      return true;
    }

    const { start, number: row } = above ?? line;
    current.body = text.slice(bodyStart, start);
    bodyStart = line.start + line.text.length;
    const name = plainHeading(heading.text);
    current = { level: heading.level, text: name, row, kind: sectionOf(name), body: '', children: [] };
    while ((open.at(-1)?.level ?? 0) >= heading.level) open.pop();
    open.at(-1)?.children.push(current);
    open.push(current);
    return ++count <= MOST_HEADINGS;
  });
  current.body = text.slice(bodyStart);
  return count > MOST_HEADINGS ? null : { root, hasFrontMatter: frontMatter !== '' };
}
