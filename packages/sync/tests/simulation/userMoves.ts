import * as core from '@journal/core';

import * as entries from './entries';
import { fieldsSaying, interimSaying, letterSaying, noteSaying, presetSaying, reviewSaying } from './samples';
import { editFrom, reviewFrom } from '../../src/merge/concurrentEdits';

const { wordIn } = entries;

/**
 * What a user can do to a decision, through the real rules. Each gives the rule's result and a function from the
 * saved decision to its ledger entries. `phone.drafts` holds what was begun before a sync could change it.
 */
export const DECISION_MOVES = {
  edit({ decision, context, word, phone }) {
    const basis = phone.takeDraft('edit', decision.id) ?? core.editBasisOf(decision);
    const fields = fieldsSaying(word, context.now.day);
    const replaces = wordIn(basis.fields.title);
    return [
      editFrom(basis, decision, fields, context),
      (saved) => ({ ...entries.editEntry(word, saved, fields), replaces }),
    ];
  },

  addCycle: ({ decision, context, word }) =>
    decision.cycles.length < 5 && [core.addCycle(decision, 30, context, { outcome: word, confidence: 3 })],

  reschedule: ({ decision, cycle, context, pick }) => [
    core.withCycle(decision, cycle.id, () =>
      core.rescheduleCycle(cycle, pick([15, 20, 40, 50, 90]), context),
    ),
  ],

  removeCycle: ({ decision, cycle, word }) => [
    core.removeCycle(decision, cycle.id),
    (saved) => entries.removedCycleEntry(word, saved, cycle),
  ],

  async seal({ decision, cycle, context, word, phone, ledger }) {
    const content = letterSaying(word);
    const result = core.withCycle(decision, cycle.id, () =>
      core.sealLetter(cycle, context.newId(), content, context),
    );
    if (!result.ok) return null;
    for (const { file } of core.mediaOf(content)) await phone.device.files.writeText(decision.id, file, file);
    ledger.letters.set(word, cycle.dueDate);
    return [result, (saved) => entries.letterEntry(word, saved, cycle, content)];
  },

  open({ decision, cycle, context, word, ledger }) {
    const letterWord = wordIn(cycle.letter?.content.text);
    if (context.now.day >= ledger.letters.get(letterWord)) ledger.opened.add(letterWord);
    return [
      core.withCycle(decision, cycle.id, () => core.openLetter(cycle, context)),
      (saved) => entries.openingEntry(word, saved, letterWord),
    ];
  },

  review({ decision, cycle, context, word, phone, pick }) {
    const begun = phone.takeDraft('review', decision.id) ?? {
      cycle,
      draft: core.firstReviewDraft({ decision, cycle }),
    };
    const fields = begun.cycle.review
      ? reviewSaying(word)
      : pick([reviewSaying, reviewSaying, interimSaying])(word);
    const replaces = wordIn(begun.cycle.review?.actualOutcome);
    return [
      reviewFrom({ ...begun.draft, fields }, decision, context),
      (saved) => ({ ...entries.reviewEntry(word, saved, begun.cycle, fields), replaces }),
    ];
  },

  beginEdit: ({ decision, phone }) => void phone.keepDraft('edit', decision.id, core.editBasisOf(decision)),

  beginReview({ decision, cycle, context, phone }) {
    if (core.checkCanReview(cycle, context.now.day)) return;
    phone.keepDraft('review', decision.id, { cycle, draft: core.firstReviewDraft({ decision, cycle }) });
  },

  note({ decision, context, word, pick }) {
    const corrected = pick([
      null,
      ...core.notesOf(decision).filter(({ writtenOn }) => writtenOn === context.now.day),
    ]);
    return [
      core.recordNote(decision, noteSaying(word), corrected, context),
      (saved) => ({ ...entries.noteEntry(word, saved, noteSaying(word)), replaces: wordIn(corrected?.text) }),
    ];
  },

  eraseNote({ decision, context, word, pick }) {
    const note = pick(core.notesOf(decision));
    const entryOf = (saved) => ({
      ...entries.erasedNoteEntry(word, saved, note),
      replaces: wordIn(note.text),
    });
    return note && [core.eraseNote(decision, note, context), entryOf];
  },
};

/** Adds, edits or deletes a tag, an emotion or a template. Gives the next library and its ledger entry. */
export function libraryMove({ library, context, word, pick }) {
  const kind = pick(['tag', 'emotion', 'template', 'template']);
  const shelf = `${kind}s`;
  const held = pick([
    undefined,
    ...Array(3).fill(core.livingItems(library[shelf])[0]),
    ...core.livingItems(library[shelf]),
  ]);
  const replaces = wordIn(held?.name);
  if (held && pick([true, false, false, false])) {
    const erased =
      kind === 'template'
        ? core.eraseTemplate(library, held.id, context)
        : core.eraseLabel(library, kind, held.id, context);
    return [erased, { ...entries.erasedItemEntry(word, shelf, held.id), replaces }];
  }
  const item = {
    id: held?.id ?? context.newId(),
    name: word,
    ...(kind === 'template' && { presetFields: presetSaying(word) }),
  };
  const result =
    kind === 'template'
      ? core.putTemplate(library, item, [], context)
      : core.putLabel(library, kind, item, [], context);
  return [result.value, { ...entries.libraryEntry(word, shelf, item), replaces }];
}
