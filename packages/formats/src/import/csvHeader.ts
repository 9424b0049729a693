import { eachRow, isEmptyRow, isFilled } from './csvRows';
import { fieldOf, fieldOfOwnLabel } from './names';
import type { ColumnRole } from './parsedImport';
import { cellText } from '../csvCells';
import { FILE_FIELDS, HISTORY_COLUMNS } from '../fileFields';

// Tab comes first: in a file of one column, commas and semicolons are then part of the title.
const SEPARATORS = ['\t', ',', ';'];
export const HEADER_SEARCH = { characters: 65_536, rows: 20 };

export interface Header {
  separator: string;
  row: number;
  names: string[];
  /** How many fields it names. */
  known: number;
  hasTitle: boolean;
  /** No filled row is above it. */
  isFirst: boolean;
}

/** Among rows that name as many fields, a wider one wins only on the same line, or where none is named. */
function isBetter(header: Header, best: Header): boolean {
  const width = ({ names }: Header): number => names.filter(isFilled).length;
  const gain = header.known - best.known || Number(header.hasTitle) - Number(best.hasTitle);
  if (gain !== 0) return gain > 0;
  if (header.row === best.row) return header.names.length > best.names.length;
  return best.known === 0 && width(best) < 2 && width(header) > 1;
}

/** The early row that names the most fields. What is above it, such as `sep=;`, is no data. */
export function findHeader(text: string): Header | undefined {
  let best: Header | undefined;
  for (const separator of SEPARATORS) {
    let seen = 0;
    eachRow(text.slice(0, HEADER_SEARCH.characters), separator, (read) => {
      if (isEmptyRow(read)) return true;
      const names = read.cells.map(cellText);
      const fields = new Set(names.map(fieldOf).filter(Boolean));
      const hasTitle = fields.has('title');
      const header = { separator, row: read.row, names, known: fields.size, hasTitle, isFirst: seen === 0 };
      if (!read.fault && (!best || isBetter(header, best))) best = header;
      return ++seen < HEADER_SEARCH.rows;
    });
  }
  return best;
}

export function isOwnHeader({ names }: Header): boolean {
  return (
    names.includes('cycleNumber') && names.some((name) => name === 'letterText' || name === 'expectedThen')
  );
}

/** The app's own label wins over another name for a field. Two equal claims to the title are left to the user. */
export function guessRoles(header: Header): ColumnRole[] {
  const { names } = header;
  const history: readonly string[] = isOwnHeader(header) ? HISTORY_COLUMNS : ['cycleNumber'];
  const roles = names.map((name): ColumnRole => (history.includes(name) ? 'history' : 'extra'));
  const matches = [names.map(fieldOfOwnLabel), names.map(fieldOf)];
  for (const field of FILE_FIELDS) {
    const fields = matches.find((each) => each.includes(field)) ?? [];
    const index = fields.indexOf(field);
    if (index >= 0 && (field !== 'title' || index === fields.lastIndexOf(field))) roles[index] = field;
  }
  return roles;
}

/** A field has one column, so the one that had it goes into the context. */
export function withRole(roles: readonly ColumnRole[], index: number, role: ColumnRole): ColumnRole[] {
  const isShared = role === 'extra' || role === 'unused';
  return roles.map((held, at) => (at === index ? role : held === role && !isShared ? 'extra' : held));
}
