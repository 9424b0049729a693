import { eachLine, listItemOf, withoutEmphasis } from './markdownLines';
import { addOptions } from './markdownOptions';
import { isHighImportance, isReviewPart } from './names';
import type { Section } from './outline';
import type { Remark } from './parsedImport';
import { addText, joinProse, type RawDecision, type RawFile } from './rawDecision';
import { isHuge, labelledLine, proseOf } from './sectionText';
import type { FileField } from '../fileFields';
import { unescapeLine } from '../markdownText';

type ProseField = 'context' | 'rationale' | 'expectedOutcome';

/** How our own export describes a cycle, in any version. */
const CYCLE_LINE = /^(\d+)(?:-day (?:review|cycle): | 天(?:复盘|回顧|[周週]期)：).* · /;

const isProseField = (kind: string | undefined): kind is ProseField =>
  kind === 'context' || kind === 'rationale' || kind === 'expectedOutcome';

export const headingText = (section: Section): string => unescapeLine(withoutEmphasis(section.text));

/** A field with one value takes the first line, and the rest goes into the context. */
export function addPassage(raw: RawDecision, field: FileField, source: string, label: string): void {
  if (isHuge(source)) addText(raw, 'context', source);
  else if (field === 'options') addOptions(raw, source);
  else if (isProseField(field)) addText(raw, field, proseOf(source));
  else if (field === 'tagIds' || field === 'emotionIds') addText(raw, field, proseOf(source), label);
  else {
    const text = source.trim();
    const [line = ''] = text.split('\n', 1);
    const item = /^\s*\n/.test(source) ? listItemOf(line) : undefined;
    addText(raw, field, unescapeLine((item?.text ?? line).trim()), label);
    addText(raw, 'context', proseOf(text.slice(line.length)));
  }
}

/** Divides a body at its labelled lines. What comes before the first goes to `field`. */
export function addBody(
  raw: RawDecision,
  field: FileField,
  body: string,
  plainLabels: boolean,
  name = '',
): void {
  let part = { field, label: name, start: 0 };
  let [endsWithParagraph, previous] = [false, 0];
  function endPart(end: number): void {
    addPassage(raw, part.field, body.slice(part.start, end), part.label);
    part = { field: 'context', label: '', start: end };
    endsWithParagraph = false;
  }

  if (!isHuge(body) && (plainLabels ? /[:：]|\*\*|__/ : /\*\*|__/).test(body)) {
    eachLine(body, ({ text, start, number, code }) => {
      if (endsWithParagraph && number > previous + 1) endPart(start);
      previous = number;
      const line = code ? undefined : labelledLine(text, plainLabels);
      if (!line) return;
      if (!line.field || line.field === 'title') {
        if (part.field !== 'context' && part.field !== field) endPart(start);
      } else if (!raw.labelled.includes(line.field)) {
        const end = start + text.length;
        raw.labelled.push(line.field);
        endPart(start);
        part = { field: line.field, label: line.label, start: end - line.rest.length };
        // A value beside its label ends with its line, and prose after a plain label with its paragraph.
        if (line.rest.trim() === '') return;
        if (isProseField(line.field)) endsWithParagraph = !line.isBold;
        else endPart(end);
      }
    });
  }
  endPart(body.length);
}

/** Our own list of a decision's date, ratings, labels and cycles. Anything else in it is the user's. */
function addDetails(raw: RawDecision, section: Section, { notices }: RawFile): void {
  if (isHuge(section.body)) return addText(raw, 'context', section.body);
  let [rest, from, cycles] = ['', 0, 0];
  eachLine(section.body, ({ text, start, number }) => {
    const item = listItemOf(text)?.text.trim() ?? '';
    const days = CYCLE_LINE.exec(item)?.[1];
    if (days) {
      const place = { file: raw.file, row: section.row + number - 1, title: raw.title };
      if (++cycles > 1) notices.push({ ...place, code: 'later-cycle' });
      else if (!raw.values.some(({ field }) => field === 'cycleDays')) addText(raw, 'cycleDays', days);
    } else if (isHighImportance(item)) addText(raw, 'importance', item);
    else return;
    rest += section.body.slice(from, start);
    from = start + text.length + 1;
  });
  addBody(raw, 'context', rest + section.body.slice(from), true);
}

/** Reads a section of a decision, with all that is under it. */
export function addSection(
  raw: RawDecision,
  section: Section,
  read: RawFile,
  outer: ProseField = 'context',
): void {
  const { kind, body } = section;
  let { children } = section;
  let field = outer;
  if (kind === 'letter' || kind === 'review' || kind === 'note' || kind === 'earlier-text') {
    const { row, lastRow } = section;
    const remark: Remark = { file: raw.file, row, lastRow, title: raw.title, code: kind };
    read.skipped.push(remark);
    // A subheading that we did not write is the user's own.
    const own = children.findIndex(
      (child) => !isReviewPart(child.text) && (!child.kind || child.kind === 'aside'),
    );
    children = own < 0 ? [] : children.slice(own);
    if (children[0]) remark.lastRow = children[0].row - 1;
  } else if (kind === 'details') addDetails(raw, section, read);
  else if (kind === 'options' && !isHuge(body) && children.length > 0) {
    const names = children.filter((child) => !child.kind);
    const usedAsOptions = addOptions(raw, body, names);
    if (usedAsOptions)
      children = children.filter((child) => child.kind || child.body.trim() || child.children.length > 0);
    field = 'context';
  } else if (kind === undefined || kind === 'aside' || kind === 'export') {
    if (kind) field = 'context';
    raw[field] = joinProse(raw[field], headingText(section));
    addBody(raw, field, body, false);
  } else {
    field = isProseField(kind) ? kind : 'context';
    addBody(raw, kind, body, false, headingText(section));
  }
  for (const child of children) addSection(raw, child, read, field);
}
