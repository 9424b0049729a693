import { LIMITS } from '@journal/core';

import { unescapeLine } from '../markdownText';
import { eachLine, isRule, listItemOf } from './markdownLines';

/** A body that no record could hold. It is passed on unread, to be refused for its length. */
const isHuge = (body: string): boolean => body.length > LIMITS.recordBytes * 2;

/** The words as written, with escapes undone and without the rules that only divide a page. */
export function proseOf(body: string): string {
  if (isHuge(body)) return body;
  const lines: string[] = [];
  let [previous, filled] = [0, 0];
  eachLine(body, ({ text, number, code }) => {
    if (!code && isRule(text)) previous += 2;
    else {
      lines.push('\n'.repeat(Math.max(1, number - previous)) + (code ? text : unescapeLine(text.trimEnd())));
      previous = number;
      if (text.trim() !== '') filled++;
    }
    // No field has room for more, so what has been read is enough to have it refused.
    return filled <= LIMITS.longFieldCharacters;
  });
  return lines.join('').trim();
}

/** Each list item is an option, with what is indented under it. `rest` is the source around the list. */
export function listOf(body: string): { items: string[]; rest: string } {
  const items: string[] = [];
  if (isHuge(body)) return { items, rest: body };
  let [rest, indent, itemEnd] = ['', Infinity, -Infinity];
  eachLine(body, ({ text, number, code }) => {
    if (text.trim() === '' || (!code && isRule(text))) return;
    const item = code ? undefined : listItemOf(text);
    if (item && item.indent <= indent + 1) {
      items.push(item.text.trim());
      [indent, itemEnd] = [item.indent, number];
    } else if (number === itemEnd + 1 || (itemEnd > 0 && /^\s/.test(text))) {
      items[items.length - 1] += `\n${text.trim()}`;
      itemEnd = number;
    } else {
      rest += `${text}\n`;
      itemEnd = -Infinity;
    }
  });
  return { items: items.map(unescapeLine), rest };
}
