import { LIMITS } from '@journal/core';

import { eachLine, isRule, listItemOf } from './markdownLines';
import { fieldOf } from './names';
import type { FileField } from '../fileFields';
import { unescapeLine } from '../markdownText';

const BOLD_LABEL = /^(\*\*|__)([^*_:：]{1,60})(?:[:：]\s?\1|\1\s?[:：]|\1\s*$)\s*/;
const PLAIN_LABEL = /^()([^:：]{1,60})[:：]\s*/;

/** A body that no record could hold. It is passed on unread, to be refused for its length. */
export const isHuge = (body: string): boolean => body.length > LIMITS.recordBytes * 2;

/** The words as written, with escapes undone and without the rules that only divide a page. */
export function proseOf(body: string): string {
  if (isHuge(body)) return body;
  // Most bodies need no change, and a slice of the file costs no memory.
  if (!/[\\&]|[^\S\n]\n|^ {0,3}([-*_]) *\1 *\1/m.test(body)) return body.trim();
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

export interface LabelledLine {
  /** Undefined for a label that names no field. */
  field: FileField | undefined;
  label: string;
  rest: string;
  isBold: boolean;
}

/** Reads `**Context:** …`, also in a list. With `plain`, a field's name needs no bold. */
export function labelledLine(line: string, plain: boolean): LabelledLine | undefined {
  const text = listItemOf(line)?.text ?? line;
  const bold = BOLD_LABEL.exec(text);
  const [marker, , label = ''] = bold ?? (plain ? PLAIN_LABEL.exec(text) : null) ?? [];
  if (marker === undefined) return undefined;
  const field = fieldOf(label);
  // A list item that begins in bold is still an item of its list.
  const isLabel = field !== undefined || (bold !== null && text === line && /[:：]/.test(marker));
  return isLabel
    ? { field, label: label.trim(), rest: text.slice(marker.length), isBold: bold !== null }
    : undefined;
}
