import { BLANK_REVIEW, fieldsOf, firstReviewDraft } from '@journal/core';
import { buildDecision, unwrap } from '@journal/core/testing';
import { recordKey } from '@journal/storage';
import { absorbRecords } from '@journal/sync/merge';

import { saveDraft } from '@/stores/drafts/draftStore';
import { addDraftPhoto, writeLetterText } from '@/stores/drafts/letterDraftActions';
import { addDecisionCycle, deleteDecision, saveDecisionEdit } from '@/stores/journal/decisionActions';
import { discardUnreadDecisions } from '@/stores/journal/discardActions';
import * as journal from '@/stores/journal/journalStore';
import { sealDraft, unsealLetter } from '@/stores/journal/letterActions';
import { saveReview } from '@/stores/journal/reviewActions';
import { localJournal } from '@/stores/sync/syncJournal';
import { syncNow } from '@/stores/sync/syncStore';

import { decisions, launch, quit, restart, settle } from '../support/app';
import { damageRecord, fail, filesIn, pickedPhoto } from '../support/damage';
import { clock, disk, resetPhone } from '../support/fakeServices';

const plain = buildDecision({ id: 'lisbon' });
const cycleId = plain.cycles[0].id;
const KEY = recordKey('lisbon');
const state = () => journal.useJournalStore.getState();
const edit = async (changes) =>
  unwrap(await saveDecisionEdit('lisbon', { ...fieldsOf(journal.decisionById('lisbon')), ...changes }));

async function begin(settings) {
  await launch({ decisions: [plain], pro: true, settings });
  await journal.auditJournal();
}

async function seal() {
  await writeLetterText(cycleId, 'ZEBRA');
  unwrap(await addDraftPhoto(cycleId, pickedPhoto()));
  unwrap(await sealDraft(cycleId));
  await settle();
}

async function openOnTheDay() {
  clock.set('2027-02-05');
  const lettered = ({ cycles }) => cycles.find(({ letter }) => letter);
  return lettered(unwrap(await unsealLetter(lettered(decisions()[0]).id))).letter.content.text;
}

async function relaunch(spoil) {
  await quit();
  spoil();
  await launch();
}

describe('a wipe', () => {
  test('after a spare was found empty and written again loses nothing', async () => {
    await begin();
    await seal();
    const [spare] = filesIn('lisbon', /spare/);
    await relaunch(() => disk.folders.get('lisbon').set(spare, new Uint8Array()));
    await journal.auditJournal();
    await relaunch(() => disk.values.clear());
    expect(await openOnTheDay()).toBe('ZEBRA');
  });

  test('that leaves only media is reported, and the media stays until it is discarded', async () => {
    await begin();
    await seal();
    await relaunch(() => {
      disk.values.delete(KEY);
      disk.folders.get('lisbon').delete(filesIn('lisbon', /spare/)[0]);
    });
    expect([state().faults, filesIn('lisbon').length]).toEqual([[{ id: 'lisbon', cause: 'missing' }], 1]);

    unwrap(await discardUnreadDecisions());
    await restart();
    expect([state().faults, filesIn('lisbon')]).toEqual([[], []]);
  });
});

test.each([
  ['its spare', () => disk.values.clear()],
  ['its row', () => disk.values.delete(KEY)],
])(
  'a decision of which only a letter’s draft is left, in %s, is reported and discarded with it',
  async (_, lose) => {
    await launch({ decisions: [plain] });
    await writeLetterText(cycleId, 'ZEBRA');
    await relaunch(lose);
    expect([state().faults, disk.dump().includes('ZEBRA')]).toEqual([
      [{ id: 'lisbon', cause: 'missing' }],
      true,
    ]);
    unwrap(await discardUnreadDecisions());
    expect(disk.dump()).not.toContain('ZEBRA');
  },
);

describe('copies that differ', () => {
  test('an old spare with a higher write count takes nothing from a later seal', async () => {
    await begin();
    await edit({ context: 'In the old spare' });
    await settle();
    const [name] = filesIn('lisbon', /spare/);
    const old = (await disk.files.readText('lisbon', name)).replace(/"write":\d+/, '"write":9');
    await seal();
    await disk.files.writeText('lisbon', 'spare-9.json', old);
    await restart();
    await journal.auditJournal();
    expect([await openOnTheDay(), decisions()[0].context]).toEqual(['ZEBRA', 'In the old spare']);
  });

  test('a row that was rolled back and then sealed in is joined with its spare', async () => {
    await begin();
    const older = disk.values.get(KEY);
    await edit({ context: 'Only in the spare' });
    await relaunch(() => {
      disk.values.set(KEY, older);
      fail('read', /^lisbon\/spare/);
    });
    await seal();
    await restart();
    await journal.auditJournal();
    expect([await openOnTheDay(), decisions()[0].context]).toEqual(['ZEBRA', 'Only in the spare']);
    await settle();
    expect(filesIn('lisbon', /json/)).toHaveLength(1);
  });

  test('a row that could not be read is not written over by its older spare', async () => {
    await begin();
    fail('write', /spare-\d/);
    await edit({ context: 'Only in the row' });
    await relaunch(() => fail('read', /^decision\//));
    expect([decisions().length, state().restoredCount]).toEqual([1, 1]);
    await seal();

    await restart();
    await journal.auditJournal();
    expect([await openOnTheDay(), decisions()[0].context]).toEqual(['ZEBRA', 'Only in the row']);
  });
});

describe('a copy that answers again between the read and the write of', () => {
  const arriving = { ...plain, title: 'From the tablet', revision: { ...plain.revision, tablet: 1 } };
  test.each([
    ['a merge', () => journal.transact(async ({ merge }) => ({ ok: true, value: await merge([arriving]) }))],
    ['a save', () => addDecisionCycle('lisbon', 90)],
  ])('%s keeps its letter', async (_, change) => {
    for (const pattern of [/^decision\//, /^(decision|lisbon)\//]) {
      for (let failures = 1; failures < 12; failures++) {
        await quit();
        resetPhone();
        await begin();
        fail('write', /spare-\d/);
        await seal();
        await relaunch(() => fail('write', /spare-\d/));
        let left = failures;
        disk.before = ({ kind, target }) => {
          if (kind === 'read' && pattern.test(target) && left-- > 0) throw new Error('Busy');
        };
        await change();
        await restart();
        await journal.auditJournal();
        expect([failures, decisions()[0].cycles.filter(({ letter }) => letter).length]).toEqual([
          failures,
          1,
        ]);
      }
    }
  });
});

describe('a record that cannot be read', () => {
  test('goes on from its spare for good, is told of once, and can be deleted', async () => {
    await begin();
    await seal();
    await relaunch(() => fail('read', /^decision\//));
    expect(await openOnTheDay()).toBe('ZEBRA');
    await relaunch(() => fail('read', /^decision\//));
    expect([state().faults, state().restoredCount]).toEqual([[], 0]);
    expect(decisions()[0].cycles[0].letter.state).toBe('opened');

    unwrap(await deleteDecision('lisbon'));
    expect(disk.dump()).not.toContain('ZEBRA');
  });

  test.each([
    ['damaged', () => damageRecord('lisbon')],
    ['unreadable', () => fail('read', /^decision\//)],
  ])('and is %s with no spare comes back from the cloud', async (_, spoil) => {
    await begin({ cloudSync: true });
    await seal();
    await syncNow();
    await relaunch(() => {
      disk.folders.delete('lisbon');
      spoil();
    });
    await syncNow();
    expect([state().faults, await openOnTheDay()]).toEqual([[], 'ZEBRA']);
  });

  test('is discarded on this device alone, and never where a newer release wrote it', async () => {
    await launch({ decisions: [plain, buildDecision({ id: 'house' })] });
    await relaunch(() => {
      damageRecord('lisbon');
      disk.values.set(recordKey('house'), '{"format":99}');
    });
    unwrap(await discardUnreadDecisions());
    await restart();
    expect([state().faults, state().deletedIds.size]).toEqual([[{ id: 'house', cause: 'newer' }], 0]);
  });

  test('while Compose is open is mended from its spare, and sealed', async () => {
    await begin();
    await writeLetterText(cycleId, 'ZEBRA');
    damageRecord('lisbon');
    const damaged = disk.values.get(KEY);
    unwrap(await sealDraft(cycleId));
    expect([state().restoredCount, await openOnTheDay()]).toEqual([1, 'ZEBRA']);
    expect(await disk.files.readText('lisbon', 'damaged-1.txt')).toBe(damaged);
  });

  test('and has no spare is not blamed on free space', async () => {
    await launch({ decisions: [plain] });
    damageRecord('lisbon');
    await writeLetterText(cycleId, 'ZEBRA');
    expect((await sealDraft(cycleId)).refusal.code).toBe('unreadable');
  });
});

describe('a record past the size limit', () => {
  const lettered = (bytes) => ({
    ...plain,
    cycles: [{ ...plain.cycles[0], letter: buildDecision({ letter: { text: 'ZEBRA' } }).cycles[0].letter }],
    context: '决'.repeat(bytes / 3),
  });

  test('opens, takes a short review and is deleted, but takes no new cycle or long review', async () => {
    await launch({ decisions: [lettered(1_020_000)], pro: true });
    expect(await openOnTheDay()).toBe('ZEBRA');
    const long = { ...BLANK_REVIEW, actualOutcome: '决'.repeat(9000) };
    expect((await saveReview(cycleId, long)).refusal.code).toBe('record-too-large');
    unwrap(await saveReview(cycleId, { ...BLANK_REVIEW, actualOutcome: 'It went well.' }));
    expect((await addDecisionCycle('lisbon', 30)).refusal.code).toBe('record-too-large');
    unwrap(await deleteDecision('lisbon'));
  });

  test('takes a short review that lands in a twin cycle', async () => {
    const big = { ...plain, context: '决'.repeat(340_000) };
    const review = buildDecision({ review: { on: '2027-02-05' } }).cycles[0].review;
    await launch({ decisions: [big] });
    clock.set('2027-02-05');
    await saveDraft(firstReviewDraft(journal.cycleById(cycleId)));
    await absorbRecords(localJournal(), [{ ...big, cycles: [{ ...big.cycles[0], review }] }]);

    const { cycles } = unwrap(await saveReview(cycleId, { ...BLANK_REVIEW, actualOutcome: 'Mine' }));
    expect(cycles.map((cycle) => cycle.review.actualOutcome).sort()).toEqual(
      [review.actualOutcome, 'Mine'].sort(),
    );
  });

  test('is merged in at any size, keeps two copies, and never makes a row that Android cannot read', async () => {
    await begin();
    const huge = { ...lettered(2_400_000), revision: { ...plain.revision, tablet: 1 } };
    const merged = await journal.transact(async ({ merge }) => ({ ok: true, value: await merge([huge]) }));
    expect(unwrap(merged).failedIds).toEqual([]);
    await restart();
    expect([await openOnTheDay(), state().restoredCount]).toEqual(['ZEBRA', 0]);
    await settle();
    expect([disk.values.has(KEY), filesIn('lisbon').length]).toEqual([false, 2]);

    await relaunch(() => disk.folders.get('lisbon').set(filesIn('lisbon', /record/)[0], Uint8Array.of(0)));
    expect([decisions()[0].context.length, decisions()[0].cycles[0].letter.state]).toEqual([
      800_000,
      'opened',
    ]);
  });
});

describe('on a full disk', () => {
  test('with no reserve left, a delete makes its own room, and is stored once it can be', async () => {
    await launch({ decisions: [plain], pro: true });
    await seal();
    disk.capacity = 0;
    unwrap(await deleteDecision('lisbon'));
    expect([decisions(), disk.dump().match(/ZEBRA|pixels/)]).toEqual([[], null]);

    disk.heal();
    await journal.repairJournal();
    await restart();
    expect([...state().deletedIds]).toEqual(['lisbon']);
  });

  test('a letter opens and a decision is deleted, each after other apps took what was freed', async () => {
    await begin();
    await seal();
    disk.fillUp();
    expect((await addDecisionCycle('lisbon', 90)).refusal.code).toBe('storage-failed');
    expect(await openOnTheDay()).toBe('ZEBRA');
    await settle();
    disk.fillUp();
    unwrap(await deleteDecision('lisbon'));
    expect(disk.dump()).not.toMatch(/ZEBRA|pixels/);
  });

  test('a wiped store loads from its spares, and is written back once there is room', async () => {
    await begin();
    await seal();
    await relaunch(() => {
      disk.values.clear();
      disk.fillUp();
    });
    expect([decisions().length, state().faults, disk.values.has(KEY)]).toEqual([1, [], false]);
    disk.heal();
    await journal.repairJournal();
    expect([disk.values.has(KEY), state().restoredCount]).toEqual([true, 1]);
  });
});
