import { addDays, BLANK_DECISION, BLANK_LETTER, BLANK_REVIEW } from '@journal/core';
import * as fc from 'fast-check';

import { getDraft, saveDraft } from '@/stores/drafts/draftStore';
import {
  changeCycleLength,
  deleteDecision,
  saveDecisionEdit,
  saveNewDecision,
} from '@/stores/journal/decisionActions';
import { sealDraft, unsealLetter } from '@/stores/journal/letterActions';
import { saveReview } from '@/stores/journal/reviewActions';

import { restart, settle } from './app';
import { clock, disk, newId } from './fakeServices';

// What a person, a clock and a disk can do to a journal. The model holds one item for each decision:
// { id, cycleId, start, due, letter: null | { words, opened }, outcome, reviewedOn }.

const ZONES = ['UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Shanghai', 'America/Los_Angeles'];

const today = () => clock.now().day;

function command(name, inputs, run) {
  return fc.record(inputs).map((input) => ({
    check: (model) => !('pick' in input) || model.items.length > 0,
    toString: () => `${name} ${JSON.stringify(input)}`,
    async run(model, { verify }) {
      await run(model, model.items[input.pick % model.items.length], input);
      await settle();
      verify(model);
    },
  }));
}

/** Runs an action, on a disk that may fill up part way. True where the action took effect. */
async function perform(model, action, expectedRefusal, writesLeft) {
  if (writesLeft !== null) disk.failWritesAfter(writesLeft);
  const result = await action();
  await settle();
  disk.heal();
  const outcome = result.ok ? 'ok' : result.refusal.code;
  const allowed = expectedRefusal
    ? [expectedRefusal]
    : ['ok', ...(writesLeft === null ? [] : ['storage-failed'])];
  expect(allowed).toContain(outcome);
  model.seen.add(outcome);
  return result.ok;
}

const pick = fc.nat(5);
const writesLeft = fc.oneof({ weight: 2, arbitrary: fc.constant(null) }, { weight: 1, arbitrary: fc.nat(2) });
const days = fc.constantFrom(1, 2, 30);

const log = command('log', { days, writesLeft }, async (model, _, input) => {
  const id = newId();
  let cycleId;
  const save = async () => {
    const saved = await saveNewDecision({
      id,
      cycleDays: input.days,
      fields: { ...BLANK_DECISION, title: id },
    });
    cycleId = saved.value?.cycles[0].id;
    return saved;
  };
  if (!(await perform(model, save, null, input.writesLeft))) return;
  model.items.push({
    id,
    cycleId,
    start: today(),
    due: addDays(today(), input.days),
    letter: null,
    outcome: null,
  });
});

const seal = command('seal', { pick, writesLeft }, async (model, item, input) => {
  const letterId = newId();
  const words = `<${letterId} in secret>`;
  const content = { ...BLANK_LETTER, text: words };
  await saveDraft({ kind: 'letter', decisionId: item.id, cycleId: item.cycleId, letterId, content });
  const tooLate = item.outcome !== null || today() >= item.due;
  const refusal = item.letter ? 'already-sealed' : tooLate && 'too-late-to-seal';
  if (await perform(model, () => sealDraft(item.cycleId), refusal, input.writesLeft))
    item.letter = { words, opened: null };
  else expect(getDraft('letter', item.cycleId).content.text).toBe(words);
});

const open = command('open', { pick, writesLeft }, async (model, item, input) => {
  const early = !item.letter?.opened && today() < item.due;
  const refusal = early ? 'not-due' : !item.letter && 'no-letter';
  // Set first, so that the watch on memory allows the words from here on, and only on a day that is due.
  if (!refusal) item.letter.mayShow = true;
  if (await perform(model, () => unsealLetter(item.cycleId), refusal, input.writesLeft))
    item.letter.opened ??= clock.now().instant;
  if (item.letter) item.letter.mayShow = item.letter.opened !== null;
});

const review = command('review', { pick, writesLeft }, async (model, item, input) => {
  const actualOutcome = newId();
  const locked = today() < item.due ? 'not-due' : item.letter && !item.letter.opened && 'letter-first';
  const save = () => saveReview(item.cycleId, { ...BLANK_REVIEW, actualOutcome });
  if (!(await perform(model, save, item.outcome === null && locked, input.writesLeft))) return;
  item.outcome = actualOutcome;
  item.reviewedOn ??= today();
  if (item.letter) model.seen.add('replied');
});

const reschedule = command('reschedule', { pick, days, writesLeft }, async (model, item, input) => {
  const due = addDays(item.start, input.days);
  const fixed = item.letter || item.outcome !== null || today() >= item.due;
  const refusal = fixed ? 'cycle-fixed' : due <= today() && 'due-not-ahead';
  if (await perform(model, () => changeCycleLength(item.cycleId, input.days), refusal, input.writesLeft))
    item.due = due;
});

const edit = command('edit', { pick, writesLeft }, (model, item, input) => {
  const fields = { ...BLANK_DECISION, title: item.id, expectedOutcome: newId() };
  return perform(model, () => saveDecisionEdit(item.id, fields), null, input.writesLeft);
});

const remove = command('delete', { pick, writesLeft }, async (model, item, input) => {
  if (await perform(model, () => deleteDecision(item.id), null, input.writesLeft))
    model.items = model.items.filter((other) => other !== item);
});

const time = fc.constantFrom('00:00', '12:00', '23:59');
const jump = command(
  'set the clock',
  { pick, offset: fc.constantFrom(-40, -1, 0, 0, 1), time },
  (_, item, input) => clock.set(addDays(item.due, input.offset), input.time),
);
const travel = command('travel', { zone: fc.constantFrom(...ZONES) }, (_, __, { zone }) =>
  clock.travel(zone),
);
const relaunch = command('restart', {}, restart);

/** The steps of a letter's life are listed more than once, so that most runs get to its end. */
export const sealCommands = [
  log,
  seal,
  seal,
  seal,
  open,
  open,
  review,
  review,
  jump,
  jump,
  reschedule,
  edit,
  remove,
  travel,
  relaunch,
];
