import { BLANK_REVIEW } from '@journal/core';
import { buildDecision, unwrap } from '@journal/core/testing';
import { recordKey, slotKey } from '@journal/storage';
import { TestDevice } from '@journal/sync/testing';

import { writeLetterText } from '@/stores/drafts/letterDraftActions';
import { saveDecisionEdit } from '@/stores/journal/decisionActions';
import { sealDraft } from '@/stores/journal/letterActions';
import { saveReview } from '@/stores/journal/reviewActions';
import { adoptCloudAccount, setCloudSync, syncNow } from '@/stores/sync/syncStore';

import { decisions, launch, quit, restart, seedSlot } from '../support/app';
import { clock, cloudOf, deviceSecrets, disk, sky } from '../support/fakeServices';
import { backUpPhone, launchSyncing, status } from '../support/syncing';

const plain = buildDecision({ id: 'lisbon' });
const cycleId = plain.cycles[0].id;
const sealed = buildDecision({ id: 'lisbon', letter: { text: 'PRIVATE' } });

const edit = async (context) => unwrap(await saveDecisionEdit('lisbon', { ...plain, context }));
const review = async (actualOutcome) => unwrap(await saveReview(cycleId, { ...BLANK_REVIEW, actualOutcome }));

afterEach(() => jest.restoreAllMocks());

describe('a phone that is put back to an old backup', () => {
  test('keeps what is then written offline, beside what was written before', async () => {
    clock.set('2027-02-05');
    await launchSyncing([plain]);
    await edit('First');
    await review('First');
    const restore = await backUpPhone();
    for (const text of ['Second', 'Before the restore']) await edit(text).then(() => review(text));
    await syncNow();

    await restore();
    sky.account = null;
    await launch();
    await edit('After the restore');
    await review('After the restore');
    sky.account = 'first';
    await syncNow();

    const [{ context, rivalEdits, cycles }] = decisions();
    const both = ['After the restore', 'Before the restore'];
    expect([context, ...rivalEdits.map(({ fields }) => fields.context)].sort()).toEqual(both);
    expect(cycles.map((cycle) => cycle.review.actualOutcome).sort()).toEqual(both);
  });

  test('gets the letter that it sealed since, though a read of it comes back short', async () => {
    await launchSyncing([plain]);
    const restore = await backUpPhone();
    await writeLetterText(cycleId, 'The only copy');
    unwrap(await sealDraft(cycleId));
    await syncNow();

    await restore();
    cloudOf().shortReads = 1;
    await launch();
    await syncNow();
    expect([status(), disk.dump().includes('The only copy')]).toEqual(['synced', true]);
  });
});

describe('a phone that is in another cloud account', () => {
  const loseKeychainOnce = () => jest.spyOn(deviceSecrets, 'get').mockRejectedValueOnce(new Error('Locked'));
  const damageSlots = () => ['sync', 'cloud-account'].forEach((name) => disk.values.set(slotKey(name), '{'));
  const loseEveryCopy = () => {
    damageSlots();
    disk.folders.get('_slots').delete('cloud-account.json');
  };

  beforeEach(async () => {
    const theirs = await new TestDevice('theirs').start();
    await theirs.save(buildDecision({ title: 'THEIRS' }));
    await theirs.sync(cloudOf('second').folderOn(theirs.disk));
    await launch({ decisions: [] });
    unwrap(await setCloudSync(true));
    await syncNow();
    await quit();
    disk.seed([sealed]);
    await launch();
    await edit('Saved, so that it has a spare');
    await syncNow();
  });

  const leaks = () => [cloudOf('second').dump().includes('PRIVATE'), disk.dump().includes('THEIRS')];

  test.each([
    ['a restore to a new phone', () => deviceSecrets.clear(), 'other-account'],
    ['a keychain that is silent once', loseKeychainOnce, 'other-account'],
    ['a wiped store', () => disk.values.clear(), 'other-account'],
    ['damage to the sync slots', damageSlots, 'other-account'],
    ['the loss of those slots and the spare', loseEveryCopy, 'unknown-account'],
  ])('asks first, after %s', async (_, mishap, question) => {
    await quit();
    mishap();
    sky.account = 'second';
    for (const start of [launch, restart]) {
      await start();
      await syncNow();
      expect([status(), leaks()]).toEqual([question, [false, false]]);
    }
    unwrap(await adoptCloudAccount());
    expect([status(), leaks()]).toEqual(['synced', [true, true]]);
  });

  test('asks first where release 1.0 stored the account', async () => {
    await quit();
    loseEveryCopy();
    seedSlot('sync', { deviceId: 'earlier', account: 'first', syncedAt: null });
    sky.account = 'second';
    await launch();
    await syncNow();
    expect([status(), leaks()]).toEqual(['other-account', [false, false]]);
    sky.account = 'first';
    await syncNow();
    expect(status()).toBe('synced');
  });

  test('asks first when sync is turned off and on', async () => {
    unwrap(await setCloudSync(false));
    sky.account = 'second';
    unwrap(await setCloudSync(true));
    await syncNow();
    expect([status(), leaks()]).toEqual(['other-account', [false, false]]);
  });

  test('moves nothing where the account changes during a pass', async () => {
    await edit('Changed');
    cloudOf().before = ({ kind }) => void (kind === 'list' && (sky.account = 'second'));
    await syncNow();
    expect([status(), leaks()]).toEqual(['other-account', [false, false]]);
  });

  test('merges only with the account that it asked about', async () => {
    sky.account = 'third';
    await syncNow();
    sky.account = 'second';
    unwrap(await adoptCloudAccount());
    expect([status(), leaks()]).toEqual(['other-account', [false, false]]);
  });
});

test('an empty journal follows a change of account without asking', async () => {
  await launchSyncing();
  sky.account = 'second';
  await syncNow();
  expect(status()).toBe('synced');
});

test('sync that was turned on while signed out takes the first account, also after a restart', async () => {
  sky.account = null;
  await launch({ decisions: [sealed] });
  unwrap(await setCloudSync(true));
  await syncNow();
  await restart();
  sky.account = 'first';
  await syncNow();
  expect([status(), cloudOf().dump().includes('PRIVATE')]).toEqual(['synced', true]);
});

describe('a record that is damaged here', () => {
  const damage = () => disk.values.set(recordKey('lisbon'), '{bad');

  test('with an older spare gets the rest from the cloud, and keeps an edit made before that', async () => {
    await launchSyncing([plain]);
    await edit('In the spare');
    await restart();
    const olderSpare = new Map(disk.folders.get('lisbon'));
    for (const text of ['Later', 'Latest']) await edit(text);
    await writeLetterText(cycleId, 'Sealed since');
    unwrap(await sealDraft(cycleId));
    await syncNow();
    await quit();
    damage();
    disk.folders.set('lisbon', olderSpare);

    sky.account = null;
    await launch();
    await edit('Typed after');
    sky.account = 'first';
    await syncNow();
    expect(decisions()).toMatchObject([
      {
        context: 'Latest',
        rivalEdits: [{ fields: { context: 'Typed after' } }],
        cycles: expect.arrayContaining([expect.objectContaining({ letter: expect.anything() })]),
      },
    ]);
  });

  test('with no spare is healed from the cloud', async () => {
    await launchSyncing([sealed]);
    await quit();
    damage();
    disk.folders.delete('lisbon');
    await launch();
    await syncNow();
    expect([status(), decisions().length]).toEqual(['synced', 1]);
    expect(disk.values.get(recordKey('lisbon'))).toContain('PRIVATE');
  });
});
