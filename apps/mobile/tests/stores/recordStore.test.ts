import { buildDecision, generateJournal } from '@journal/core/testing';
import { recordKey, RecordStore, RecordTooLargeError } from '@journal/storage';
import { MemoryDisk } from '@journal/storage/testing';
import { mergeRecords } from '@journal/sync/merge';
import * as fc from 'fast-check';

async function open(disk) {
  disk.heal();
  const store = new RecordStore(disk, mergeRecords);
  const records = new Map();
  const keep = (record) => records.set(record.id, record);
  const report = await store.load(keep);
  await store.audit();
  return { store, records, ...report };
}

async function save(store, decision) {
  await store.transact((transaction) => transaction.write(decision));
  await store.idle();
}

const erase = (store, id) =>
  store.transact((transaction) => transaction.erase({ id, deletedAt: '2027-01-07T00:00:00.000Z' }));
const filesOf = (disk, id) => [...disk.folders.get(id).keys()].sort();

async function journalWith(...decisions) {
  const disk = new MemoryDisk();
  const { store } = await open(disk);
  for (const decision of decisions) await save(store, decision);
  return { disk, store };
}

const lisbon = buildDecision({ id: 'lisbon', letter: { text: 'ZEBRA' } });
const unsealed = { ...lisbon, cycles: [{ ...lisbon.cycles[0], letter: null }] };
const porto = { ...lisbon, title: 'Porto', revision: { ...lisbon.revision, later: 1 } };
const house = buildDecision({ id: 'house', title: 'Buy the house' });

test('any text comes back as it was saved', async () => {
  const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }));
  await fc.assert(
    fc.asyncProperty(anyText, anyText, async (context, text) => {
      const decision = { ...buildDecision({ letter: { text: `!${text}` } }), context };
      const { disk } = await journalWith(decision);
      expect((await open(disk)).records.get(decision.id)).toEqual(decision);
    }),
    { numRuns: 50 },
  );
});

test('a save writes one key, however large the journal', async () => {
  const disk = new MemoryDisk();
  disk.seed(generateJournal(450, '2027-01-06'));
  const { store, records } = await open(disk);
  const written = [];
  disk.before = ({ kind, target }) => void (kind === 'write' && written.push(target));
  await save(store, lisbon);
  expect(records.size).toBe(450);
  expect(written).toEqual([recordKey('lisbon'), 'lisbon/spare-1.json', '_slots/audit.json']);
});

test('nothing is written before a load has succeeded', async () => {
  const disk = new MemoryDisk();
  await expect(save(new RecordStore(disk, mergeRecords), lisbon)).rejects.toThrow();
  expect(disk.values.size).toBe(0);
});

test('a record past 1 MB is refused, counted in bytes', async () => {
  const { store, disk } = await journalWith(lisbon);
  await expect(save(store, { ...lisbon, context: '字'.repeat(340_000) })).rejects.toThrow(
    RecordTooLargeError,
  );
  expect((await open(disk)).records.get('lisbon')).toEqual(lisbon);
});

describe('spare copies', () => {
  test('bring a wiped store back whole, without its deleted decisions', async () => {
    const { disk, store } = await journalWith(lisbon, house, porto);
    await erase(store, 'house');
    disk.values.clear();

    const { records, restoredIds, faults } = await open(disk);
    expect(records.get('lisbon')).toEqual(porto);
    expect(Object.keys(records.get('house'))).toEqual(['id', 'deletedAt']);
    expect({ restoredIds, faults }).toEqual({ restoredIds: ['lisbon', 'house'], faults: [] });
    expect((await open(disk)).restoredIds).toEqual([]);
  });

  test('replace a record cut at any point, and keep the damaged bytes aside', async () => {
    await fc.assert(
      fc.asyncProperty(fc.double({ min: 0, max: 0.999, noNaN: true }), async (share) => {
        const { disk } = await journalWith(lisbon);
        const whole = disk.values.get(recordKey('lisbon'));
        const cut = whole.slice(0, Math.floor(whole.length * share));
        disk.values.set(recordKey('lisbon'), cut);

        expect((await open(disk)).records.get('lisbon')).toEqual(lisbon);
        expect(await disk.files.readText('lisbon', 'damaged-1.txt')).toBe(cut);
      }),
      { numRuns: 30 },
    );
  });

  test('never replace a record of a newer format, and neither does a save', async () => {
    const { disk } = await journalWith(lisbon);
    const newer = JSON.stringify({ format: 99, anything: true });
    disk.values.set(recordKey('lisbon'), newer);

    const { store, faults } = await open(disk);
    expect(faults).toEqual([{ id: 'lisbon', cause: 'newer' }]);
    await expect(save(store, lisbon)).rejects.toThrow();
    expect(disk.values.get(recordKey('lisbon'))).toBe(newer);
  });

  test('are repaired at the next start where their write failed', async () => {
    const { disk, store } = await journalWith(lisbon);
    disk.failWritesAfter(1);
    await save(store, porto);
    expect(filesOf(disk, 'lisbon')).toEqual(['spare-1.json']);
    await open(disk);
    expect(filesOf(disk, 'lisbon')).toEqual(['spare-2.json']);
  });

  test('win over a store that was rolled back', async () => {
    const { disk, store } = await journalWith(unsealed);
    const older = disk.values.get(recordKey('lisbon'));
    await save(store, lisbon);
    disk.values.set(recordKey('lisbon'), older);
    expect((await open(disk)).records.get('lisbon')).toEqual(lisbon);
  });

  test('win over a rolled-back store also where a save comes before the audit', async () => {
    const { disk, store } = await journalWith(unsealed);
    const older = disk.values.get(recordKey('lisbon'));
    await save(store, lisbon);
    disk.values.set(recordKey('lisbon'), older);

    const early = new RecordStore(disk, mergeRecords);
    await early.load(() => undefined);
    await early.transact(async ({ read, write }) =>
      write({ ...(await read('lisbon')), title: 'Porto', revision: porto.revision }),
    );
    await early.idle();
    expect((await open(disk)).records.get('lisbon')).toEqual(porto);
  });

  test('are not written late over a delete from another tab', async () => {
    const { disk, store } = await journalWith(lisbon);
    const { store: otherTab } = await open(disk);
    disk.before = async ({ target }) => {
      if (target !== 'lisbon/') return;
      disk.heal();
      await otherTab.transact((transaction) => transaction.read('lisbon'));
      await erase(otherTab, 'lisbon');
    };
    await save(store, porto);
    expect(filesOf(disk, 'lisbon')).toEqual(['deleted-3.json']);
  });

  test("leave alone a folder's media when its record is gone", async () => {
    const disk = new MemoryDisk();
    await disk.files.writeText('lisbon', 'photo.jpg', 'pixels');
    expect((await open(disk)).faults).toEqual([{ id: 'lisbon', cause: 'missing' }]);
    expect(filesOf(disk, 'lisbon')).toEqual(['photo.jpg']);
  });
});

test('a delete killed at any write ends whole or erased, also if the store is then wiped', async () => {
  const endings = new Set();
  for (const wiped of [false, true]) {
    for (let allowed = 0; allowed < 6; allowed++) {
      const { disk, store } = await journalWith(lisbon);
      await disk.files.writeText('lisbon', 'photo.jpg', 'ZEBRA pixels');
      disk.failWritesAfter(allowed);
      await erase(store, 'lisbon').catch(() => undefined);
      if (wiped) disk.values.clear();

      const record = (await open(disk)).records.get('lisbon');
      endings.add('deletedAt' in record);
      if ('deletedAt' in record) expect(disk.dump()).not.toMatch(/ZEBRA|Lisbon/);
      else expect([record, filesOf(disk, 'lisbon')]).toEqual([lisbon, ['photo.jpg', 'spare-1.json']]);
    }
  }
  expect(endings.size).toBe(2);
});
