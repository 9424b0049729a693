// How text is written into a cell and read back. Each pair of rules undoes the other.

/** What a spreadsheet would run. An apostrophe that is already there gets a second, so that it survives. */
export const FORMULA = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}

export function joinOptions(options: readonly string[]): string {
  return options.map((option) => option.replace(/[|｜]/g, '\\$&').replace(/\\$/, '\\ ')).join('|');
}

/** A Chinese keyboard types the wide bar. */
export function splitOptions(cell: string): string[] {
  return cell.split(/(?<!\\)[|｜]/).map((option) => option.replace(/\\([|｜])/g, '$1'));
}
