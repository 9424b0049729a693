import { buildDecision } from '@journal/core/testing';
import { recordKey, RecordStore } from '@journal/storage';
import { MemoryDisk } from '@journal/storage/testing';
import { mergeRecords } from '@journal/sync/merge';
import * as fc from 'fast-check';

const KEY = recordKey('lisbon');
const plain = buildDecision({ id: 'lisbon' });
const cycleCalled = (id) => ({ ...plain.cycles[0], id });

const failing =
  (failingKind, pattern) =>
  ({ kind, target }) => {
    if (kind === failingKind && pattern.test(target)) throw new Error('I/O');
  };

/** What may last for a while. None of it destroys anything. */
const TROUBLES = [
  () => undefined,
  failing('read', /^decision\//),
  failing('read', /^lisbon\/./),
  failing('read', /^(lisbon)?\/$/),
  failing('write', /^decision\//),
  failing('write', /^lisbon\//),
  failing('write', /./),
];

const cutFiles = (disk) => {
  const folder = disk.folders.get('lisbon');
  for (const [name, bytes] of folder) if (name.endsWith('.json')) folder.set(name, bytes.slice(0, 20));
};

/** Each destroys one of the two copies. */
const LOSSES = [
  (disk) => disk.values.clear(),
  (disk) => disk.values.set(KEY, '{"format":2,"wri'),
  (disk, earlier) => disk.values.set(KEY, earlier),
  (disk) => disk.folders.delete('lisbon'),
  cutFiles,
];

const step = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom({ save: true }, { merge: true }) },
  { weight: 3, arbitrary: fc.record({ trouble: fc.nat(TROUBLES.length - 1) }) },
  { weight: 2, arbitrary: fc.constantFrom({ restart: true }, { audit: true }) },
  { weight: 1, arbitrary: fc.record({ loss: fc.nat(LOSSES.length - 1) }) },
);

test('every save that succeeded is there in the end, through failing calls, restarts and lost copies', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
      const disk = new MemoryDisk();
      disk.seed([plain]);
      const earlier = disk.values.get(KEY);
      const saved = [];
      let store;
      async function restart() {
        await store?.idle();
        store = new RecordStore(disk, mergeRecords);
        await store.load(() => undefined);
      }
      await restart();

      for (const [place, { save, merge, trouble, loss, ...rest }] of steps.entries()) {
        const cycle = cycleCalled(`cycle-${place}`);
        if (trouble !== undefined) disk.before = TROUBLES[trouble];
        else if (rest.restart) await restart();
        else if (rest.audit) await store.audit();
        else if (loss !== undefined) {
          // A healthy start first, so that there are two copies to lose one of.
          disk.heal();
          await restart();
          await store.audit();
          await store.idle();
          LOSSES[loss](disk, earlier);
          await restart();
        } else {
          const stored = await store
            .transact(async (transaction) => {
              if (merge)
                return (await transaction.merge([{ ...plain, cycles: [cycle] }])).failedIds.length === 0;
              const held = await transaction.read('lisbon');
              await transaction.write({ ...held, cycles: [...held.cycles, cycle] });
              return save;
            })
            .catch(() => false);
          if (stored) saved.push(cycle.id);
          await store.idle();
        }
      }

      disk.heal();
      await restart();
      const { cycles } = await store.transact((transaction) => transaction.read('lisbon'));
      expect(cycles.map(({ id }) => id)).toEqual(expect.arrayContaining(saved));
    }),
    { numRuns: 300 },
  );
});
