import { isTombstone, type JournalRecord, type Reasoning } from '@journal/core';

// Cycles and rival edits mostly repeat their decision's texts. In the stored form a repeat is a number: the
// place of that text among those written out before it, in the order of `mapTexts`.

type MapText = (text: string) => unknown;

function mapReasoning<T extends Reasoning>(fields: T, map: MapText): object {
  const { context, options, rationale } = fields;
  return { ...fields, context: map(context), options: options.map(map), rationale: map(rationale) };
}

function mapFields<T extends Reasoning & { expectedOutcome: string }>(fields: T, map: MapText): object {
  return { ...mapReasoning(fields, map), expectedOutcome: map(fields.expectedOutcome) };
}

/** This order is part of the format. */
function mapTexts(record: JournalRecord, map: MapText): unknown {
  if (isTombstone(record)) return record;
  const { rivalEdits, atUpgrade, cycles } = record;
  return {
    ...mapFields(record, map),
    rivalEdits: rivalEdits.map((edit) => ({ ...edit, fields: mapFields(edit.fields, map) })),
    atUpgrade: atUpgrade && { ...atUpgrade, reasoning: mapReasoning(atUpgrade.reasoning, map) },
    cycles: cycles.map((cycle) => ({
      ...cycle,
      expectation: { ...cycle.expectation, outcome: map(cycle.expectation.outcome) },
      reasoning: cycle.reasoning && mapReasoning(cycle.reasoning, map),
    })),
  };
}

export function shareTexts(record: JournalRecord): unknown {
  const places = new Map<string, number>();
  return mapTexts(record, (text) => {
    const place = places.get(text);
    if (place === undefined) places.set(text, places.size);
    return place ?? text;
  });
}

/** Runs before validation, which then refuses a number that points nowhere. */
export function expandTexts(stored: JournalRecord): unknown {
  const written: string[] = [];
  return mapTexts(stored, (text: string | number) => {
    if (typeof text === 'number') return written[text];
    written.push(text);
    return text;
  });
}
