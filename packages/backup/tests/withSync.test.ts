import { isTombstone } from '@journal/core';
import { MemoryCloud } from '@journal/sync/testing';
import * as fc from 'fast-check';

import {
  deviceWith,
  incompleteIds,
  recordsOf,
  restore,
  sampleRecords,
  save,
  watchWrites,
} from './support/journals';
import { ACTIONS, on } from '../../sync/tests/support/actions';

const step = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'delete'),
  record: fc.nat(3),
  day: fc.constantFrom('2027-01-06', '2027-01-20', '2027-03-01'),
  place: fc.nat(2),
});
const history = fc.array(step, { maxLength: 7 });

/** The sample journal after one device has lived with it alone. */
function lived(deviceId, steps, base) {
  const records = [...base];
  steps.forEach(({ action, record, day, place }, index) => {
    const held = records[record];
    if (isTombstone(held)) return;
    const context = on(deviceId, day);
    const result =
      action === 'delete'
        ? { ok: true, value: { id: held.id, deletedAt: '2027-03-02T00:00:00.000Z' } }
        : ACTIONS[action](held, context, `${deviceId} ${index}`, place);
    if (result.ok) records[record] = result.value;
  });
  return records;
}

test('restoring is idempotent, commutes with sync, and gives what syncing with its source would', async () => {
  await fc.assert(
    fc.asyncProperty(history, history, history, fc.boolean(), async (own, backedUp, synced, isNew) => {
      const base = sampleRecords();
      const mine = isNew ? [] : lived('phone', own, base);
      const saved = lived('old', backedUp, base);
      const others = lived('tablet', synced, base);
      const file = await save(await deviceWith(saved, 'old'));

      async function syncWith(device, records, deviceId) {
        const cloud = new MemoryCloud();
        const other = await deviceWith(records, deviceId);
        await other.sync(cloud.folderOn(other.disk));
        await device.sync(cloud.folderOn(device.disk));
      }
      const [restoreFirst, syncFirst, syncOnly] = await Promise.all([1, 2, 3].map(() => deviceWith(mine)));
      await restore(restoreFirst, file);
      await syncWith(restoreFirst, others, 'tablet');
      await syncWith(syncFirst, others, 'tablet');
      await restore(syncFirst, file);
      await syncWith(syncOnly, saved, 'old');
      await syncWith(syncOnly, others, 'tablet');

      expect(recordsOf(restoreFirst)).toEqual(recordsOf(syncFirst));
      expect(recordsOf(restoreFirst)).toEqual(recordsOf(syncOnly));
      for (const device of [restoreFirst, syncFirst]) {
        expect(incompleteIds(device)).toEqual([]);
        const writes = await watchWrites(device);
        expect(await restore(device, file)).toMatchObject({ changesAnything: false });
        expect(writes).toEqual([]);
      }
    }),
    { numRuns: 60 },
  );
}, 60_000);
