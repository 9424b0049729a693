import { PLANS } from '@journal/core';

import { planImport, readImport } from '../src/import';

export function read(name, content, choices) {
  const bytes = Buffer.from(content);
  const file = {
    name,
    size: bytes.length,
    bytes: async () => bytes,
    head: async (length) => bytes.subarray(0, length),
  };
  return readImport(file, { today: '2027-01-06', ...choices });
}

/** All that a file holds, with each decision's fields apart from its place. */
export async function readOk(name, content, choices) {
  const result = await read(name, content, choices);
  if (!result.ok) throw new Error(`Refused: ${result.refusal.code}`);
  return { ...result.value, decisions: result.value.rows.map(({ file, row, ...fields }) => fields) };
}

export const decision = (fields) => ({
  context: '',
  options: [],
  chosenOption: null,
  rationale: '',
  expectedOutcome: '',
  confidence: null,
  importance: 'normal',
  tags: [],
  emotions: [],
  decidedOn: null,
  cycleDays: 30,
  ...fields,
});

export const plan = (parsed, decisions, limits = PLANS.pro, ticked = []) =>
  planImport(parsed, { decisions, limits, labels: { tag: [], emotion: [] } }, new Set(ticked));

export const titlesOf = ({ rows }) => rows.map(({ title }) => title);

export const placesOf = ({ skipped }) =>
  skipped.map(({ row, code }) => [row, code]).sort(([a], [b]) => a - b);
