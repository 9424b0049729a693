import { isBlank, LIMITS } from '@journal/core';

import {
  eachLine,
  isRule,
  isTableRule,
  listItemOf,
  withoutBox,
  withoutEmphasis,
  withoutLinks,
} from './markdownLines';
import { addOption, addText, type RawDecision } from './rawDecision';
import { proseOf } from './sectionText';
import { OPTION_BAR } from '../csvCells';
import { unescapeLine } from '../markdownText';

const SENTENCE_END = /[.!?。！？]$/;
/** Shorter lines were ended on purpose. */
const SHORTEST_WRAPPED_LINE = 40;
/** No decision has room for more. Such a body goes to the context, and is refused for its length. */
const MOST_LINES = 5000;

interface Item {
  text: string;
  ticked?: boolean;
}

/** Chinese has no spaces between its words. */
const unwrap = (above: string, line: string): string =>
  above + (/^[\u4e00-\u9fff]/.test(line) ? '' : ' ') + line;

/** Each list item is an option, with what is indented under it. `rest` is the source around the list. */
function listOf(body: string): { items: Item[]; rest: string } {
  const items: Item[] = [];
  let [rest, indent, itemEnd] = ['', Infinity, -Infinity];
  eachLine(body, ({ text, number, code }) => {
    if (text.trim() === '' || (!code && isRule(text))) return;
    const item = code ? undefined : listItemOf(text);
    const open = items.at(-1);
    if (item && item.indent <= indent + 1) {
      items.push({ text: item.text.trim(), ticked: item.ticked });
      [indent, itemEnd] = [item.indent, number];
    } else if (open && (number === itemEnd + 1 || (itemEnd > 0 && /^\s/.test(text)))) {
      const isWrapped = number === itemEnd + 1 && !code && !listItemOf(text.trim());
      open.text = isWrapped ? unwrap(open.text, text.trim()) : `${open.text}\n${text.trim()}`;
      itemEnd = number;
    } else {
      rest += `${text}\n`;
      itemEnd = -Infinity;
    }
  });
  return { items, rest };
}

/** The first cell of each row under a table's header. */
function firstCells(lines: string[]): Item[] {
  const start = lines.findIndex(isTableRule) + 1;
  const end = lines.findIndex((line, index) => index >= start && !line.includes('|'));
  const rows = start > 0 ? lines.slice(start, end < 0 ? undefined : end) : [];
  return rows.map((row) => withoutBox(row.replace(/^\|/, '').split(OPTION_BAR, 1)[0]?.trim() ?? ''));
}

/** One option a line, except where a sentence runs on to the next. */
function unwrapped(lines: string[]): Item[] {
  const endsAsSentence = SENTENCE_END.test(lines.findLast(Boolean) ?? '');
  const items: Item[] = [];
  lines.forEach((line, index) => {
    const [above = '', open] = [lines[index - 1], items.at(-1)];
    const isLong = above.length >= SHORTEST_WRAPPED_LINE;
    const runsOn =
      /[,，、]$/.test(above) || (/^[a-z]/.test(line) ? isLong || endsAsSentence : isLong && endsAsSentence);
    if (open && above && line && runsOn && !SENTENCE_END.test(above)) open.text = unwrap(open.text, line);
    else if (line && !isRule(line)) items.push(withoutBox(line));
  });
  return items;
}

/** Those past the limit become one text, to be moved to the context. A long list then costs little memory. */
function addItems(raw: RawDecision, items: Item[]): void {
  const overflow: string[] = [];
  for (const { text, ticked } of items) {
    const isTicked = ticked && raw.ticked === null;
    if (raw.options.length >= LIMITS.options && !isTicked) overflow.push(text);
    else if (!isBlank(text)) {
      const linkless = withoutLinks(text);
      addOption(raw, unescapeLine(withoutEmphasis(linkless.text)), ticked);
      addText(raw, 'context', linkless.addresses.join('\n'));
    }
  }
  if (overflow.length > 0) addOption(raw, unescapeLine(overflow.join('\n')));
}

/** The options, and the source that goes into the context. */
function findOptions(body: string, subheadings: Item[]): { items: Item[]; rest: string } {
  const sourceLines = body.split('\n', MOST_LINES + 1);
  if (sourceLines.length > MOST_LINES) return { items: [], rest: body };
  const list = listOf(body);
  if (list.items.length > 0) return list;
  const lines = sourceLines.map((line) => line.trim());
  const cells = firstCells(lines);
  if (cells.length + subheadings.length > 0)
    return { items: cells.length > 0 ? cells : subheadings, rest: body };
  const isOneLine = lines.filter(Boolean).length === 1;
  return { items: isOneLine ? body.split(OPTION_BAR).map(withoutBox) : unwrapped(lines), rest: '' };
}

/** Options are a list, a table, the given subheadings or else lines. True where the subheadings were used. */
export function addOptions(raw: RawDecision, body: string, subheadings: Item[] = []): boolean {
  const { items, rest } = findOptions(body, subheadings);
  addItems(raw, items);
  addText(raw, 'context', proseOf(rest));
  return items === subheadings;
}
