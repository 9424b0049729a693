import {
  checkCycleLength,
  checkDecisionCap,
  dayOfDecision,
  TEXT_FIELDS,
  type Day,
  type Decision,
  type PlanLimits,
} from '@journal/core';

import { DEFAULT_CYCLE_DAYS } from './cycleDays';
import type { ImportRow, Remark } from './parsedImport';

type Compared = Omit<ImportRow, 'file' | 'row' | 'tags' | 'emotions' | 'cycleDays' | 'decidedOn'>;

const ANY = '*';
const NO_DAY = '';

function textKey(fields: Compared): string {
  const key = TEXT_FIELDS.flatMap((name) => fields[name]).join('\0');
  return key.includes('\r') ? key.replace(/\r\n?/g, '\n') : key;
}

const ratingsKey = ({ confidence, chosenOption, importance }: Compared): string =>
  confidence === null && chosenOption === null && importance === 'normal'
    ? ANY
    : `${confidence} ${chosenOption} ${importance}`;

interface Indexed<Entry> {
  entry: Entry;
  fields: Compared;
  day: Day | null;
  cycleDays: number;
}

/** Finds a decision equal to a row. A day or a rating that the row does not give makes no difference. */
class DecisionIndex<Entry> {
  /** A key is a copy of all the text, so it is made only once a row has asked for that title. */
  private readonly unkeyedByTitle = new Map<string, Indexed<Entry>[]>();
  private readonly byText = new Map<string, Map<string, Entry>>();

  add(entry: Entry, fields: Compared, day: Day | null, cycleDays: number): void {
    const unkeyed = this.unkeyedByTitle.get(fields.title) ?? [];
    unkeyed.push({ entry, fields, day, cycleDays });
    this.unkeyedByTitle.set(fields.title, unkeyed);
  }

  find(row: ImportRow): Entry | undefined {
    const unkeyed = this.unkeyedByTitle.get(row.title);
    if (!unkeyed) return undefined;
    for (const indexed of unkeyed.splice(0)) this.addKeys(indexed);
    const variants = this.byText.get(textKey(row));
    const on = (day: string): Entry | undefined =>
      variants?.get(`${row.cycleDays} ${day} ${ratingsKey(row)}`);
    return variants && (on(row.decidedOn ?? ANY) ?? on(NO_DAY));
  }

  private addKeys({ entry, fields, day, cycleDays }: Indexed<Entry>): void {
    const text = textKey(fields);
    const variants = this.byText.get(text) ?? new Map<string, Entry>();
    this.byText.set(text, variants);
    for (const ratings of [ANY, ratingsKey(fields)]) {
      for (const dayKey of [ANY, day ?? NO_DAY]) variants.set(`${cycleDays} ${dayKey} ${ratings}`, entry);
    }
  }
}

function indexOfHeld(held: readonly Decision[]): DecisionIndex<Decision | ImportRow> {
  const index = new DecisionIndex<Decision | ImportRow>();
  for (const decision of held) {
    const lengths = decision.cycles.map(({ lengthDays }) => lengthDays);
    for (const days of lengths.length > 0 ? lengths : [DEFAULT_CYCLE_DAYS])
      index.add(decision, decision, dayOfDecision(decision), days);
  }
  return index;
}

/** Decides which rows may join a journal. It counts what it has let in as held from then on. */
export class ImportFilter {
  readonly index: DecisionIndex<Decision | ImportRow>;
  private count: number;

  constructor(held: readonly Decision[]) {
    this.count = held.length;
    this.index = indexOfHeld(held);
  }

  admit(candidates: readonly ImportRow[], limits: PlanLimits): { rows: ImportRow[]; skipped: Remark[] } {
    const [rows, skipped]: [ImportRow[], Remark[]] = [[], []];
    for (const row of candidates) {
      const refusal = this.index.find(row)
        ? ({ code: 'duplicate' } as const)
        : (checkCycleLength(row.cycleDays, limits) ?? checkDecisionCap(this.count, limits));
      if (refusal) skipped.push({ file: row.file, row: row.row, title: row.title, ...refusal });
      else {
        this.index.add(row, row, row.decidedOn, row.cycleDays);
        this.count++;
        rows.push(row);
      }
    }
    return { rows, skipped };
  }
}
