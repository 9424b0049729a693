import {
  LANGUAGES,
  NOTICES,
  TAKE_RECOVERIES,
  type Draft,
  type Entitlement,
  type JournalRecord,
  type Library,
  type Settings,
} from '@journal/core';
import * as v from 'valibot';

import { guardOf } from './guard';

export { guardOf };

const text = v.string();
const texts = v.array(text);
const count = v.number();
// Ids and file names become paths, and records also arrive from the cloud.
const name = v.pipe(text, v.regex(/^\w[\w.-]*$/));
export const storedName = name;
const day = v.pipe(text, v.isoDate());
const time = v.pipe(text, v.isoTime());
const rating = v.nullable(v.picklist([0, 1, 2, 3, 4, 5]));
const revision = v.record(text, count);
const answer = v.nullable(v.picklist(['yes', 'partly', 'no']));

const preset = {
  context: text,
  options: texts,
  rationale: text,
  expectedOutcome: text,
  importance: v.picklist(['normal', 'high']),
  tagIds: texts,
};

const decisionFields = v.object({
  ...preset,
  title: text,
  chosenOption: v.nullable(count),
  confidence: rating,
  emotionIds: texts,
  templateId: v.nullable(text),
  decidedOn: v.nullable(day),
});

const reasoning = v.pick(decisionFields, ['context', 'options', 'chosenOption', 'rationale', 'emotionIds']);

const photo = v.object({
  file: name,
  bytes: count,
  width: count,
  height: count,
  backdrop: v.optional(v.picklist(['light', 'dark'])),
});
const voiceNote = v.object({ file: name, bytes: count, seconds: count, waveform: v.array(count) });
const letterContent = v.object({ text, photos: v.array(photo), voice: v.nullable(voiceNote) });

const letterBase = { id: name, sealedAt: text, sealedOn: day, content: letterContent };
const letter = v.variant('state', [
  v.object({ state: v.literal('sealed'), ...letterBase }),
  v.object({ state: v.literal('opened'), ...letterBase, openedAt: text, openedOn: day }),
]);

const reviewFields = v.object({
  actualOutcome: text,
  satisfaction: rating,
  regret: rating,
  lesson: text,
  emotionId: v.nullable(text),
  rememberedConfidence: rating,
  soundness: answer,
  asExpected: answer,
  interim: v.boolean(),
});

const review = v.nullable(
  v.object({ ...reviewFields.entries, id: name, reviewedAt: text, reviewedOn: day, revision }),
);

const cycle = v.object({
  id: name,
  lengthDays: count,
  startDate: day,
  dueDate: day,
  expectation: v.object({ outcome: text, confidence: rating, fresh: v.optional(v.literal(true)) }),
  reasoning: v.nullable(reasoning),
  revision,
  letter: v.nullable(letter),
  review,
});

const note = v.object({
  id: name,
  kind: v.picklist(['note', 'changedCourse']),
  text,
  confidence: rating,
  nextDecisionId: v.nullable(name),
  writtenAt: text,
  writtenOn: day,
  revision,
  deleted: v.boolean(),
});

const decision = v.object({
  ...decisionFields.entries,
  id: name,
  createdAt: text,
  createdOn: day,
  updatedAt: text,
  revision,
  rivalEdits: v.array(v.object({ revision, updatedAt: text, fields: decisionFields })),
  cycles: v.array(cycle),
  removedCycleIds: v.array(name),
  notes: v.array(note),
  atUpgrade: v.nullable(v.object({ updatedAt: text, revision, reasoning })),
});

const libraryItem = { id: name, name: text, revision, deleted: v.boolean() };

export const journalRecord = v.union([decision, v.strictObject({ id: name, deletedAt: text })]);
export const isJournalRecord = guardOf<JournalRecord>(journalRecord);

export const isDraft = guardOf<Draft>(
  v.variant('kind', [
    v.object({
      kind: v.literal('new'),
      decisionId: name,
      fields: decisionFields,
      cycleDays: text,
      follows: v.optional(v.object({ decisionId: name, noteId: name })),
      fromTemplate: v.optional(v.object({ options: texts, tagIds: texts, important: v.boolean() })),
    }),
    v.object({
      kind: v.literal('note'),
      decisionId: name,
      fields: v.pick(note, ['kind', 'text', 'confidence']),
      corrects: v.nullable(v.pick(note, ['id', 'revision'])),
    }),
    v.object({
      kind: v.literal('prediction'),
      decisionId: name,
      fields: v.object({ outcome: text, confidence: rating }),
    }),
    v.object({
      kind: v.literal('edit'),
      decisionId: name,
      fields: decisionFields,
      basis: v.optional(v.object({ revision, fields: decisionFields })),
    }),
    v.object({
      kind: v.literal('letter'),
      decisionId: name,
      cycleId: name,
      letterId: name,
      content: letterContent,
      writtenOn: v.optional(day),
      removedPhotos: v.optional(v.array(v.object({ photo, index: count }))),
      earlierTakes: v.optional(v.array(voiceNote)),
      unfinishedTake: v.optional(
        v.object({ files: v.array(text), limitSeconds: count, waveform: v.array(count) }),
      ),
      takeRecovery: v.optional(v.picklist(TAKE_RECOVERIES)),
      addingPhotos: v.optional(v.boolean()),
    }),
    v.object({
      kind: v.literal('review'),
      decisionId: name,
      cycleId: name,
      fields: reviewFields,
      basis: review,
      subject: v.optional(
        v.object({
          ...v.omit(cycle, ['id', 'review']).entries,
          letter: v.nullable(v.object({ id: name, sealedAt: text })),
        }),
      ),
      revealed: v.boolean(),
      readLetterId: v.optional(name),
    }),
  ]),
);

export const isSettings = guardOf<Settings>(
  v.object({
    onboarded: v.boolean(),
    language: v.picklist(['system', ...LANGUAGES]),
    quietStart: time,
    quietEnd: time,
    preDueReminderDays: count,
    followUp: v.boolean(),
    importanceBoost: v.boolean(),
    missedReminder: v.boolean(),
    calendarSync: v.boolean(),
    cloudSync: v.boolean(),
    skin: text,
    seenNotices: v.array(v.picklist(NOTICES)),
  }),
);

export const isLibrary = guardOf<Library>(
  v.object({
    tags: v.array(v.object(libraryItem)),
    emotions: v.array(v.object(libraryItem)),
    templates: v.array(v.object({ ...libraryItem, presetFields: v.object(preset) })),
  }),
);

export const isEntitlement = guardOf<Entitlement>(
  v.object({
    pro: v.boolean(),
    source: v.picklist(['none', 'lifetime', 'subscription']),
    subscription: v.optional(v.picklist(['renewing', 'ending', 'ended'])),
    expiresAt: v.nullable(text),
    checkedAt: v.nullable(text),
  }),
);

export const isText = guardOf<string>(text);
