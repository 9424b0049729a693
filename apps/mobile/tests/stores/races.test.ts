import { BLANK_LETTER, editDecision, isTombstone, mediaOf } from '@journal/core';
import { buildDecision, contextOn, unwrap } from '@journal/core/testing';
import { recordKey } from '@journal/storage';
import { TestDevice } from '@journal/sync/testing';
import * as fc from 'fast-check';

import { addDraftPhoto, writeLetterText } from '@/stores/drafts/letterDraftActions';
import { addDecisionCycle, deleteDecision } from '@/stores/journal/decisionActions';
import { auditJournal } from '@/stores/journal/journalStore';
import { sealDraft } from '@/stores/journal/letterActions';
import { syncNow } from '@/stores/sync/syncStore';

import { decisions, launch, quit, restart, settle } from '../support/app';
import { cloudOf, disk, resetPhone } from '../support/fakeServices';

const plain = buildDecision({ id: 'lisbon' });
const cycleId = plain.cycles[0].id;
const stored = () => JSON.parse(disk.values.get(recordKey('lisbon'))).value;

function addPhoto() {
  disk.temporary.set('picked', new TextEncoder().encode('ZEBRA pixels'));
  return addDraftPhoto(cycleId, { uri: 'picked', width: 4, height: 3 });
}

const ACTIONS = {
  seal: () => sealDraft(cycleId),
  photo: addPhoto,
  cycle: () => addDecisionCycle('lisbon', 90),
  delete: () => deleteDecision('lisbon'),
  audit: auditJournal,
  sync: syncNow,
};

async function launchBesideTablet() {
  await launch({ decisions: [plain], pro: true, settings: { cloudSync: true } });
  await syncNow();
  const tablet = await new TestDevice('tablet').start();
  await tablet.save(
    unwrap(
      editDecision(plain, { ...plain, title: 'Porto' }, { ...contextOn('2027-01-07'), editId: 'tablet' }),
    ),
  );
  await tablet.sync(cloudOf().folderOn(tablet.disk));
}

test('saves, a delete, a sync and the audit, in any interleaving, leave the record whole or erased', async () => {
  const order = fc.shuffledSubarray(Object.keys(ACTIONS), { minLength: 4 });
  const delays = fc.array(fc.nat(60), { minLength: 7, maxLength: 23 });
  await fc.assert(
    fc.asyncProperty(order, delays, fc.boolean(), async (names, ticks, wiped) => {
      await quit();
      resetPhone();
      await launchBesideTablet();
      await writeLetterText(cycleId, 'ZEBRA');
      let calls = 0;
      const dawdle = async (times = 1) => {
        for (let left = ticks[calls++ % ticks.length] * times; left > 0; left--) await null;
      };
      disk.before = () => dawdle();
      const ends = await Promise.all(names.map((name) => dawdle(8).then(ACTIONS[name])));
      const did = (name) => ends[names.indexOf(name)]?.ok === true;
      await syncNow();
      await settle();

      if (did('delete')) expect(disk.dump() + cloudOf().dump()).not.toMatch(/ZEBRA|Porto|Lisbon/);
      const before = decisions();
      if (wiped) disk.values.clear();
      await restart();
      expect([decisions(), isTombstone(stored())]).toEqual([before, did('delete')]);
      if (did('delete')) return;

      const { title, cycles } = stored();
      const content = cycles.find(({ letter }) => letter)?.letter.content ?? BLANK_LETTER;
      expect([title, content.text]).toEqual(['Porto', did('seal') ? 'ZEBRA' : '']);
      expect(cycles.some(({ lengthDays }) => lengthDays === 90)).toBe(did('cycle'));
      for (const { file } of mediaOf(content))
        expect(await disk.files.readText('lisbon', file)).toBe('ZEBRA pixels');
    }),
    { numRuns: 80 },
  );
});

test('a record that comes back from a stale spare catches up from the cloud, and takes nothing from it', async () => {
  await launchBesideTablet();
  await auditJournal();
  disk.before = ({ kind, target }) => {
    if (kind === 'write' && target.includes('spare-')) throw new Error('No space left on device');
  };
  await writeLetterText(cycleId, 'ZEBRA');
  unwrap(await addPhoto());
  unwrap(await sealDraft(cycleId));
  await syncNow();
  const whole = stored();
  await quit();
  disk.values.set(recordKey('lisbon'), '{');
  await launch();
  await syncNow();

  expect(stored()).toEqual(whole);
  expect(disk.dump()).toContain('ZEBRA pixels');
});
