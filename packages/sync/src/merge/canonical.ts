import {
  compareText,
  editsBefore,
  fieldsOf,
  reasoningOf,
  reviewFieldsOf,
  type Note,
  type Review,
  type Revision,
  type RivalEdit,
  type StoredCycle,
  type UpgradeSnapshot,
} from '@journal/core';

// Ties and digests are settled on JSON text, so each value is first rebuilt with its keys in a fixed order.
// It is the order in which format 1 wrote them, so that both releases pick the same winner.

/** What a letter or review was written against. */
export type Terms = Omit<StoredCycle, 'id' | 'letter' | 'review'>;

export function canonicalRevision(revision: Revision): Revision {
  const runs = Object.entries(revision);
  if (runs.length < 2) return revision;
  return Object.fromEntries(runs.sort(([a], [b]) => editsBefore(a) - editsBefore(b) || compareText(a, b)));
}

/** The time comes first, so that between two histories of one length the later edit wins. */
export function canonicalEdit({ updatedAt, revision, fields }: RivalEdit): RivalEdit {
  return { updatedAt, revision: canonicalRevision(revision), fields: fieldsOf(fields) };
}

export function canonicalSnapshot({ updatedAt, revision, reasoning }: UpgradeSnapshot): UpgradeSnapshot {
  return { updatedAt, revision: canonicalRevision(revision), reasoning: reasoningOf(reasoning) };
}

export function termsOf({ revision, dueDate, lengthDays, startDate, expectation, reasoning }: Terms): Terms {
  return {
    revision: canonicalRevision(revision),
    dueDate,
    lengthDays,
    startDate,
    expectation: {
      outcome: expectation.outcome,
      confidence: expectation.confidence,
      ...(expectation.fresh && { fresh: true }),
    },
    reasoning: reasoning && reasoningOf(reasoning),
  };
}

export function canonicalReview(review: Review): Review {
  const { id, reviewedAt, reviewedOn, revision } = review;
  return { id, reviewedAt, reviewedOn, revision: canonicalRevision(revision), ...reviewFieldsOf(review) };
}

export function canonicalNote(note: Note): Note {
  const { writtenAt, id, revision, writtenOn, kind, text, confidence, nextDecisionId, deleted } = note;
  return {
    writtenAt,
    id,
    revision: canonicalRevision(revision),
    writtenOn,
    kind,
    text,
    confidence,
    nextDecisionId,
    deleted,
  };
}
