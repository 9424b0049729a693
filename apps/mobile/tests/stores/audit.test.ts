import { generateJournal } from '@journal/core/testing';
import { recordKey, RecordStore } from '@journal/storage';
import { MemoryDisk } from '@journal/storage/testing';
import { mergeRecords } from '@journal/sync/merge';

const journal = generateJournal(300, '2027-01-06');
const edited = (decision) => ({ ...decision, title: 'Porto', revision: { ...decision.revision, later: 1 } });
// Last in turn, so that only a targeted check can reach it.
const last = [...journal].sort((a, b) => (a.id < b.id ? 1 : -1))[0];
let disk;

/** One start, with the folders that its audit looked into. */
async function start() {
  disk.heal();
  const store = new RecordStore(disk, mergeRecords);
  const records = new Map();
  await store.load((record) => records.set(record.id, record));
  const visited = new Set();
  disk.before = ({ target }) => void (records.has(target.slice(0, -1)) && visited.add(target));
  await store.audit();
  return { store, records, visited };
}

async function save(store, decision) {
  await store.transact((transaction) => transaction.read(decision.id));
  await store.transact((transaction) => transaction.write(decision));
  await store.idle();
}

beforeEach(async () => {
  disk = new MemoryDisk();
  disk.seed(journal);
  await start();
});

test('a journal with no spares gets them all in one start', () => {
  expect(journal.filter(({ id }) => !disk.folders.get(id)?.has('spare-1.json'))).toEqual([]);
});

test('each start looks at 25 folders, also after a save, and all have their turn', async () => {
  const covered = new Set();
  for (let count = 0; count < 12; count++) {
    const { store, visited } = await start();
    expect(visited.size).toBe(25);
    for (const folder of visited) covered.add(folder);
    await save(store, edited(journal[count]));
  }
  expect(covered.size).toBe(300);
});

test('a save that was killed before its spare gets it at the next start', async () => {
  const { store } = await start();
  await store.transact((transaction) => transaction.read(last.id));
  disk.failWritesAfter(1);
  await save(store, edited(last));
  expect((await start()).visited.size).toBeLessThan(35);
  disk.values.clear();
  expect((await start()).records.get(last.id).title).toBe('Porto');
});

test('a row that was rolled back is found at the next start', async () => {
  const older = disk.values.get(recordKey(last.id));
  await save((await start()).store, edited(last));
  disk.values.set(recordKey(last.id), older);
  expect((await start()).records.get(last.id).title).toBe('Porto');
});

test('a delete that stopped before its media is finished at the next start', async () => {
  const { store } = await start();
  await disk.files.writeText(last.id, 'photo.jpg', 'pixels');
  disk.failWritesAfter(2);
  await store.transact((transaction) =>
    transaction.erase({ id: last.id, deletedAt: '2027-01-07T00:00:00.000Z' }),
  );
  await store.idle();
  expect(disk.dump()).toContain('pixels');
  await start();
  expect(disk.dump()).not.toContain('pixels');
});
