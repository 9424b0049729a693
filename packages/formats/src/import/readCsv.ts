import { accept, LIMITS } from '@journal/core';
import Papa from 'papaparse';

import { splitOptions, unescapeFormula } from '../csvCells';
import { columnOf } from './names';
import { refuseFile, type FileResult, type RawRow, type Reading } from './reading';

// Tab comes first: in a file of one column, commas and semicolons are then part of the title.
const SEPARATORS = ['\t', ',', ';'];
const HEADER_SEARCH = { characters: 65_536, rows: 20 };

interface Header {
  separator: string;
  row: number;
  names: string[];
  known: number;
}

const isFilled = (cell: string): boolean => cell.trim() !== '';

/** A quote after ", " opens a cell for the person who typed it, but would not for the parser. */
function tightenQuotes(text: string, separator: string): string {
  if (!text.includes(`${separator} "`)) return text;
  const quoted = `"[^"]*(?:""[^"]*){0,${LIMITS.longFieldCharacters}}"`;
  const quotedCell = new RegExp(`(^|${separator}) *(${quoted})(?= *(?:${separator}|$))`, 'gm');
  return text.replace(quotedCell, '$1$2');
}

/** Visits the rows that hold something, until `visit` answers false. */
function eachRow(
  text: string,
  delimiter: string,
  visit: (cells: string[], row: number, broken: boolean) => boolean,
): void {
  let row = 0;
  Papa.parse<string[]>(tightenQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    fastMode: false,
    step: ({ data, errors }, parser) => {
      row++;
      if ((errors.length > 0 || data.some(isFilled)) && !visit(data, row, errors.length > 0)) parser.abort();
    },
  });
}

function textOf(cell = ''): string {
  return unescapeFormula(cell.trim());
}

/** The early row that names a title and the most other fields. What is above it, such as `sep=;`, is no data. */
export function findHeader(text: string): Header | undefined {
  let best: Header | undefined;
  for (const separator of SEPARATORS) {
    let seen = 0;
    eachRow(text.slice(0, HEADER_SEARCH.characters), separator, (cells, row) => {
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

export function readCsv(text: string): FileResult<Reading<RawRow>> {
  const header = findHeader(text);
  if (!header) return refuseFile({ code: 'no-title-column' });
  const columns = header.names.map(columnOf);
  const repeated = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeated) return refuseFile({ code: 'repeated-column', field: repeated });

  const unused = new Set(header.names.filter((name, index) => name && !columns[index]));
  const reading: Reading<RawRow> = { format: 'csv', rows: [], skipped: [], unusedColumns: [] };
  const places = new Map(columns.map((column, index) => [column, index]));
  let fault: FileResult<never> | undefined;

  eachRow(text, header.separator, (cells, row, broken) => {
    // A quote left open swallows the rows after it, so nothing that follows can be trusted.
    if (broken) fault = refuseFile({ code: 'broken-quote', row });
    if (fault || row <= header.row) return !fault;
    // The end of a code fence that was copied with the table, and the header of a second file pasted below.
    if (cells.length === 1 && header.known > 1 && textOf(cells[0]) === '```') return true;
    if (header.known > 1 && header.names.every((name, index) => name === textOf(cells[index]))) return true;

    const cell = (column: (typeof columns)[number]): string => textOf(cells[places.get(column) ?? -1]);
    const [title, options] = [cell('title'), cell('options')];
    if (cells.some((each, index) => index >= columns.length && isFilled(each))) {
      reading.skipped.push({ row, title, code: 'extra-cells' });
    } else if (Number(cell('cycleNumber')) > 1) {
      reading.skipped.push({ row, title, code: 'later-cycle' });
    } else {
      cells.forEach(
        (each, index) => header.names[index] === '' && isFilled(each) && unused.add(`#${index + 1}`),
      );
      reading.rows.push({
        row,
        title,
        context: cell('context'),
        // Left whole, a cell that no record could hold is refused for its length.
        options: options.length > LIMITS.recordBytes ? [options] : splitOptions(options),
        rationale: cell('rationale'),
        expectedOutcome: cell('expectedOutcome'),
        cycleDays: cell('cycleDays'),
      });
    }
    if (reading.rows.length + reading.skipped.length > LIMITS.importRows) {
      fault = refuseFile({ code: 'too-many-rows', limit: LIMITS.importRows });
    }
    return !fault;
  });
  return fault ?? accept({ ...reading, unusedColumns: [...unused] });
}
