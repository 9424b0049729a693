import { accept, LIMITS } from '@journal/core';

import { splitOptions, unescapeFormula } from '../csvCells';
import { eachRow, isFilled, type CsvRow } from './csvRows';
import { columnOf } from './names';
import { refuseFile, type FileResult, type RawRow, type ParsedImport } from './parsedImport';

// Tab comes first: in a file of one column, commas and semicolons are then part of the title.
const SEPARATORS = ['\t', ',', ';'];
const HEADER_SEARCH = { characters: 65_536, rows: 20 };
/** Empty ones included. A spreadsheet can write out its whole sheet, which has fewer. */
const MOST_ROWS = 1_100_000;

interface Header {
  separator: string;
  row: number;
  names: string[];
  known: number;
}

const isEmpty = ({ cells, fault }: CsvRow): boolean => !fault && !cells.some(isFilled);

function textOf(cell = ''): string {
  return unescapeFormula(cell.trim());
}

/** The early row that names a title and the most other fields. What is above it, such as `sep=;`, is no data. */
export function findHeader(text: string): Header | undefined {
  let best: Header | undefined;
  for (const separator of SEPARATORS) {
    let seen = 0;
    eachRow(text.slice(0, HEADER_SEARCH.characters), separator, (read) => {
      if (isEmpty(read)) return true;
      const { cells, row } = read;
      const names = cells.map(textOf);
      const columns = new Set(names.map(columnOf).filter(Boolean));
      const gain = best
        ? columns.size - best.known || (row === best.row ? names.length - best.names.length : 0)
        : 1;
      if (columns.has('title') && gain > 0) best = { separator, row, names, known: columns.size };
      return ++seen < HEADER_SEARCH.rows;
    });
  }
  return best;
}

export function readCsv(text: string): FileResult<ParsedImport<RawRow>> {
  const header = findHeader(text);
  if (!header) return refuseFile({ code: 'no-title-column' });
  const columns = header.names.map(columnOf);
  const repeated = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeated) return refuseFile({ code: 'repeated-column', field: repeated });

  const unused = new Set(header.names.filter((name, index) => name && !columns[index]));
  const parsed: ParsedImport<RawRow> = { format: 'csv', rows: [], skipped: [], unusedColumns: [] };
  const places = new Map(columns.map((column, index) => [column, index]));
  const tooMany = refuseFile({ code: 'too-many-rows', limit: LIMITS.importRows });
  let fault: FileResult<never> | undefined;

  eachRow(text, header.separator, (read) => {
    const { cells, row } = read;
    if (row > MOST_ROWS) fault = tooMany;
    if (isEmpty(read)) return !fault;
    // A quote left open swallows the rows after it, so nothing that follows can be trusted.
    if (read.fault === 'broken') fault = refuseFile({ code: 'broken-quote', row });
    if (fault || row <= header.row) return !fault;
    // The end of a code fence that was copied with the table, and the header of a second file pasted below.
    if (cells.length === 1 && header.known > 1 && textOf(cells[0]) === '```') return true;
    if (header.known > 1 && header.names.every((name, index) => name === textOf(cells[index]))) return true;

    const cell = (column: (typeof columns)[number]): string => textOf(cells[places.get(column) ?? -1]);
    const title = cell('title');
    if (read.fault) {
      parsed.skipped.push({ row, title, code: 'record-too-large' });
    } else if (cells.some((each, index) => index >= columns.length && isFilled(each))) {
      parsed.skipped.push({ row, title, code: 'extra-cells' });
    } else if (Number(cell('cycleNumber')) > 1) {
      parsed.skipped.push({ row, title, code: 'later-cycle' });
    } else {
      cells.forEach(
        (each, index) => header.names[index] === '' && isFilled(each) && unused.add(`#${index + 1}`),
      );
      parsed.rows.push({
        row,
        title,
        context: cell('context'),
        options: splitOptions(cell('options')),
        rationale: cell('rationale'),
        expectedOutcome: cell('expectedOutcome'),
        cycleDays: cell('cycleDays'),
      });
    }
    if (parsed.rows.length + parsed.skipped.length > LIMITS.importRows) fault = tooMany;
    return !fault;
  });
  return fault ?? accept({ ...parsed, unusedColumns: [...unused] });
}
