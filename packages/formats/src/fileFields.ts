import { FIELD_NAMES, type FieldName } from '@journal/core';

/** What a file can say of a decision. A template only gives hints while typing, so it stays in the journal. */
export type FileField = Exclude<FieldName, 'templateId'> | 'cycleDays';

export const FILE_FIELDS: FileField[] = [...FIELD_NAMES.filter((name) => name !== 'templateId'), 'cycleDays'];

/** The columns of our own CSV that tell what happened after a decision. Released names may never change. */
export const HISTORY_COLUMNS = [
  'cycleNumber',
  'startDate',
  'dueDate',
  'status',
  'expectedThen',
  'confidenceThen',
  'letterOpenedOn',
  'letterText',
  'reviewedOn',
  'actualOutcome',
  'satisfaction',
  'regret',
  'lesson',
  'reviewEmotion',
  'rememberedConfidence',
  'soundness',
  'note',
  'asExpected',
  'interim',
  'contextThen',
  'optionsThen',
  'chosenOptionThen',
  'rationaleThen',
  'emotionsThen',
  'datedNotes',
] as const;

export type HistoryColumn = (typeof HISTORY_COLUMNS)[number];
