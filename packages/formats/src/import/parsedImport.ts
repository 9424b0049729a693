import type { DecisionFields, Refusal, RefusalCode, Result } from '@journal/core';

export type ImportField = 'title' | 'context' | 'options' | 'rationale' | 'expectedOutcome' | 'cycleDays';

export type ImportedText = Pick<DecisionFields, Exclude<ImportField, 'cycleDays'>>;

/** A spreadsheet's row, or the line of a Markdown heading, counted from 1. */
interface Placed {
  row: number;
}

/** A decision as the file spells it, not yet checked. */
export interface RawRow extends ImportedText, Placed {
  cycleDays: string;
}

export interface ImportRow extends ImportedText, Placed {
  cycleDays: number;
}

/** Parts of a file that are no decision of their own. */
type LeftOutCode = 'letter' | 'review' | 'later-cycle' | 'front-matter' | 'group-heading';
type RowFaultCode = 'duplicate' | 'extra-cells' | 'unclear-number';

export interface Skip extends Refusal<RefusalCode | LeftOutCode | RowFaultCode>, Placed {
  title?: string;
  /** The cycle length that could not be read. */
  value?: string;
}

export interface ParsedImport<Row = ImportRow> {
  format: 'csv' | 'markdown';
  rows: Row[];
  skipped: Skip[];
  unusedColumns: string[];
}

type FileFaultCode =
  | 'too-large'
  | 'too-many-rows'
  | 'not-utf8'
  | 'empty'
  | 'no-title-column'
  | 'repeated-column'
  | 'broken-quote'
  | 'no-headings';

/** Why nothing at all can be taken from a file. */
export interface FileFault extends Refusal<FileFaultCode>, Partial<Placed> {}

export type FileResult<T> = Extract<Result<T>, { ok: true }> | { ok: false; refusal: FileFault };

export function refuseFile(refusal: FileFault): FileResult<never> {
  return { ok: false, refusal };
}
