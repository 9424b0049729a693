import { BLANK_DECISION, BLANK_NOTE, BLANK_PRESET, BLANK_REVIEW, isTombstone } from '@journal/core';

import { History } from './simulation/history';
import { REFUSED_TITLE } from './simulation/oldCloud';
import { fieldsSaying, interimSaying, noteSaying, presetSaying, reviewSaying } from './simulation/samples';

// SYNC_HISTORIES=1000 runs more. A failure names its seed, and `-t 'history 17$'` replays it.
const SEEDS = Array.from({ length: Number(process.env.SYNC_HISTORIES ?? 30) }, (_, index) => index + 1);
const CALM_ROUNDS = 4;
const REBUILD_EVERY_STEPS = 13;

jest.setTimeout(60_000);
// It yields by the clock, which would reorder calls and make a seed play differently each time.
jest.mock('../src/pacing', () => ({ createPacer: () => async () => undefined }));

const met = {};
const count = (counts) =>
  Object.entries(counts).forEach(([name, number]) => (met[name] = (met[name] ?? 0) + number));

/** Two devices may each have deleted a decision at their own times, and each keeps its own order of labels and notes. */
function journalOn(device, exceptId) {
  const records = [...device.records].filter(([id]) => id !== exceptId);
  const items = Object.values(device.library).flat();
  return new Map([
    ...records.map(([id, record]) => [
      id,
      isTombstone(record) ? 'deleted' : { ...record, notes: new Set(record.notes) },
    ]),
    ...items.map((item) => [item.id, item]),
  ]);
}

function expectDeletedWordsGone({ cloud, ledger, phones, stuckId }, deletedIds) {
  const whole = [...cloud.files.values()].filter((bytes) => !cloud.cutUploads.has(bytes));
  const everywhere = [...whole, ...phones.map(({ device }) => device.disk.dump())].join();
  const deleted = ledger.entries.filter(
    ({ decisionId }) => deletedIds.has(decisionId) && decisionId !== stuckId,
  );
  expect(deleted.map(({ word }) => word).filter((word) => everywhere.includes(word))).toEqual([]);
}

test.each(SEEDS)('nothing that was saved is lost in history %i', async (seed) => {
  const history = new History(seed);
  const { cloud, ledger, stuckId } = history;
  await history.play(async (device, step) => {
    expect(ledger.shownEarlyOn(device)).toEqual([]);
    // As if every phone were lost now.
    if (step % REBUILD_EVERY_STEPS === 0) {
      expect(ledger.missingFrom(await history.rebuild(), ({ synced }) => synced)).toEqual([]);
    }
  });

  cloud.trouble = 0;
  cloud.drift();
  for (const { device } of history.phones) device.disk.heal();
  for (let round = 0; round < CALM_ROUNDS; round++) for (const phone of history.phones) await phone.sync();

  const fresh = await history.rebuild();
  const isOwed = ({ destroyed, decisionId }) => !destroyed && decisionId !== stuckId;
  expect(ledger.missingFrom(fresh, isOwed)).toEqual([]);
  expect(ledger.shownEarlyOn(fresh)).toEqual([]);
  expect([...cloud.files.values()].join().includes(REFUSED_TITLE)).toBe(history.hasRefused);

  const settled = [...cloud.files.keys()].sort();
  for (const phone of history.phones) {
    await phone.restart();
    const backlog = await phone.sync();
    if (!stuckId)
      expect(backlog).toMatchObject({ sending: false, receiving: false, unsaved: false, failedParts: 0 });
    expect(journalOn(phone.device, stuckId)).toEqual(journalOn(fresh, stuckId));
    expect(ledger.missingFrom(phone.device, isOwed)).toEqual([]);
  }
  if (!stuckId) expect([...cloud.files.keys()].sort()).toEqual(settled);
  expectDeletedWordsGone(history, fresh.view().deletedIds);

  const { decisions, library } = fresh.view();
  count(history.met);
  for (const { kind, synced, destroyed } of ledger.entries) count({ [kind]: 1, saves: 1, synced, destroyed });
  count({
    twins: decisions.flatMap(({ cycles }) => cycles).filter(({ id }) => id.includes('twin')).length,
    rivalEdits: decisions.flatMap(({ rivalEdits }) => rivalEdits).length,
    templateCopies: library.templates.filter(({ id }) => id.startsWith('copy')).length,
  });
});

test('the histories met every kind of trouble', () => {
  if (process.env.SYNC_HISTORIES) process.stdout.write(`${JSON.stringify(met)}\n`);
  expect(Object.keys(met).filter((name) => met[name] === 0)).toEqual([]);
});

test.each([
  ['decision', BLANK_DECISION, fieldsSaying('w', '2027-01-06')],
  ['review', BLANK_REVIEW, { ...reviewSaying('w'), interim: interimSaying('w').interim }],
  ['note', BLANK_NOTE, noteSaying('w')],
  ['template', BLANK_PRESET, presetSaying('w')],
])('the histories fill every field of a %s', (_, blank, sample) => {
  for (const [name, value] of Object.entries(blank))
    expect([name, sample[name] ?? value]).not.toEqual([name, value]);
});
