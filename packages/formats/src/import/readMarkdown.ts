import { accept, isBlank, LIMITS } from '@journal/core';

import { outlineOf, type Section } from './outline';
import { refuseFile, type FileResult, type RawRow, type ParsedImport, type Skip } from './parsedImport';
import { listOf, proseOf } from './sectionText';

const NAMES_A_COLLECTION = /decisions|journal|\blog\b|\bnotes\b|[决決][定策]|日[志誌记記]/i;

/** A decision may itself be called "Context", which shows in its having fields of its own. */
function isField(section: Section): boolean {
  const sameFields = section.children.some(({ kind }) => kind && kind !== 'aside');
  return section.kind !== undefined && section.kind !== 'export' && !sameFields;
}

function holdsFields(section: Section): boolean {
  return section.children.some((child) => isField(child) || holdsFields(child));
}

/** Whether a heading, such as "My decisions" or "2027", only gathers the decisions under it. */
function isGroup(section: Section, alone: boolean): boolean {
  const { children, body, text } = section;
  if (children.length === 0) return section.kind === 'export';
  if (children.some((child) => isField(child) && child.kind !== 'aside')) {
    // Fields on the level of the titles that they follow.
    return alone && !children[0]?.kind && NAMES_A_COLLECTION.test(text);
  }
  if (children.some((child) => !isField(child) && holdsFields(child))) return true;
  return alone && !children.some(isField) && (body.trim() === '' || NAMES_A_COLLECTION.test(text));
}

function joinProse(before: string, after: string): string {
  return before && after ? `${before}\n\n${after}` : before || after;
}

/** Options are a list, or else subheadings, or else one to a line. Gives back the subsections still to be read. */
function fillOptions(row: RawRow, { body, children }: Section): Section[] {
  const { items, rest } = listOf(body);
  const headed = items.length > 0 ? [] : children.filter(({ kind }) => !kind);
  const named = items.concat(headed.map(({ text }) => text));
  for (const option of named.length > 0 ? named : proseOf(rest).split('\n')) {
    // One too many is enough to have the decision refused.
    if (row.options.length <= LIMITS.options && !isBlank(option)) row.options.push(option);
  }
  if (named.length > 0) row.context = joinProse(row.context, proseOf(rest));
  return headed.length > 0
    ? children.filter((child) => child.body.trim() || child.children.length > 0)
    : children;
}

function fill(row: RawRow, section: Section, skipped: Skip[], inherited?: Section['kind']): void {
  const kind = section.kind ?? inherited;
  if (kind === 'letter' || kind === 'review')
    skipped.push({ row: section.row, title: row.title, code: kind });
  if (kind === 'letter' || kind === 'review' || kind === 'details') return;

  let { children } = section;
  if (section.kind === 'options') children = fillOptions(row, section);
  else if (section.kind === 'cycleDays' && row.cycleDays === '') {
    const [days = '', ...rest] = proseOf(section.body).split('\n');
    row.cycleDays = days;
    row.context = joinProse(row.context, rest.join('\n').trim());
  } else {
    const field = kind === 'rationale' || kind === 'expectedOutcome' ? kind : 'context';
    const heading = section.kind === field ? '' : section.text;
    row[field] = joinProse(row[field], joinProse(heading, proseOf(section.body)));
  }
  for (const child of children) fill(row, child, skipped, kind);
}

export function readMarkdown(text: string): FileResult<ParsedImport<RawRow>> {
  const outline = outlineOf(text);
  const tooMany = refuseFile({ code: 'too-many-rows', limit: LIMITS.importRows });
  if (!outline) return tooMany;
  const rows: RawRow[] = [];
  const skipped: Skip[] = outline.hasFrontMatter ? [{ row: 1, code: 'front-matter' }] : [];
  /** Prose above a decision, which has nowhere else to go. */
  let preface = '';

  function begin(row: number, title: string, body: string): RawRow {
    const context = joinProse(preface, proseOf(body));
    const begun = { row, title, context, options: [], rationale: '', expectedOutcome: '', cycleDays: '' };
    preface = '';
    rows.push(begun);
    return begun;
  }

  function gather(group: Section): void {
    if (group.kind !== 'export') preface = joinProse(preface, proseOf(group.body));
    for (const section of group.children) {
      if (isField(section)) fill(rows.at(-1) ?? begin(section.row, '', ''), section, skipped);
      else if (isGroup(section, group.level === 0 && group.children.length === 1)) {
        if (section.kind !== 'export')
          skipped.push({ row: section.row, title: section.text, code: 'group-heading' });
        gather(section);
      } else {
        const row = begin(section.row, section.text, section.body);
        for (const child of section.children) fill(row, child, skipped);
      }
    }
  }

  gather(outline.root);
  if (rows.length > LIMITS.importRows) return tooMany;
  if (!rows.some(({ title }) => title)) return refuseFile({ code: 'no-headings' });
  return accept({ format: 'markdown', rows, skipped, unusedColumns: [] });
}
