import { pick } from 'es-toolkit/object/pick';

import type { DecisionFields } from './records';
import { LIMITS } from '../billing/limits';

interface FieldSpec<Value> {
  blank: Value;
  /** Characters allowed in the text, or in each text of a list. Null for a field that is not typed. */
  limit: number | null;
  searchable: boolean;
  /** A cycle keeps the value that it began with. */
  kept: boolean;
  inTemplates: boolean;
}

const LONG_TEXT = {
  blank: '',
  limit: LIMITS.longFieldCharacters,
  searchable: true,
  kept: true,
  inTemplates: true,
} as const;
const PICKED = { limit: null, searchable: false, kept: false, inTemplates: false } as const;

/** Every other list of fields is derived from this one. Its order settles ties in a merge, so add at the end. */
export const DECISION_FIELDS = {
  title: { ...LONG_TEXT, limit: LIMITS.titleCharacters, kept: false, inTemplates: false },
  context: LONG_TEXT,
  options: { ...LONG_TEXT, blank: [] },
  chosenOption: { ...PICKED, blank: null, kept: true },
  rationale: LONG_TEXT,
  expectedOutcome: LONG_TEXT,
  confidence: { ...PICKED, blank: null, kept: true },
  importance: { ...PICKED, blank: 'normal', inTemplates: true },
  tagIds: { ...PICKED, blank: [], inTemplates: true },
  emotionIds: { ...PICKED, blank: [], kept: true },
  templateId: { ...PICKED, blank: null },
  decidedOn: { ...PICKED, blank: null },
} as const satisfies { [Name in FieldName]: FieldSpec<DecisionFields[Name]> };

export type FieldName = keyof DecisionFields;
type Flag = 'searchable' | 'kept' | 'inTemplates';
type FieldsWhere<Shape> = {
  [Name in FieldName]: (typeof DECISION_FIELDS)[Name] extends Shape ? Name : never;
}[FieldName];

export type FieldWith<F extends Flag> = FieldsWhere<Record<F, true>>;
/** The fields that the user types. */
export type TextFieldName = FieldsWhere<{ limit: number }>;

export const FIELD_NAMES = Object.keys(DECISION_FIELDS) as FieldName[];
export const TEXT_FIELDS = FIELD_NAMES.filter(
  (name): name is TextFieldName => DECISION_FIELDS[name].limit !== null,
);

export function fieldsWith<F extends Flag>(flag: F): FieldWith<F>[] {
  return FIELD_NAMES.filter((name): name is FieldWith<F> => DECISION_FIELDS[name][flag]);
}

export const BLANK_DECISION = Object.fromEntries(
  FIELD_NAMES.map((name) => [name, DECISION_FIELDS[name].blank]),
) as unknown as DecisionFields;

/** The editable fields alone, in the table's order. */
export function fieldsOf(source: DecisionFields): DecisionFields {
  return pick(source, FIELD_NAMES);
}
