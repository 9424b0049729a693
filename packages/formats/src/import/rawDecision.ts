import type { TextFieldName } from '@journal/core';

import type { FileFault, Layout, Place, Remark } from './parsedImport';
import type { FileField } from '../fileFields';

/** The fields whose text must be understood, such as a date or a rating. */
export type ValueField = Exclude<FileField, TextFieldName>;

export interface RawValue {
  field: ValueField;
  text: string;
  /** What the file called it. It goes into the context with a text that is not understood. */
  label: string;
}

/** A decision as the file spells it, not yet checked. */
export interface RawDecision extends Place, Record<Exclude<TextFieldName, 'options'>, string> {
  firstRow?: number;
  lastRow?: number;
  options: string[];
  /** The option with a ticked box. */
  ticked: number | null;
  values: RawValue[];
  /** The fields that a labelled line has filled. A second line with such a label is plain text. */
  labelled: FileField[];
  /** A table's other cells, each under its column's name. */
  extras: string[];
}

export interface RawFile {
  layout?: Layout;
  fault?: FileFault;
  ownExport?: boolean;
  decisions: RawDecision[];
  skipped: Remark[];
  notices: Remark[];
}

export function unreadFile(fault: FileFault, layout?: Layout): RawFile {
  return { fault, layout, decisions: [], skipped: [], notices: [] };
}

export function blankRawDecision({ file, row }: Place): RawDecision {
  const texts = { title: '', context: '', rationale: '', expectedOutcome: '' };
  return { file, row, ...texts, options: [], ticked: null, values: [], labelled: [], extras: [] };
}

export function joinProse(before: string, after: string): string {
  return before && after ? `${before}\n\n${after}` : before || after;
}

export function labelled(label: string, text: string): string {
  return label ? `${label}:${text.includes('\n') ? '\n' : ' '}${text}` : text;
}

export function addOption(raw: RawDecision, text: string, ticked = false): void {
  if (ticked) raw.ticked ??= raw.options.length;
  raw.options.push(text);
}

/** Adds a text to what the field already has, so that a field given twice loses nothing. */
export function addText(
  raw: RawDecision,
  field: Exclude<FileField, 'options'>,
  text: string,
  label = '',
): void {
  if (text === '') return;
  if (field === 'title' || field === 'context' || field === 'rationale' || field === 'expectedOutcome') {
    raw[field] = joinProse(raw[field], text);
  } else raw.values.push({ field, text, label });
}
