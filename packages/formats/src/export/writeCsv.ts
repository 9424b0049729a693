import { statusOf, type CycleEntry, type Day, type Decision } from '@journal/core';
import Papa from 'papaparse';

import { FORMULA, joinOptions } from '../csvCells';
import type { ExportWords } from './blocks';
import type { ImportRow } from '../import/parsedImport';

/** Without it, Excel does not read the file as UTF-8. */
const BOM = '\ufeff';

type Cells = Record<string, string | number | null | undefined>;

function csvOf(rows: Cells[], header: boolean): string {
  return `${header ? BOM : ''}${Papa.unparse(rows, { header, escapeFormulae: FORMULA })}\r\n`;
}

function importCells(row: Omit<ImportRow, 'row'>): Cells {
  const { title, context, options, rationale, expectedOutcome, cycleDays } = row;
  return { title, context, options: joinOptions(options), rationale, expectedOutcome, cycleDays };
}

function cycleCells({ decision, cycle }: CycleEntry, words: ExportWords, today: Day): Cells {
  const { letter, review } = cycle;
  const opened = letter?.state === 'opened' ? letter : null;
  return {
    ...importCells({ ...decision, cycleDays: cycle.lengthDays }),
    cycleNumber: decision.cycles.indexOf(cycle) + 1,
    decidedOn: decision.createdOn,
    chosenOption: decision.options[decision.chosenOption ?? -1],
    confidence: decision.confidence,
    importance: decision.importance,
    tags: words.labels('tag', decision.tagIds),
    emotions: words.labels('emotion', decision.emotionIds),
    startDate: cycle.startDate,
    dueDate: cycle.dueDate,
    status: statusOf(cycle, today),
    expectedThen: cycle.expectation.outcome,
    confidenceThen: cycle.expectation.confidence,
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
  };
}

/**
 * A row for each cycle. Only a file's first batch has an `opening`: it gets the header, and its first row ends
 * in the note of what the export leaves out.
 */
export function csvRows(
  decisions: readonly Decision[],
  words: ExportWords,
  today: Day,
  opening: { note: string } | null,
): string {
  const rows = decisions
    .flatMap((decision) => decision.cycles.map((cycle) => cycleCells({ decision, cycle }, words, today)))
    .map((cells, index) => ({ ...cells, note: index === 0 ? opening?.note : '' }));
  return csvOf(rows, opening !== null);
}

export function writeImportCsv(rows: Omit<ImportRow, 'row'>[]): string {
  return csvOf(rows.map(importCells), true);
}
