// From format 1 to 2. The names and blank values are spelled out here and not taken from core, so that a
// later change to core cannot change what this step gives.

type Fields = Record<string, unknown>;

interface Decision1 extends Fields {
  rivalEdits: { fields: Fields }[];
  cycles: { review: Fields | null }[];
}

type Draft1 =
  | { kind: 'new' | 'edit'; fields: Fields; basis?: { fields: Fields } }
  | { kind: 'review'; fields: Fields; basis: Fields | null }
  | { kind: 'letter' };

const decisionFields = (fields: Fields): Fields => ({ ...fields, decidedOn: null });
const reviewFields = (fields: Fields): Fields => ({ ...fields, asExpected: null, interim: false });

/**
 * The reasoning is kept once for the decision, with the version that it came from. Copied into each cycle, it
 * would differ between two devices that upgrade different versions, and the merge would make twin cycles.
 */
export function recordToFormat2(record: Decision1): unknown {
  if ('deletedAt' in record) return record;
  const { updatedAt, revision, context, options, chosenOption, rationale, emotionIds } = record;
  return {
    ...decisionFields(record),
    rivalEdits: record.rivalEdits.map((edit) => ({ ...edit, fields: decisionFields(edit.fields) })),
    cycles: record.cycles.map((cycle) => ({
      ...cycle,
      reasoning: null,
      review: cycle.review && reviewFields(cycle.review),
    })),
    removedCycleIds: [],
    notes: [],
    atUpgrade: { updatedAt, revision, reasoning: { context, options, chosenOption, rationale, emotionIds } },
  };
}

export function draftToFormat2(draft: Draft1): unknown {
  if (draft.kind === 'letter') return draft;
  if (draft.kind === 'review') {
    return { ...draft, fields: reviewFields(draft.fields), basis: draft.basis && reviewFields(draft.basis) };
  }
  const { fields, basis } = draft;
  return {
    ...draft,
    fields: decisionFields(fields),
    ...(basis && { basis: { ...basis, fields: decisionFields(basis.fields) } }),
  };
}
