import { LIMITS } from '@journal/core';

import { isDate } from './dates';
import { frontMatterEntries, type FrontMatterEntry } from './frontMatter';
import { firstOfEachLevel, guessLevel, isField, namesACollection } from './headingLevel';
import { withoutEmphasis, withoutLinks } from './markdownLines';
import { addBody, addPassage, addSection, headingText } from './markdownSections';
import { neverATitle } from './names';
import { outlineOf, type Section } from './outline';
import { WHOLE_FILE, type Layout, type ReadOptions } from './parsedImport';
import {
  addOption,
  addText,
  blankRawDecision,
  joinProse,
  labelled,
  unreadFile,
  type RawDecision,
  type RawFile,
} from './rawDecision';
import { proseOf } from './sectionText';
import { splitLabels } from '../labelList';
import { unescapeLine } from '../markdownText';

/** The lines that our own export writes under its heading: its date and count, and what it leaves out. */
const COVER_LINE =
  /^(?:.{1,20} · \d+ (?:decisions?|个决定|個決定)|\d+ (?:sealed letters?|decisions? could not be read and \w+) not included\.|有 \d+ .{1,15}未包含在[内內]。) *$/gm;

function titleOf({ text }: Section): { title: string; addresses: string[] } {
  const linkless = withoutLinks(text);
  return { title: unescapeLine(withoutEmphasis(linkless.text)), addresses: linkless.addresses };
}

/** Reads each heading of `level` as a decision. A heading above that level with no such heading under it is one too. */
function readDecisions(root: Section, level: number, file: number, read: RawFile): void {
  const isPart = (section: Section): boolean =>
    isField(section) && (section.level > level || neverATitle(section.text) !== undefined);
  const isGroup = (section: Section): boolean =>
    section.level < level && section.children.some((child) => child.level <= level && !isPart(child));
  /** Collects what stands above a decision, and becomes that decision. */
  let next = blankRawDecision({ file, row: 1 });

  function readGroup(group: Section, date: string): void {
    addText(
      next,
      'context',
      proseOf(group.kind === 'export' ? group.body.replace(COVER_LINE, '') : group.body),
    );
    if (next.context) next.firstRow ??= group.row;
    let current: RawDecision | undefined;
    for (const section of group.children) {
      if (read.decisions.length > LIMITS.importRows) return;
      const { row, lastRow } = section;
      if (isGroup(section)) {
        const title = headingText(section);
        if (!isDate(title) && section.kind !== 'export')
          read.skipped.push({ file, row, title, code: 'group-heading' });
        readGroup(section, isDate(title) ? title : date);
        current = read.decisions.at(-1);
      } else if (isPart(section)) {
        addSection(current ?? next, section, read);
        if (current) current.lastRow = lastRow;
        else next.firstRow ??= row;
        if (section.level <= level)
          read.notices.push({ file, row, title: headingText(section), code: 'same-level' });
      } else {
        const { title, addresses } = titleOf(section);
        current = Object.assign(next, { row, lastRow, title });
        next = blankRawDecision({ file, row });
        addText(current, 'context', addresses.join('\n'));
        addBody(current, 'context', section.body, true);
        for (const child of section.children) addSection(current, child, read);
        addText(current, 'decidedOn', date || (isDate(title) ? title : ''));
        read.decisions.push(current);
        // Frees the outline as it is read, which lowers the peak of memory for a large file.
        section.children = [];
      }
    }
  }
  readGroup(root, '');
}

function readWholeFile(root: Section, title: string, file: number, read: RawFile): void {
  const raw = { ...blankRawDecision({ file, row: 1 }), title, lastRow: root.lastRow };
  addBody(raw, 'context', root.body, true);
  for (const child of root.children) addSection(raw, child, read);
  read.decisions.push(raw);
}

/** Front matter describes its file, so it fills fields only where the file is one decision. */
function addFrontMatter(entries: FrontMatterEntry[], file: number, read: RawFile): void {
  const raw = read.decisions.length === 1 ? read.decisions[0] : undefined;
  let leftOut: { lastRow: number; value: string } | undefined;
  for (const { row, lastRow, key, field, text } of entries) {
    if (raw && field) {
      leftOut = undefined;
      raw.firstRow = 1;
      if (field === 'title') addText(raw, 'context', text === raw.title ? '' : text);
      else if (field === 'options' && text.startsWith('['))
        for (const each of splitLabels(text)) addOption(raw, each);
      else addPassage(raw, field, text, key);
    } else if (leftOut)
      Object.assign(leftOut, { lastRow, value: joinProse(leftOut.value, labelled(key, text)) });
    else {
      const remark = { file, row, lastRow, code: 'front-matter', value: labelled(key, text) } as const;
      read.skipped.push((leftOut = remark));
    }
  }
}

export function readMarkdown(text: string, name: string, options: ReadOptions): RawFile {
  const { file = 0 } = options;
  const outline = outlineOf(text);
  const tooMany = unreadFile({ code: 'too-many-rows', limit: LIMITS.importRows });
  if (!outline) return tooMany;
  const { root } = outline;
  const entries = frontMatterEntries(outline.frontMatter);
  const givenTitle = entries.find(({ field }) => field === 'title')?.text ?? '';
  const fileTitle = givenTitle || name.replace(/\.\w{1,8}$/, '');

  function defaultLevel(): number | null {
    const guessed = guessLevel(root);
    if (guessed === null)
      return givenTitle || options.amongOthers || root.children.length > 0 ? WHOLE_FILE : null;
    const titleIsTheTop =
      givenTitle && !namesACollection(givenTitle) && root.children.every((top) => top.level > 1);
    return titleIsTheTop ? WHOLE_FILE : guessed;
  }

  const level = options.level ?? defaultLevel();
  const levels = firstOfEachLevel(root).map((first) => ({
    level: first.level,
    example: titleOf(first).title,
  }));
  const layout: Layout = {
    format: 'markdown',
    level,
    levels: [...levels, { level: WHOLE_FILE, example: fileTitle }],
  };
  const ownExport = root.children.some(({ kind }) => kind === 'export');
  const read: RawFile = { layout, ownExport, decisions: [], skipped: [], notices: [] };
  if (level === WHOLE_FILE) readWholeFile(root, fileTitle, file, read);
  else if (level !== null) readDecisions(root, level, file, read);
  if (read.decisions.length > LIMITS.importRows) return { ...tooMany, layout };
  if (read.decisions.length === 0) return unreadFile({ code: 'no-headings' }, layout);
  addFrontMatter(entries, file, read);
  return read;
}
