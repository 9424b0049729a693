import { LIMITS } from '@journal/core';

// How text is written into a cell and read back. Each pair of rules undoes the other.

/** What a spreadsheet would run. An apostrophe that is already there gets a second, so that it survives. */
export const FORMULA = /^'*[=+\-@\t\r]/;

export function cellText(cell = ''): string {
  const text = cell.trim();
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}

export function joinOptions(options: readonly string[]): string {
  return options.map((option) => option.replace(/[|｜]/g, '\\$&').replace(/\\$/, '\\ ')).join('|');
}

/** A Chinese keyboard types the wide bar. */
export const OPTION_BAR = /(?<!\\)[|｜]/;

/** Of a list that is too long, gives just enough to show that. */
export function splitOptions(cell: string): string[] {
  return cell
    .split(/(?<!\\)[|｜](?:[\s\u200b-\u200d\u2060|｜]*[|｜])?/, LIMITS.options + 2)
    .map((option) => option.replace(/\\([|｜])/g, '$1'));
}
