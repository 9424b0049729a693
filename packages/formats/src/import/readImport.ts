import { accept, LIMITS } from '@journal/core';

import { checkDecision } from './checkDecision';
import { findHeader, HEADER_SEARCH, type Header } from './csvHeader';
import { findDateOrder } from './dates';
import { loadSources, type ImportFile, type ImportSource } from './importSource';
import {
  refuseFile,
  type FileResult,
  type FileSummary,
  type ParsedImport,
  type ReadOptions,
} from './parsedImport';
import { unreadFile, type RawFile } from './rawDecision';
import { readCsv } from './readCsv';
import { readMarkdown } from './readMarkdown';

/** For a file whose name does not say. A note can have one line that looks like a header, and a cell a heading. */
function looksLikeTable(text: string, { known, hasTitle, isFirst }: Header): boolean {
  if (!/^#{1,6} ?\S|^={3,}$/m.test(text.slice(0, HEADER_SEARCH.characters))) return hasTitle || known > 1;
  return hasTitle && known >= (isFirst ? 2 : 3);
}

function readText(name: string, text: string, options: ReadOptions): RawFile {
  if (!/\S/.test(text)) return unreadFile({ code: 'empty' });
  const header = /\.(?:md|markdown)$/i.test(name) ? undefined : findHeader(text);
  if (/\.[ct]sv$/i.test(name))
    return header ? readCsv(text, header, options) : unreadFile({ code: 'no-title-column' });
  return header && looksLikeTable(text, header)
    ? readCsv(text, header, options)
    : readMarkdown(text, name, options);
}

/** Everything in a file that is a valid decision, whatever the plan and whatever the journal holds. */
export function readSource(source: ImportSource, options: ReadOptions = {}): ParsedImport {
  const { name } = source;
  const raw = 'fault' in source ? unreadFile(source.fault) : readText(name, source.text, options);
  const { layout, ownExport, skipped, notices } = raw;
  const { order, ambiguous } = findDateOrder(
    raw.decisions.flatMap(({ values }) =>
      values.filter(({ field }) => field === 'decidedOn').map(({ text }) => text),
    ),
  );
  const dateOrder = order ?? options.dateOrder;
  const summary: FileSummary = {
    name,
    layout,
    ownExport,
    fault: raw.fault,
    ambiguousDate: ambiguous,
    dateOrder,
    decisions: raw.decisions.length,
  };
  const parsed: ParsedImport = { files: [summary], rows: [], skipped, notices };
  const settings = { fits: layout?.format === 'markdown', dateOrder, today: options.today };
  for (const decision of raw.decisions) checkDecision(decision, settings, parsed);
  if (parsed.rows.length + skipped.length === 0) summary.fault ??= { code: 'empty' };
  return parsed;
}

/** The files of one pick as one import. A file that would take it past the limit of rows is refused. */
export function joinImports(parts: readonly ParsedImport[]): ParsedImport {
  let rows = 0;
  const kept = parts.map((part): ParsedImport => {
    if (rows + part.rows.length <= LIMITS.importRows) {
      rows += part.rows.length;
      return part;
    }
    const fault = { code: 'too-many-rows', limit: LIMITS.importRows } as const;
    return { files: part.files.map((file) => ({ ...file, fault })), rows: [], skipped: [], notices: [] };
  });
  return {
    files: kept.flatMap((part) => part.files),
    rows: kept.flatMap((part) => part.rows),
    skipped: kept.flatMap((part) => part.skipped),
    notices: kept.flatMap((part) => part.notices),
  };
}

/** One file, for a caller that has no preview in which to ask. */
export async function readImport(file: ImportFile, options?: ReadOptions): Promise<FileResult<ParsedImport>> {
  const loaded = await loadSources([file]);
  if (!loaded.ok) return loaded;
  const parsed = joinImports(loaded.value.map((source) => readSource(source, options)));
  const fault = parsed.files[0]?.fault;
  return fault ? refuseFile(fault) : accept(parsed);
}
