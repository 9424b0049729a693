import { LIMITS } from '@journal/core';
import Papa from 'papaparse';

// The parser holds every cell and every fault of a row at once, so it is given the file a window at a time.

/** No row that makes a decision is longer. */
const LONGEST_ROW = LIMITS.recordBytes;
/** Rows are taken from its first part alone, so each is seen whole, with the quote that closes it. */
const WINDOW = LONGEST_ROW * 1.25;
/** Each one costs a new window. */
const MOST_STRAY_QUOTES = 100;

export interface CsvRow {
  /** Of a row that is too long, only those at its start. */
  cells: string[];
  row: number;
  /** A stray quote spoils its own line. After an open one, no row can be told from the next. */
  fault?: 'stray-quote' | 'open-quote' | 'too-long';
}

export const isFilled = (cell: string): boolean => cell.trim() !== '';

/** A quote after ", " opens a cell for the person who typed it, but would not for the parser. */
function tightenQuotes(text: string, separator: string): string {
  if (!text.includes(`${separator} "`)) return text;
  const quoted = `"[^"]*(?:""[^"]*){0,${LIMITS.longFieldCharacters}}"`;
  const quotedCell = new RegExp(`(^|${separator}) *(${quoted})(?= *(?:${separator}|$))`, 'gm');
  return text.replace(quotedCell, '$1$2');
}

/** Steps over a row without reading its cells. Gives where the next begins, or -1 for a broken quote. */
function endOfRow(text: string, separator: string): number {
  const quoteOrEnd = new RegExp(`(?:^|${separator}) *"|\n`, 'g');
  const cellEnd = new RegExp(` *(?=${separator}|\n|$)`, 'y');
  for (let found = quoteOrEnd.exec(text); found; found = quoteOrEnd.exec(text)) {
    if (found[0] === '\n') return quoteOrEnd.lastIndex;
    let closing = text.indexOf('"', quoteOrEnd.lastIndex);
    while (closing >= 0 && text[closing + 1] === '"') closing = text.indexOf('"', closing + 2);
    cellEnd.lastIndex = closing + 1;
    if (closing < 0 || !cellEnd.test(text)) return -1;
    quoteOrEnd.lastIndex = cellEnd.lastIndex;
  }
  return text.length;
}

/** Visits every row, until `visit` answers false. */
export function eachRow(text: string, delimiter: string, visit: (row: CsvRow) => boolean): void {
  let [rest, row, going, strayQuotes] = [text, 0, true, 0];
  while (going && rest !== '') {
    const last = rest.length <= WINDOW;
    // The parser would drop a BOM, as of a second file pasted below, and count from after it.
    const window = tightenQuotes(rest.slice(0, WINDOW).replace(/^\ufeff+/, ''), delimiter);
    let [read, atEdge, badQuote, cutShort] = [0, false, false, [] as string[]];
    Papa.parse<string[]>(window, {
      delimiter,
      newline: '\n',
      fastMode: false,
      step: ({ data, errors, meta }, parser) => {
        // The row at the window's edge is read again, with the next.
        atEdge = !last && meta.cursor > Math.min(LONGEST_ROW, window.length - 1);
        badQuote = errors.length > 0;
        if (atEdge || badQuote) cutShort = data;
        else {
          read = meta.cursor;
          going = visit({ cells: data, row: ++row });
        }
        if (atEdge || badQuote || !going) parser.abort();
      },
    });
    if (!going || (last && !badQuote)) return;
    rest = rest.slice(afterLines(rest, window.slice(0, read)));
    if (atEdge && read > 0) continue;

    const end = atEdge ? endOfRow(rest, delimiter) : -1;
    if (end >= 0) {
      going = visit({ cells: cutShort, row: ++row, fault: 'too-long' });
      rest = rest.slice(end);
    } else {
      const [line = ''] = rest.slice(0, LONGEST_ROW).split('\n', 1);
      const isClosed = line.length < LONGEST_ROW && line.split('"').length % 2 === 1;
      const fault = isClosed && ++strayQuotes <= MOST_STRAY_QUOTES ? 'stray-quote' : 'open-quote';
      going = visit({ cells: [line], row: ++row, fault }) && fault === 'stray-quote';
      rest = rest.slice(line.length + 1);
    }
  }
}

/** Where `text` has had as many lines as `lines`, which may have lost spaces to `tightenQuotes`. */
function afterLines(text: string, lines: string): number {
  let end = 0;
  for (let at = lines.indexOf('\n'); at >= 0; at = lines.indexOf('\n', at + 1))
    end = text.indexOf('\n', end) + 1;
  return end;
}

export const isEmptyRow = ({ cells, fault }: CsvRow): boolean => !fault && !cells.some(isFilled);
