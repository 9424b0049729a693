import { Lexer, Tokenizer } from 'marked';

// Marked's lexer is given one line at a time. Given a whole file it copies the rest after each block, and
// recurses on nested lists and quotes, so a large or odd file would take minutes or overflow the stack.

const LONGEST_MARKER_LINE = 1000;
const LIST_MARKER = /^( {0,3})(?:(?:[-*+•]|\d{1,9}[.)])\s+|\d\d?、\s*)(?:\[([ xX])\][ \t]+)?/;
const BOX = /^\s*(?:[-*] )?\[([ xX])\][ \t]+/;
/** A heading typed without its space. `#tag` and `#1` are not, nor is a line of several tags. */
const TIGHT_HEADING = /^(#{2,6}(?=[^\s#])|#(?=[A-Z\u00c0-\uffff]|\d+[\u4e00-\u9fff]))(?!.*\s#\S)/;

const tokenizer = new Tokenizer();
// A tokenizer gets its rules from the lexer that it is handed to.
const lexer = new Lexer({ gfm: true, tokenizer });

export interface Line {
  text: string;
  /** Where it begins in the text. */
  start: number;
  number: number;
  /** Part of a fenced block, where nothing is markup. */
  code: boolean;
}

export interface Heading {
  level: number;
  text: string;
}

export function listItemOf(line: string): { indent: number; text: string; ticked: boolean } | undefined {
  const match = LIST_MARKER.exec(line);
  if (!match) return undefined;
  const [marker, indent = '', box = ' '] = match;
  return { indent: indent.length, text: line.slice(marker.length), ticked: box !== ' ' };
}

/** An option outside a list, as in a cell, can have a box too. */
export function withoutBox(option: string): { text: string; ticked: boolean } {
  const [marker = '', box = ' '] = BOX.exec(option) ?? [];
  return { text: option.slice(marker.length), ticked: box !== ' ' };
}

function fenceIn(line: string): string | undefined {
  const start = (listItemOf(line)?.text ?? line).trimStart();
  return tokenizer.fences(start) && /^(?:`+|~+)/.exec(start)?.[0];
}

/** Visits the lines that hold something, until `visit` answers false. */
export function eachLine(text: string, visit: (line: Line) => boolean | void): void {
  let fence: string | undefined;
  for (let start = 0, end = 0, number = 1; start < text.length; start = end + 1, number++) {
    end = text.indexOf('\n', start);
    if (end < 0) end = text.length;
    if (end === start) continue;
    const line = text.slice(start, end);
    const marker = line.length <= LONGEST_MARKER_LINE && /```|~~~/.test(line) ? fenceIn(line) : undefined;
    const code = Boolean(fence ?? marker);
    if (!fence) fence = marker;
    else if (marker?.startsWith(fence) && line.trim() === marker) fence = undefined;
    if (visit({ text: line, start, number, code }) === false) return;
  }
}

function headingFrom(token: { depth: number; text: string } | undefined): Heading | undefined {
  // The tokenizer queues each heading for inline markup, which is never asked for.
  lexer.inlineQueue.length = 0;
  return token && { level: token.depth, text: token.text };
}

export function hashHeading(line: string): Heading | undefined {
  if (!/^ {0,3}#/.test(line)) return undefined;
  // A web page gives a no-break space after the hashes, and a Chinese keyboard a wide one or none.
  return headingFrom(tokenizer.heading(line.replace(/^(#{1,6})[^\S ]/, '$1 ').replace(TIGHT_HEADING, '$1 ')));
}

export function underlinedHeading(above: string, line: string): Heading | undefined {
  const possible = above.length + line.length <= LONGEST_MARKER_LINE && /^ {0,3}(?:==|--)/.test(line);
  return possible ? headingFrom(tokenizer.lheading(`${above}\n${line}`)) : undefined;
}

export function isRule(line: string): boolean {
  return line.length <= LONGEST_MARKER_LINE && tokenizer.hr(line) !== undefined;
}

export const isTableRule = (line: string): boolean =>
  line.length <= LONGEST_MARKER_LINE && /^[\s|:-]+$/.test(line) && /-\s*:?\s*\||\|\s*:?-/.test(line);

const EMPHASIS = /(?<![\\\w*])(\*{1,3}|_{1,3}|`)(?=[^\s*_])(.{1,200}?)(?<![\s\\])\1(?![\w*])/g;
const LINK = /(?<!\\)!?\[([^[\]]*)\]\(([^()]*)\)|(?<!\\)\[\[([^[\]]+)\]\]/g;

export function withoutEmphasis(text: string): string {
  return text.length > LONGEST_MARKER_LINE ? text : text.replace(EMPHASIS, '$2');
}

/** Each link becomes its text, and its address is given apart. */
export function withoutLinks(source: string): { text: string; addresses: string[] } {
  const addresses: string[] = [];
  if (source.length > LONGEST_MARKER_LINE) return { text: source, addresses };
  const text = source.replace(LINK, (_, words?: string, address?: string, page?: string) => {
    if (address) addresses.push(address);
    return words ?? page ?? '';
  });
  return { text, addresses };
}
