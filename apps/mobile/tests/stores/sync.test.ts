import { BLANK_LETTER, BLANK_REVIEW, editDecision, recordReview, sealLetter, withCycle } from '@journal/core';
import { buildDecision, contextOn, generateJournal, unwrap } from '@journal/core/testing';
import { recordKey } from '@journal/storage';
import { CloudError } from '@journal/sync';
import { partOf, TestDevice } from '@journal/sync/testing';

import { useDraftStore } from '@/stores/drafts/draftStore';
import { writeLetterText } from '@/stores/drafts/letterDraftActions';
import { deleteDecision, saveDecisionEdit } from '@/stores/journal/decisionActions';
import { useJournalStore } from '@/stores/journal/journalStore';
import { sealDraft, unsealLetter } from '@/stores/journal/letterActions';
import { saveReview } from '@/stores/journal/reviewActions';
import { useLibraryStore } from '@/stores/library/libraryStore';
import { useReminderStore } from '@/stores/surfaces/reminderStore';
import { adoptCloudAccount, setCloudSync, syncNow, useSyncStore } from '@/stores/sync/syncStore';

import { decisions, launch, logDecision, quit, restart, settle } from '../support/app';
import { appPresence, clock, cloudOf, deviceSecrets, disk, network, sky } from '../support/fakeServices';
import { launchSyncing, status, until } from '../support/syncing';

const PHOTOS = Array.from({ length: 9 }, (_, index) => ({
  file: `${index}.jpg`,
  bytes: 7,
  width: 1,
  height: 1,
}));
const plain = buildDecision({ id: 'lisbon' });
const cycleId = plain.cycles[0].id;

const remindedDays = () => useReminderStore.getState().scheduled.map(({ fireAt }) => fireAt.day);
const memory = () =>
  JSON.stringify([useJournalStore, useSyncStore, useDraftStore].map((store) => store.getState()));

let tablet;
const onTablet = (day) => ({ ...contextOn(day), editId: 'tablet' });
const syncTablet = () => tablet.sync(cloudOf().folderOn(tablet.disk));

async function syncBoth() {
  await syncTablet();
  await syncNow();
  await syncTablet();
  await settle();
}

async function sealOnTablet() {
  const letter = { text: 'Dear me', photos: PHOTOS };
  await tablet.save(buildDecision({ id: 'lisbon', cycleDays: 365, letter }));
  for (const { file } of PHOTOS) await tablet.files.writeText('lisbon', file, `a ${file}`);
  await syncTablet();
}

beforeEach(async () => (tablet = await new TestDevice('tablet').start()));

test('a long letter with nine photos reaches a new Basic phone sealed and whole, with its reminder', async () => {
  await sealOnTablet();
  clock.set('2027-11-02');
  await launchSyncing();

  const [cycle] = decisions()[0].cycles;
  expect(memory()).not.toMatch(/Dear me|jpg/);
  expect((await unsealLetter(cycle.id)).refusal).toEqual({ code: 'not-due', opensOn: '2028-01-06' });
  expect(remindedDays()).toEqual(['2028-01-06']);
  for (const { file } of PHOTOS) expect(await disk.files.readText('lisbon', file)).toBe(`a ${file}`);
  expect(await syncTablet()).toMatchObject({ sending: false, receiving: false });
  expect(tablet.view().decisions).toEqual(decisions());

  clock.set('2028-01-06');
  expect(unwrap(await unsealLetter(cycle.id)).cycles[0].letter.content.photos).toEqual(PHOTOS);
});

test('two devices that each seal one cycle keep both letters, and show neither early', async () => {
  await launchSyncing([plain]);
  await writeLetterText(cycleId, 'From the phone');
  unwrap(await sealDraft(cycleId));
  const content = { ...BLANK_LETTER, text: 'From the tablet' };
  await tablet.save(
    unwrap(
      withCycle(plain, cycleId, (cycle) => sealLetter(cycle, 'second', content, onTablet('2027-01-07'))),
    ),
  );
  await syncBoth();

  expect(memory()).not.toContain('From the');
  clock.set('2027-02-05');
  for (const { id } of decisions()[0].cycles) unwrap(await unsealLetter(id));
  expect(decisions()[0].cycles.map(({ letter }) => letter.content.text)).toEqual([
    'From the phone',
    'From the tablet',
  ]);
});

test('two devices that each review one cycle keep both reviews', async () => {
  clock.set('2027-02-05');
  await launchSyncing([plain]);
  const saying = (actualOutcome) => ({ ...BLANK_REVIEW, actualOutcome });
  unwrap(await saveReview(cycleId, saying('Good')));
  await tablet.save(
    unwrap(withCycle(plain, cycleId, (cycle) => recordReview(cycle, saying('Bad'), onTablet('2027-02-06')))),
  );
  await syncBoth();

  expect(decisions()[0].cycles.map(({ review }) => review.actualOutcome)).toEqual(['Good', 'Bad']);
  expect(tablet.view().decisions).toEqual(decisions());
});

test('a delete here beats an edit from a clock a year ahead, and leaves the cloud', async () => {
  await sealOnTablet();
  await launchSyncing();
  unwrap(await deleteDecision('lisbon'));
  const held = tablet.records.get('lisbon');
  await tablet.save(unwrap(editDecision(held, { ...held, title: 'Porto' }, onTablet('2028-01-06'))));
  await syncBoth();

  expect([decisions(), tablet.view().decisions, remindedDays()]).toEqual([[], [], []]);
  for (const place of [disk, tablet.disk, cloudOf()]) expect(place.dump()).not.toMatch(/Dear me|Porto|jpg/);
});

test('a delete that arrives takes the reminders and drafts with it', async () => {
  await launchSyncing([plain]);
  await writeLetterText(cycleId, 'Half a letter');
  await tablet.save({ id: 'lisbon', deletedAt: '2020-01-01T00:00:00.000Z' });
  await syncBoth();

  expect([decisions(), remindedDays()]).toEqual([[], []]);
  expect(disk.dump() + memory()).not.toContain('Half a letter');
});

test('an edit made during an upload arrives, and nothing is doubled', async () => {
  cloudOf().before = async ({ kind }) => {
    if (kind === 'write') unwrap(await saveDecisionEdit('lisbon', { ...plain, title: 'Porto' }));
  };
  await launchSyncing([plain]);
  for (let run = 0; run < 3; run++) await syncBoth();

  expect(tablet.view().decisions).toEqual(decisions());
  expect(decisions()).toMatchObject([{ title: 'Porto', rivalEdits: [], cycles: [{ id: cycleId }] }]);
  expect(cloudOf().files.size).toBe(1);
});

test('a record that failed to load once is not dropped from the cloud', async () => {
  const neighbour = Array.from({ length: 5000 }, (_, n) => `n${n}`).find(
    (id) => partOf(id) === partOf('lisbon'),
  );
  await launchSyncing([plain, buildDecision({ id: neighbour, title: 'Next door' })]);
  await quit();
  let failures = 2;
  disk.before = ({ target }) => {
    if (target === recordKey('lisbon') && failures-- > 0) throw new Error('I/O');
  };
  await launch();
  await syncNow();
  expect(decisions()).toHaveLength(2);
  expect(cloudOf().dump()).toContain('Move to Lisbon');
});

test('twenty and twenty decisions make forty on Basic, and own tags come too', async () => {
  for (const decision of generateJournal(20, '2027-01-06', 1)) await tablet.save(decision);
  const tags = [{ id: 'sailing', name: 'Sailing', revision: { tablet: 1 }, deleted: false }];
  await tablet.changeLibrary((library) => ({ ...library, tags }));
  await launchSyncing(generateJournal(20, '2027-01-06', 2));
  await syncBoth();

  expect([decisions().length, tablet.records.size]).toEqual([40, 40]);
  expect(useLibraryStore.getState().library.tags).toEqual(tags);
  expect(status()).toBe('synced');
});

test('sync is off until chosen, and turning it off again deletes nothing', async () => {
  await launch({ decisions: [plain] });
  await syncNow();
  expect(cloudOf().calls).toEqual([]);

  sky.consented = false;
  unwrap(await setCloudSync(true));
  await until(() => status() === 'synced');
  await syncNow();
  unwrap(await setCloudSync(false));
  cloudOf().calls = [];
  await logDecision();
  appPresence.become('active');
  await settle();
  expect([decisions().length, cloudOf().files.size, cloudOf().calls]).toEqual([2, 1, []]);
});

test.each([
  ['a short pause', () => undefined],
  ['leaving the app', () => appPresence.become('background')],
])('a change waits, and goes after %s', async (_, trigger) => {
  await launchSyncing();
  await logDecision();
  expect(status()).toBe('sending');
  trigger();
  await until(() => status() === 'synced');
  expect(cloudOf().dump()).toContain('Move to Lisbon');
});

test.each([
  ['unreachable', 'list', () => network.reconnect()],
  ['full', 'write', () => appPresence.become('active')],
])('a cloud that is %s is named, and tried again', async (fault, call, trigger) => {
  cloudOf().before = ({ kind }) => kind === call && Promise.reject(new CloudError(fault));
  await launchSyncing([plain]);
  expect([status(), useSyncStore.getState().syncedAt]).toEqual([fault, null]);

  cloudOf().before = () => undefined;
  trigger();
  await new Promise((resolve) => setTimeout(resolve, 100));
  expect([status(), useSyncStore.getState().syncedAt]).toEqual(['synced', clock.now().instant]);
});

test('signed out, it says so and still knows when it last synced', async () => {
  await launchSyncing([plain]);
  sky.account = null;
  await restart();
  await syncNow();
  expect([status(), useSyncStore.getState().syncedAt]).toEqual(['signed-out', clock.now().instant]);
});

test('another account gets nothing until the user agrees', async () => {
  await launchSyncing([plain]);
  sky.account = 'second';
  await syncNow();
  expect([status(), cloudOf('second').calls]).toEqual(['other-account', []]);

  unwrap(await adoptCloudAccount());
  expect(status()).toBe('synced');
  expect(cloudOf('second').dump()).toContain('Move to Lisbon');
});

test('a backup restored without its photos forgets its last sync, and fetches them', async () => {
  await sealOnTablet();
  await launchSyncing();
  await quit();
  deviceSecrets.clear();
  disk.folders.clear();
  sky.account = null;
  await launch();
  await syncNow();
  expect(useSyncStore.getState().syncedAt).toBeNull();

  sky.account = 'first';
  await syncNow();
  expect(await disk.files.readText('lisbon', '8.jpg')).toBe('a 8.jpg');
});
