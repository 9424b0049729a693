import {
  dayOfDecision,
  keptFields,
  notesOf,
  statusOf,
  type Cycle,
  type Day,
  type Decision,
} from '@journal/core';
import Papa from 'papaparse';

import type { ExportWords } from './blocks';
import { FORMULA, joinOptions } from '../csvCells';
import { HISTORY_COLUMNS, type FileField, type HistoryColumn } from '../fileFields';

/** Without it, Excel does not read the file as UTF-8. */
const BOM = '\ufeff';

type Cell = string | number | null | undefined;
type Cells<Column extends string> = Record<Column, Cell>;

/** Each field's column, in the order in which they were released. */
const FIELD_COLUMNS: Record<FileField | 'cycleNumber', string> = {
  title: 'title',
  context: 'context',
  options: 'options',
  rationale: 'rationale',
  expectedOutcome: 'expectedOutcome',
  cycleDays: 'cycleDays',
  cycleNumber: 'cycleNumber',
  decidedOn: 'decidedOn',
  chosenOption: 'chosenOption',
  confidence: 'confidence',
  importance: 'importance',
  tagIds: 'tags',
  emotionIds: 'emotions',
};
const COLUMNS = { ...FIELD_COLUMNS, ...Object.fromEntries(HISTORY_COLUMNS.map((name) => [name, name])) };
const KEYS = Object.keys(COLUMNS) as (FileField | HistoryColumn)[];

/** Every filled cell is quoted, or a spreadsheet set to semicolons would split `a;=1+1` into a live formula. */
function csvOf(rows: Cell[][]): string {
  return `${Papa.unparse(rows, { quotes: true, escapeFormulae: FORMULA })}\r\n`;
}

function fieldCells(decision: Decision, words: ExportWords): Cells<Exclude<FileField, 'cycleDays'>> {
  return {
    title: decision.title,
    context: decision.context,
    options: joinOptions(decision.options),
    chosenOption: decision.options[decision.chosenOption ?? -1],
    rationale: decision.rationale,
    expectedOutcome: decision.expectedOutcome,
    confidence: decision.confidence,
    importance: decision.importance,
    tagIds: words.labels('tag', decision.tagIds),
    emotionIds: words.labels('emotion', decision.emotionIds),
    decidedOn: dayOfDecision(decision),
  };
}

function notesCell(decision: Decision, words: ExportWords): string {
  const { captions } = words;
  const notes = notesOf(decision).map(({ kind, text, confidence, writtenOn }) => {
    const rated = confidence !== null && words.fact(captions.confidenceNow, words.rating(confidence));
    const facts = [writtenOn, kind === 'changedCourse' && captions.changedCourse, rated];
    return `${facts.filter(Boolean).join(' · ')}\n${text}`;
  });
  return notes.join('\n\n');
}

type CycleColumn = Exclude<HistoryColumn, 'cycleNumber' | 'datedNotes' | 'note'> | 'cycleDays';

function cycleCells(decision: Decision, cycle: Cycle, words: ExportWords, today: Day): Cells<CycleColumn> {
  const { letter, review } = cycle;
  const opened = letter?.state === 'opened' ? letter : null;
  const kept = keptFields(decision, cycle);
  return {
    cycleDays: cycle.lengthDays,
    startDate: cycle.startDate,
    dueDate: cycle.dueDate,
    status: statusOf(cycle, today),
    expectedThen: kept.expectedOutcome,
    confidenceThen: kept.confidence,
    contextThen: kept.context,
    optionsThen: joinOptions(kept.options),
    chosenOptionThen: kept.options[kept.chosenOption ?? -1],
    rationaleThen: kept.rationale,
    emotionsThen: words.labels('emotion', kept.emotionIds),
    letterOpenedOn: opened?.openedOn,
    letterText: opened?.content.text,
    reviewedOn: review?.reviewedOn,
    actualOutcome: review?.actualOutcome,
    satisfaction: review?.satisfaction,
    regret: review?.regret,
    lesson: review?.lesson,
    reviewEmotion: review?.emotionId && words.labels('emotion', [review.emotionId]),
    rememberedConfidence: review?.rememberedConfidence,
    soundness: review?.soundness,
    asExpected: review?.asExpected,
    interim: review && (review.interim ? 'yes' : 'no'),
  };
}

/**
 * A row for each cycle, and one for a decision that has none. Only a file's first batch has an `opening`: it
 * gets the header, and its first row has the note of what the export leaves out.
 */
export function csvRows(
  decisions: readonly Decision[],
  words: ExportWords,
  today: Day,
  opening: { note: string } | null,
): string {
  const rows: Cell[][] = opening ? [Object.values(COLUMNS)] : [];
  for (const decision of decisions) {
    const fields = fieldCells(decision, words);
    (decision.cycles.length > 0 ? decision.cycles : [null]).forEach((cycle, index) => {
      const cells: Partial<Cells<FileField | HistoryColumn>> = {
        ...fields,
        ...(cycle && cycleCells(decision, cycle, words, today)),
        cycleNumber: cycle && index + 1,
        datedNotes: index === 0 ? notesCell(decision, words) : null,
        note: rows.length === 1 ? opening?.note : null,
      };
      rows.push(KEYS.map((key) => cells[key]));
    });
  }
  return (opening ? BOM : '') + csvOf(rows);
}

type SampleRow = Pick<Decision, 'title' | 'context' | 'options' | 'rationale' | 'expectedOutcome'> & {
  cycleDays: number;
};

/** A small table to fill in and import. */
export function writeImportCsv(rows: readonly SampleRow[]): string {
  const names = ['title', 'context', 'options', 'rationale', 'expectedOutcome', 'cycleDays'] as const;
  const cells = rows.map((row) =>
    names.map((name) => (name === 'options' ? joinOptions(row.options) : row[name])),
  );
  return BOM + csvOf([[...names], ...cells]);
}
