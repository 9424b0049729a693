import {
  BLANK_DECISION,
  checkCycleLength,
  checkFields,
  firstCharacters,
  fitsIn,
  LIMITS,
  PLANS,
  tidyFields,
  type Day,
} from '@journal/core';

import { DEFAULT_CYCLE_DAYS, readCycleDays } from './cycleDays';
import { readDay } from './dates';
import { importanceOf } from './names';
import type { DateOrder, ImportedFields, ImportRow, ParsedImport, Remark } from './parsedImport';
import { joinProse, labelled, type RawDecision, type ValueField } from './rawDecision';
import type { FileField } from '../fileFields';
import { splitLabels } from '../labelList';

/** Room in a record for its ids, dates and cycle. */
const RECORD_OVERHEAD_BYTES = 2000;
/** JSON spells a control character in six. */
const MOST_BYTES_PER_UNIT = 6;
const LONGEST_LABEL_LIST = 5000;
const RATING = /^([1-5])(?:[.,]0+)?(?:e\+0+)?(?: *(?:\/|of|out of) *5)?$/i;

export interface CheckSettings {
  /** Notes are fitted to the limits. A table's row is skipped, since its author can mend one cell. */
  fits: boolean;
  dateOrder?: DateOrder;
  today?: Day;
}

type ValueReader = (text: string, row: ImportRow, settings: CheckSettings) => Partial<ImportedFields> | null;

const labelsIn = (text: string): string[] | null =>
  text.length > LONGEST_LABEL_LIST ? null : splitLabels(text);

/** Each gives null for a text that it does not understand. */
const VALUE_READERS: Record<ValueField, ValueReader> = {
  chosenOption(text, { options }) {
    let index = options.indexOf(text);
    if (index < 0) index = options.findIndex((option) => option.toLowerCase() === text.toLowerCase());
    return index < 0 ? null : { chosenOption: index };
  },
  confidence(text) {
    const digit = RATING.exec(text.normalize('NFKC'))?.[1];
    return digit ? { confidence: Number(digit) } : null;
  },
  importance(text) {
    const importance = importanceOf(text);
    return importance ? { importance } : null;
  },
  tagIds(text) {
    const tags = labelsIn(text);
    return tags && { tags };
  },
  emotionIds(text) {
    const emotions = labelsIn(text);
    return emotions && { emotions };
  },
  decidedOn(text, _, { dateOrder, today }) {
    const day = readDay(text, dateOrder);
    return day && !(today && day > today) ? { decidedOn: day } : null;
  },
  cycleDays(text) {
    const days = readCycleDays(text);
    return days === 'unclear' || checkCycleLength(days, PLANS.pro) ? null : { cycleDays: days };
  },
};

/** Puts words that have no other place into the context, and says so. A full context is reported instead. */
export function moveToContext(row: ImportRow, value: string, notices: Remark[], field?: FileField): void {
  const context = joinProse(row.context, value);
  const hasRoom = fitsIn(context, LIMITS.longFieldCharacters);
  if (hasRoom) row.context = context;
  if (field || !hasRoom) {
    const code = hasRoom ? 'moved' : 'no-room';
    notices.push({ file: row.file, row: row.row, title: row.title, code, field, value });
  }
}

function isTooLarge(row: ImportRow): boolean {
  // The cycle keeps a copy of the expected outcome.
  const texts = [
    row.title,
    row.context,
    row.rationale,
    row.expectedOutcome,
    row.expectedOutcome,
    ...row.options,
  ];
  const room = LIMITS.recordBytes - RECORD_OVERHEAD_BYTES;
  const units = texts.reduce((sum, { length }) => sum + length, 0);
  return units * MOST_BYTES_PER_UNIT > room && new TextEncoder().encode(JSON.stringify(texts)).length > room;
}

/** Adds the decision to `rows` or to `skipped`. */
export function checkDecision(raw: RawDecision, settings: CheckSettings, into: ParsedImport): void {
  const { title, context, options, rationale, expectedOutcome, file, firstRow, lastRow } = raw;
  const typed = { title, context, options, rationale, expectedOutcome, chosenOption: raw.ticked };
  const fields = tidyFields({ ...BLANK_DECISION, ...typed });
  const overflow: [FileField, string][] = [];
  if (settings.fits && !fitsIn(fields.title, LIMITS.titleCharacters)) {
    overflow.push(['title', fields.title]);
    fields.title = `${firstCharacters(fields.title, LIMITS.titleCharacters - 1).trimEnd()}…`;
  }
  if (settings.fits && fields.options.length > LIMITS.options) {
    // The chosen option keeps its place in the list.
    const late = (fields.chosenOption ?? 0) >= LIMITS.options ? fields.chosenOption : null;
    if (late !== null) fields.options.splice(LIMITS.options - 1, 0, ...fields.options.splice(late, 1));
    if (late !== null) fields.chosenOption = LIMITS.options - 1;
    overflow.push(['options', fields.options.splice(LIMITS.options).join('\n')]);
  }
  const skip = (remark: Omit<Remark, 'file' | 'row'>): void =>
    void into.skipped.push({ file, row: raw.row, firstRow, lastRow, title: fields.title, ...remark });
  const refusal = checkFields(fields);
  if (refusal) return skip(refusal);

  const { templateId, tagIds, emotionIds, ...named } = fields;
  const row: ImportRow = {
    file,
    row: raw.row,
    ...named,
    tags: [],
    emotions: [],
    cycleDays: DEFAULT_CYCLE_DAYS,
  };
  const given = new Map<ValueField, string>();
  for (const { field, text, label } of raw.values) {
    if (given.get(field) === text) continue;
    const value = given.has(field) ? null : VALUE_READERS[field](text, row, settings);
    if (value) {
      Object.assign(row, value);
      given.set(field, text);
    } else if (field === 'cycleDays' && !settings.fits) {
      const code = readCycleDays(text) === 'unclear' ? 'unclear-number' : 'bad-cycle-length';
      return skip({ code, field, limit: LIMITS.cycleDays, value: text });
    } else overflow.push([field, labelled(label, text)]);
  }

  const notices: Remark[] = [];
  for (const [field, text] of overflow) moveToContext(row, text, notices, field);
  if (raw.extras.length > 0) moveToContext(row, raw.extras.join('\n'), notices);
  if (isTooLarge(row)) return skip({ code: 'record-too-large' });
  into.rows.push(row);
  for (const notice of notices) into.notices.push(notice);
}
