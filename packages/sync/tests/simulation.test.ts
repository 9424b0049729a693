import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { isTombstone } from '@journal/core';

import { History } from './support/history';

// SYNC_HISTORIES=1000 runs more. A failure names its seed, and `-t 'history 17$'` replays it.
const SEEDS = Array.from({ length: Number(process.env.SYNC_HISTORIES ?? 50) }, (_, index) => index + 1);
const CALM_ROUNDS = 4;

jest.setTimeout(60_000);

const cyclesOf = (device) => [...device.records.values()].flatMap((record) => record.cycles ?? []);
// Two devices may each have deleted it, at their own times.
const stored = (device) =>
  new Map([...device.records].map(([id, record]) => [id, isTombstone(record) ? 'deleted' : record]));
const tagsOf = (device) => new Map(device.library.tags.map((tag) => [tag.id, tag]));

const met = { kills: 0, twins: 0, rivalEdits: 0, deletes: 0, letters: 0, opened: 0, reviews: 0 };
let root;
beforeEach(() => (root = mkdtempSync(join(tmpdir(), 'journal-cloud-'))));
afterEach(() => rmSync(root, { recursive: true }));

function expectSealsKept(history, device) {
  const shown = JSON.stringify(device.view());
  for (const { letter, dueDate, expectation } of cyclesOf(device).filter((cycle) => cycle.letter)) {
    const { text } = letter.content;
    expect({ dueDate, expectation }).toEqual(history.letters.get(text).terms);
    if (!history.opened.has(text)) expect(shown).not.toContain(text);
  }
}

async function expectNothingLost(history, device) {
  const cycles = cyclesOf(device);
  const letters = [...history.letters].filter(([, { id }]) => !history.deleted.has(id));
  expect(cycles.flatMap(({ letter }) => (letter ? letter.content.text + letter.state : [])).sort()).toEqual(
    letters.map(([text]) => text + (history.opened.has(text) ? 'opened' : 'sealed')).sort(),
  );
  for (const [text, { id, photo }] of letters) expect(await device.files.readText(id, photo.file)).toBe(text);

  const reviews = [...history.reviews].filter(([, id]) => !history.deleted.has(id));
  expect(cycles.flatMap(({ review }) => review?.actualOutcome ?? []).sort()).toEqual(
    reviews.map(([text]) => text).sort(),
  );
}

test.each(SEEDS)('three devices agree, and lose nothing, after history %i', async (seed) => {
  const history = new History(root, seed);
  await history.play((device) => expectSealsKept(history, device));

  const { cloud, devices, deleted } = history;
  cloud.trouble = 0;
  cloud.drift();
  for (let round = 0; round < CALM_ROUNDS; round++) for (const device of devices) await history.sync(device);

  const settledNames = cloud.names();
  for (const device of devices) {
    expect(await history.sync(device)).toMatchObject({ sending: false, receiving: false, unsaved: false });
    expect(stored(await device.start())).toEqual(stored(devices[0]));
    expect(tagsOf(device)).toEqual(tagsOf(devices[0]));
    expect(device.view().deletedIds).toEqual(deleted);
    expectSealsKept(history, device);
    await expectNothingLost(history, device);
  }
  expect(cloud.names()).toEqual(settledNames);

  const whole = cloud.names().map((name) => cloud.bytesOf(name).toString());
  const everywhere = [...whole, ...devices.map(({ disk }) => disk.dump())].join();
  for (const [text, { id }] of history.letters) if (deleted.has(id)) expect(everywhere).not.toContain(text);

  met.kills += history.kills;
  met.twins += cyclesOf(devices[0]).filter(({ id }) => id.includes('twin')).length;
  met.rivalEdits += devices[0].view().decisions.flatMap(({ rivalEdits }) => rivalEdits).length;
  met.deletes += deleted.size;
  met.letters += history.letters.size;
  met.opened += history.opened.size;
  met.reviews += history.reviews.size;
});

test('the histories met every kind of trouble', () => {
  if (process.env.SYNC_HISTORIES) process.stdout.write(`${JSON.stringify(met)}\n`);
  for (const count of Object.values(met)) expect(count).toBeGreaterThan(SEEDS.length / 5);
});
