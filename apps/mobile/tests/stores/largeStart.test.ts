import { addDays, BLANK_DECISION, groupToday } from '@journal/core';
import { generateJournal, unwrap } from '@journal/core/testing';
import { recordKey } from '@journal/storage';
import { slotRow } from '@journal/storage/testing';
import * as fc from 'fast-check';

import { startApp, useAppStore } from '@/stores/appStore';
import { deleteDecision, saveNewDecision } from '@/stores/journal/decisionActions';
import { saveDueIndex } from '@/stores/journal/dueIndex';

import { decisions, launch, quit, settle } from '../support/app';
import { clock, disk, reminders, resetPhone } from '../support/fakeServices';

const TODAY = '2027-01-06';
const idsOf = (list) => list.map(({ id }) => id).sort();

async function indexed(seed = 1, size = 220) {
  // The generator makes a day's decisions at one instant, which leaves their order on Today open.
  const journal = generateJournal(size, TODAY, seed).map((decision, place) => ({
    ...decision,
    createdAt: new Date(Date.parse(decision.createdAt) + place).toISOString(),
  }));
  await launch({ decisions: journal, pro: true });
  await saveDueIndex();
  return journal;
}

/** Starts again, and gives what `onToday` made of the moment at which Today could first be drawn. */
async function startWatching(onToday) {
  let seen;
  const stop = useAppStore.subscribe(({ phase }, before) => {
    if (phase === 'today' && before.phase !== phase) seen = onToday();
  });
  await startApp();
  await settle();
  stop();
  return seen;
}

function todayShows() {
  const { later, ...groups } = groupToday(decisions(), clock.now().day);
  return { ...groups, next: later?.first };
}

test('on any day, Today shows before the whole load what it shows after it', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(1000), fc.integer({ min: -40, max: 1100 }), async (seed, days) => {
      await quit();
      resetPhone();
      await indexed(seed);
      await quit();
      clock.set(addDays(TODAY, days));
      const early = await startWatching(() => ({ shown: todayShows(), count: decisions().length }));
      expect(early.shown).toEqual(todayShows());
      expect(early.count).toBeLessThan(decisions().length);
    }),
    { numRuns: 15 },
  );
});

test('an index that is stale, foreign or damaged costs no decision and no reminder', async () => {
  const journal = await indexed();
  const gone = groupToday(decisions(), TODAY).due[0].decision.id;
  unwrap(await deleteDecision(gone));
  await settle();
  const [whole, planned] = [idsOf(decisions()), await reminders.pendingIds()];
  const anyIds = fc.subarray([gone, 'never-here', ...idsOf(journal).slice(0, 8)]).map((ids) => ids.join(' '));
  const anyIndex = fc.oneof(
    fc.dictionary(fc.constantFrom('2026-01-01', TODAY, '2029-01-01'), anyIds),
    fc.jsonValue(),
  );

  await fc.assert(
    fc.asyncProperty(anyIndex, async (index) => {
      await quit();
      disk.values.set(...slotRow('due-index', index));
      const early = await startWatching(() => idsOf(decisions()));
      expect(whole).toEqual(expect.arrayContaining(early ?? []));
      expect([idsOf(decisions()), await reminders.pendingIds()]).toEqual([whole, planned]);
    }),
    { numRuns: 25 },
  );
});

test('a save that comes early waits for the whole journal, and so meets the true cap', async () => {
  const journal = generateJournal(200, TODAY, 1);
  await launch({ decisions: journal });
  const one = groupToday(decisions(), TODAY).due[0].decision.id;
  await quit();
  disk.values.set(...slotRow('due-index', { '2029-01-01': one }));
  const input = { id: 'new', cycleDays: 30, fields: { ...BLANK_DECISION, title: 'One more' } };
  expect((await startWatching(() => saveNewDecision(input))).refusal.code).toBe('decision-cap');
});

test('nothing is written, and no file is touched, before Today', async () => {
  await indexed();
  await quit();
  const calls = [];
  disk.before = ({ kind, target }) => void calls.push(`${kind} ${target}`);
  const early = await startWatching(() => [...calls]);
  expect(early.filter((call) => !/^read (slot|decision)\/|^read _slots\/library/.test(call))).toEqual([]);
});

test('a wipe that spared the index is sorted out before anything is shown', async () => {
  const journal = await indexed();
  await quit();
  for (const { id } of journal) {
    await disk.files.writeText(id, 'spare-1.json', disk.values.get(recordKey(id)));
    disk.values.delete(recordKey(id));
  }
  expect(await startWatching(() => 'shown early')).toBeUndefined();
  expect(decisions()).toHaveLength(journal.length);
});
