import { BLANK_DECISION } from '@journal/core';
import { buildDecision, unwrap } from '@journal/core/testing';

import { startApp, useAppStore } from '@/stores/appStore';
import { getDraft, saveDraft, useDraftStore } from '@/stores/drafts/draftStore';
import { addDraftPhoto, removeDraftPhoto, writeLetterText } from '@/stores/drafts/letterDraftActions';
import { addDecisionCycle, deleteDecision } from '@/stores/journal/decisionActions';
import { auditJournal } from '@/stores/journal/journalStore';
import { sealDraft } from '@/stores/journal/letterActions';

import { decisions, launch, quit, restart, settle } from '../support/app';
import { cutShort, fail, filesIn, pickedPhoto } from '../support/damage';
import { appPresence, disk } from '../support/fakeServices';

const decision = buildDecision({ id: 'lisbon' });
const cycleId = decision.cycles[0].id;
const KEY = `draft/letter:${cycleId}`;
const draft = () => getDraft('letter', cycleId)?.content;
const pause = () => new Promise((resolve) => setTimeout(resolve, 0));

async function compose() {
  await launch({ decisions: [decision], pro: true });
  await writeLetterText(cycleId, 'ZEBRA');
  unwrap(await addDraftPhoto(cycleId, pickedPhoto()));
  return draft();
}

afterEach(() => jest.useRealTimers());

test.each([
  ['leaving the app', () => appPresence.become('background')],
  ['coming back', () => appPresence.become('active')],
  ['waiting', () => jest.advanceTimersByTime(5000)],
  ['loading again, then leaving', () => startApp().then(() => appPresence.become('background'))],
])('a draft that could not be written is stored by %s, once there is room', async (_, act) => {
  jest.useFakeTimers({ doNotFake: ['setTimeout', 'clearTimeout', 'nextTick', 'Date'] });
  await compose();
  fail('write', /^draft\//);
  await writeLetterText(cycleId, 'ZEBRA, and later words');
  await addDraftPhoto(cycleId, pickedPhoto());
  disk.heal();
  await act();
  await pause();
  expect(useDraftStore.getState().unsaved).toBe(false);

  await restart();
  expect([draft().text, draft().photos.length]).toEqual(['ZEBRA, and later words', 2]);
  expect(filesIn('lisbon', /jpg/)).toHaveLength(2);
});

test.each([
  ['damaged', () => cutShort(KEY)],
  ['wiped', () => disk.values.delete(KEY)],
  ['unreadable', () => fail('read', /^draft\//)],
])("a letter's draft that is %s comes back from its spare, and can be typed in", async (_, spoil) => {
  const content = await compose();
  await quit();
  spoil();
  await launch();
  expect([draft(), useDraftStore.getState().restoredCount]).toEqual([content, 1]);

  await writeLetterText(cycleId, 'ZEBRA crossing');
  await restart();
  expect(draft()).toEqual({ ...content, text: 'ZEBRA crossing' });
  expect(useDraftStore.getState()).toMatchObject({ faults: [], restoredCount: 0 });
});

test.each([
  ['damaged', () => cutShort(KEY)],
  ['unreadable', () => fail('read', new RegExp(`^${KEY}$`))],
  ['newer', () => disk.values.set(KEY, disk.values.get(KEY).replace(/"format":\d+/, '"format":99'))],
])('a draft that is %s with no spare is told of, and typing keeps its bytes', async (cause, spoil) => {
  await compose();
  await quit();
  disk.folders.delete('_drafts');
  spoil();
  const bytes = disk.values.get(KEY);
  await launch();
  await startApp();
  expect([draft(), useDraftStore.getState().faults]).toEqual([undefined, [cause]]);

  unwrap(await writeLetterText(cycleId, 'a'));
  await restart();
  expect([draft().text, filesIn('lisbon', /jpg/).length]).toEqual(['a', 1]);
  expect(disk.dump()).toContain(bytes);

  unwrap(await deleteDecision('lisbon'));
  expect(disk.dump()).not.toContain('ZEBRA');
});

test('a draft whose read fails once is there all the same', async () => {
  await launch({});
  await saveDraft({
    kind: 'new',
    decisionId: 'a',
    fields: { ...BLANK_DECISION, title: 'Boat' },
    cycleDays: '',
  });
  await quit();
  disk.before = ({ target }) => {
    if (!target.startsWith('draft/')) return;
    disk.heal();
    throw new Error('Busy');
  };
  await launch();
  expect(getDraft('new').fields.title).toBe('Boat');
});

describe('a seal whose spare cannot be written', () => {
  async function sealWithoutSpare() {
    const content = await compose();
    await settle();
    fail('write', /spare-\d/);
    unwrap(await sealDraft(cycleId));
    expect(draft()).toBeUndefined();
    return content;
  }

  test('keeps its stored draft, so that a wipe leaves the words', async () => {
    await launch({ decisions: [decision] });
    await auditJournal();
    const content = await sealWithoutSpare();
    await quit();
    disk.values.clear();
    await launch();
    expect(draft()).toEqual(content);
  });

  test('gets its spare when the user comes back, and only then loses the draft', async () => {
    await sealWithoutSpare();
    expect(disk.values.has(KEY)).toBe(true);
    disk.heal();
    appPresence.become('active');
    await pause();
    expect([disk.values.has(KEY), filesIn('_drafts')]).toEqual([false, []]);

    await quit();
    disk.values.clear();
    await launch();
    expect([decisions()[0].cycles[0].letter.state, draft()]).toEqual(['sealed', undefined]);
  });
});

describe("a backup's draft of a letter that was sealed since", () => {
  async function restoreDraft(change) {
    await compose();
    const old = getDraft('letter', cycleId);
    await restart();
    const stored = disk.values.get(KEY).replace(getDraft('letter', cycleId).letterId, old.letterId);
    unwrap(await sealDraft(cycleId));
    await quit();
    disk.values.set(KEY, change(stored));
    await launch();
  }

  test('is spent', async () => {
    await restoreDraft((text) => text);
    expect([draft(), disk.values.has(KEY), filesIn('lisbon', /jpg/).length]).toEqual([undefined, false, 1]);
  });

  test('takes the photos that only its Undo needed with it', async () => {
    await compose();
    unwrap(await addDraftPhoto(cycleId, pickedPhoto()));
    await removeDraftPhoto(cycleId, draft().photos[1].file);
    const letter = { ...buildDecision({ letter: { text: 'ZEBRA' } }).cycles[0].letter, content: draft() };
    await quit();
    disk.seed([{ ...decision, cycles: [{ ...decision.cycles[0], letter }] }]);
    await launch();
    expect([draft(), filesIn('lisbon', /jpg/)]).toEqual([undefined, [letter.content.photos[0].file]]);
  });

  test('is kept where it differs', async () => {
    await restoreDraft((text) => text.replace('ZEBRA', 'Other words'));
    expect(draft().text).toBe('Other words');
  });
});

test("a draft with the same words as another cycle's letter is kept", async () => {
  await launch({ decisions: [decision], pro: true });
  await writeLetterText(cycleId, 'Are you happy?');
  unwrap(await sealDraft(cycleId));
  const next = unwrap(await addDecisionCycle('lisbon', 365)).cycles.at(-1).id;
  await writeLetterText(next, 'Are you happy?');
  await restart();
  expect(getDraft('letter', next)?.content.text).toBe('Are you happy?');
});

test('a photo that is added as the app starts is not swept away on its way into the draft', async () => {
  await compose();
  await quit();
  let adding;
  const stop = useAppStore.subscribe(({ phase }) => {
    if (phase === 'ready') adding ??= addDraftPhoto(cycleId, pickedPhoto());
  });
  // The new file is on the disk, and not yet in the draft, for as long as the start's own work takes.
  disk.before = ({ kind, target }) => (kind === 'read' && target.endsWith('.jpg') ? pause() : undefined);
  await launch();
  stop();
  unwrap(await adding);
  expect([draft().photos.length, filesIn('lisbon', /jpg/).length]).toEqual([2, 2]);
});
