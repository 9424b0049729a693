import type { Day, DecisionFields, Refusal, RefusalCode, Result } from '@journal/core';

import type { FileField } from '../fileFields';

/** A file names its tags and emotions, since their ids mean nothing to another journal. */
export interface ImportedFields extends Omit<DecisionFields, 'templateId' | 'tagIds' | 'emotionIds'> {
  tags: string[];
  emotions: string[];
  cycleDays: number;
}

export interface Place {
  /** Which of the picked files, counted from 0. */
  file: number;
  /** A spreadsheet's row or a text's line, counted from 1. */
  row: number;
}

export interface ImportRow extends ImportedFields, Place {}

/** What only a backup brings back. */
export const HISTORY_CODES = ['letter', 'review', 'later-cycle', 'note', 'earlier-text'] as const;
/** Parts of a file that are no decision and no mistake. */
export const LAYOUT_CODES = ['front-matter', 'group-heading', 'above-header', 'same-level'] as const;

export type HistoryCode = (typeof HISTORY_CODES)[number];
type RowFaultCode = 'duplicate' | 'extra-cells' | 'stray-quote' | 'unclear-number';
type FitCode = 'moved' | 'no-room';
export type RemarkCode = RefusalCode | HistoryCode | (typeof LAYOUT_CODES)[number] | RowFaultCode | FitCode;

/** A line of the preview about one part of a file. */
export interface Remark extends Refusal<RemarkCode>, Place {
  /** Where a part of several lines begins, if above `row`, and where it ends. */
  firstRow?: number;
  lastRow?: number;
  title?: string;
  /** The words that the remark is about. */
  value?: string;
}

export type DateOrder = 'dayFirst' | 'monthFirst';
/** An `extra` column goes into the context under its name. `history` is a column of our own export. */
export type ColumnRole = FileField | 'extra' | 'unused' | 'history';

/** What a table's first row is. It is in doubt only where it names no field. */
export const FIRST_ROWS = ['names', 'decision'] as const;
export type FirstRow = (typeof FIRST_ROWS)[number];

export interface Column {
  name: string;
  role: ColumnRole;
  /** Its first filled cell. */
  example: string;
}

/** The level that makes the whole file one decision. */
export const WHOLE_FILE = 0;

export interface HeadingLevel {
  level: number;
  example: string;
}

/** The user's corrections to the first guess. */
export interface Choices {
  level?: number;
  roles?: ColumnRole[];
  firstRow?: FirstRow;
  dateOrder?: DateOrder;
}

export interface ReadOptions extends Choices {
  file?: number;
  /** No decision is dated after it. */
  today?: Day;
  /** Among several files, a note without headings is a decision named after its file. */
  amongOthers?: boolean;
}

export type Layout =
  | { format: 'csv'; columns: Column[]; firstRow?: FirstRow }
  | { format: 'markdown'; level: number | null; levels: HeadingLevel[] };

/** How one file was read. */
export interface FileSummary {
  name: string;
  layout?: Layout;
  /** With a layout, another choice may clear it. */
  fault?: FileFault;
  /** A date such as 03/04/2026, where no other in the file shows the order. */
  ambiguousDate?: string;
  dateOrder?: DateOrder;
  ownExport?: boolean;
  /** How many it holds, whether or not the journal will take them. */
  decisions: number;
}

export interface ParsedImport {
  files: FileSummary[];
  rows: ImportRow[];
  /** Rows and sections that are left out. */
  skipped: Remark[];
  /** What was moved, or left out of a row that is imported. */
  notices: Remark[];
}

type FileFaultCode =
  | 'too-large'
  | 'too-many-rows'
  | 'not-utf8'
  | 'backup'
  | 'empty'
  | 'no-title-column'
  | 'broken-quote'
  | 'no-headings';

/** Why nothing can be taken from a file. */
export interface FileFault extends Refusal<FileFaultCode> {
  row?: number;
}

export type FileResult<T> = Extract<Result<T>, { ok: true }> | { ok: false; refusal: FileFault };

export function refuseFile(refusal: FileFault): FileResult<never> {
  return { ok: false, refusal };
}
