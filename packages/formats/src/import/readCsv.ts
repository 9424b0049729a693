import { LIMITS } from '@journal/core';

import { guessRoles, isOwnHeader, type Header } from './csvHeader';
import { eachRow, isEmptyRow, isFilled } from './csvRows';
import { listItemOf, withoutBox } from './markdownLines';
import type { Column, HistoryCode, Layout, Place, ReadOptions } from './parsedImport';
import {
  addOption,
  addText,
  blankRawDecision,
  labelled,
  unreadFile,
  type RawDecision,
  type RawFile,
} from './rawDecision';
import { cellText, OPTION_BAR, splitOptions } from '../csvCells';
import type { HistoryColumn } from '../fileFields';

/** Empty ones included. A spreadsheet can write out its whole sheet, which has fewer. */
const MOST_ROWS = 1_100_000;
const HISTORY_SIGNS: [HistoryColumn, HistoryCode][] = [
  ['letterOpenedOn', 'letter'],
  ['reviewedOn', 'review'],
  ['datedNotes', 'note'],
];

/** Options are divided by bars, or else by lines. In our own export, a line break or a box is part of its option. */
function addOptions(raw: RawDecision, cell: string, ownExport: boolean): void {
  const byLines = !ownExport && cell.includes('\n') && !OPTION_BAR.test(cell);
  for (const option of splitOptions(byLines ? cell.replace(/\n\s*/g, '|') : cell)) {
    const item = (byLines ? listItemOf(option) : undefined) ?? withoutBox(option);
    if (ownExport) addOption(raw, option);
    else addOption(raw, item.text, item.ticked);
  }
}

function decisionOf(place: Place, cells: string[], columns: Column[], ownExport: boolean): RawDecision {
  const raw = blankRawDecision(place);
  cells.forEach((cell, index) => {
    const [column, text] = [columns[index], cellText(cell)];
    if (!column || text === '') return;
    const { name, role } = column;
    column.example ||= text;
    if (role === 'options') addOptions(raw, text, ownExport);
    else if (role === 'extra') raw.extras.push(labelled(name, text));
    else if (role !== 'unused' && role !== 'history') addText(raw, role, text, name);
  });
  return raw;
}

export function readCsv(text: string, found: Header, options: ReadOptions): RawFile {
  const { file = 0, roles } = options;
  const firstRow = found.known > 0 ? undefined : (options.firstRow ?? 'names');
  const header = firstRow === 'decision' ? { ...found, row: 0, names: found.names.map(() => '') } : found;
  const { names } = header;
  const columns = (roles ?? guessRoles(header)).map((role, at) => ({
    name: names[at] ?? '',
    role,
    example: '',
  }));
  const layout: Layout = { format: 'csv', columns, firstRow };
  const ownExport = isOwnHeader(header);
  const read: RawFile = { layout, ownExport, decisions: [], skipped: [], notices: [] };
  const titleAt = columns.findIndex(({ role }) => role === 'title');
  const historyAt = (name: HistoryColumn): number =>
    columns.findIndex((column) => column.role === 'history' && column.name === name);
  const cycleNumberAt = historyAt('cycleNumber');
  const signs = HISTORY_SIGNS.map(([name, code]) => ({ at: historyAt(name), code }));
  const tooMany = { code: 'too-many-rows', limit: LIMITS.importRows } as const;

  eachRow(text, header.separator, (each) => {
    const { cells, row, fault } = each;
    if (row > MOST_ROWS) read.fault = tooMany;
    if (fault === 'open-quote') read.fault = { code: 'broken-quote', row };
    if (read.fault || isEmptyRow(each) || row === header.row) return !read.fault;
    // A code fence that was copied with the table, and the header of a second file pasted below.
    if (cells.length === 1 && header.known > 1 && /^```\w*$/.test(cellText(cells[0]))) return true;
    if (header.known > 1 && names.every((name, index) => name === cellText(cells[index]))) return true;

    const place = { file, row, title: cellText(cells[fault === 'stray-quote' ? 0 : titleAt]) };
    if (row < header.row) {
      if (!/^sep=/.test(cells[0] ?? ''))
        read.notices.push({ ...place, title: cells.filter(isFilled).join(' '), code: 'above-header' });
    } else if (fault) {
      read.skipped.push({ ...place, code: fault === 'stray-quote' ? fault : 'record-too-large' });
    } else if (cells.some((cell, index) => index >= columns.length && isFilled(cell))) {
      read.skipped.push({ ...place, code: 'extra-cells' });
    } else if (Number(cells[cycleNumberAt]) > 1) {
      read.skipped.push({ ...place, code: 'later-cycle' });
    } else {
      read.decisions.push(decisionOf(place, cells, columns, ownExport));
      for (const { at, code } of signs) if (cellText(cells[at])) read.notices.push({ ...place, code });
    }
    if (read.decisions.length + read.skipped.length > LIMITS.importRows) read.fault = tooMany;
    return !read.fault;
  });
  if (read.fault) return unreadFile(read.fault);
  return titleAt < 0 && read.decisions.length > 0 ? unreadFile({ code: 'no-title-column' }, layout) : read;
}
