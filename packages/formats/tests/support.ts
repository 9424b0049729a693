import { readImport } from '../src/import';

export function read(name, content) {
  const bytes = Buffer.from(content);
  return readImport({ name, size: bytes.length, bytes: async () => bytes });
}

/** The six import fields of each decision in a file, and the rest of the reading. */
export async function readOk(name, content) {
  const result = await read(name, content);
  if (!result.ok) throw new Error(`Refused: ${result.refusal.code}`);
  return { ...result.value, decisions: result.value.rows.map(({ row, ...fields }) => fields) };
}

export const decision = (fields) => ({
  context: '',
  options: [],
  rationale: '',
  expectedOutcome: '',
  cycleDays: 30,
  ...fields,
});

export const placesOf = ({ skipped }) =>
  skipped.map(({ row, code }) => [row, code]).sort(([a], [b]) => a - b);
