import { draftMedia, fieldsOf, mediaOf } from '@journal/core';
import { buildDecision, unwrap } from '@journal/core/testing';
import { missingMedia, recordKey } from '@journal/storage';

import { getDraft, saveDraft, useDraftStore } from '@/stores/drafts/draftStore';
import {
  addDraftPhoto,
  discardLetterDraft,
  moveDraftPhoto,
  removeDraftPhoto,
  removeDraftVoice,
  restoreDraftPhoto,
  restoreEarlierTake,
  setDraftVoice,
  setTakeAside,
  writeLetterText,
} from '@/stores/drafts/letterDraftActions';
import { useJournalStore } from '@/stores/journal/journalStore';
import { sealDraft, unsealLetter } from '@/stores/journal/letterActions';

import { decisions, launch, quit, restart, settle } from '../support/app';
import { clock, disk, resetPhone } from '../support/fakeServices';

const decision = buildDecision();
const cycleId = decision.cycles[0].id;

const draft = () => getDraft('letter', cycleId)?.content;
const letter = () => decisions()[0].cycles[0].letter;
const mediaFiles = () =>
  [...(disk.folders.get(decision.id)?.keys() ?? [])].filter((name) => /\.(jpg|m4a)$/.test(name));
const missing = (content) => missingMedia(disk.files, decision.id, mediaOf(content));

function temporary(bytes) {
  const uri = `cache://${bytes}`;
  disk.temporary.set(uri, new Uint8Array(bytes).fill(1));
  return uri;
}
const addPhoto = (width = 40) => addDraftPhoto(cycleId, { uri: temporary(width), width, height: 30 });
const record = (seconds = 10) =>
  setDraftVoice(cycleId, { uri: temporary(1000 + seconds), extension: 'm4a', seconds, waveform: [5, 80] });

async function compose(photos = 2) {
  await launch({ decisions: [decision], pro: true });
  await writeLetterText(cycleId, 'ZEBRA');
  for (let width = 1; width <= photos; width++) unwrap(await addPhoto(width));
  unwrap(await record());
  await settle();
  return draft();
}

async function openOnTheDay() {
  clock.set('2027-02-05', '09:00', 'UTC');
  unwrap(await unsealLetter(cycleId));
  return letter().content;
}

function failDraftWrites() {
  disk.before = ({ kind, target }) => {
    if (kind === 'write' && target.startsWith('draft/')) throw new Error('No space left on device');
  };
}

describe('a draft', () => {
  test('survives a restart with its text, photos in their new order, and voice', async () => {
    const { photos } = await compose(3);
    await moveDraftPhoto(cycleId, photos[2].file, -1);
    await moveDraftPhoto(cycleId, photos[0].file, -1);
    await restart();

    expect(draft()).toMatchObject({ text: 'ZEBRA', voice: { seconds: 10, waveform: [5, 80] } });
    expect(draft().photos.map(({ width }) => width)).toEqual([1, 3, 2]);
    expect(await missing(draft())).toEqual([]);
  });

  test('keeps words typed while a photo is being stored', async () => {
    await compose(0);
    disk.before = async ({ kind, target }) => {
      if (kind === 'write' && target.endsWith('.jpg')) await writeLetterText(cycleId, 'ZEBRA crossing');
    };
    await addPhoto();
    expect(draft()).toMatchObject({ text: 'ZEBRA crossing', photos: [{ width: 40 }] });
  });

  test('can have a removed photo and a replaced take back, also after a restart', async () => {
    const before = await compose();
    await removeDraftPhoto(cycleId, before.photos[0].file);
    await record(20);
    await removeDraftVoice(cycleId);
    await restart();
    expect(draft()).toMatchObject({ photos: [before.photos[1]], voice: null });

    await restoreDraftPhoto(cycleId);
    await restoreEarlierTake(cycleId, before.voice.file);
    expect(draft()).toEqual(before);
    expect(await missing(before)).toEqual([]);
  });

  test('that is discarded takes all its files with it', async () => {
    await compose();
    await record(20);
    await discardLetterDraft(cycleId);
    expect([draft(), mediaFiles()]).toEqual([undefined, []]);
  });

  const CHANGES = [
    ['adding a photo', () => addPhoto()],
    ['removing a photo', () => removeDraftPhoto(cycleId, draft().photos[0].file)],
    ['replacing the take', () => record(20)],
  ];

  test.each(CHANGES)('is whole, with no stray file, after a kill at any write of %s', async (_, change) => {
    for (let allowed = 0; allowed < 8; allowed++) {
      await quit();
      resetPhone();
      const before = await compose();
      disk.failWritesAfter(allowed);
      await change();
      const after = draft();
      await restart();

      expect([before, after]).toContainEqual(draft());
      expect(mediaFiles().sort()).toEqual(
        draftMedia(getDraft('letter', cycleId))
          .map(({ file }) => file)
          .sort(),
      );
    }
  });

  test('keeps a second take that cannot be written, and the first until the second is sealed', async () => {
    const before = await compose(0);
    disk.before = ({ kind, target }) => {
      if (kind === 'write' && !target.endsWith('.m4a')) throw new Error('No space left on device');
    };
    unwrap(await record(20));
    expect([draft().voice.seconds, useDraftStore.getState().unsaved]).toEqual([20, true]);
    expect(await missing(before)).toEqual([]);

    disk.heal();
    unwrap(await sealDraft(cycleId));
    const { voice } = await openOnTheDay();
    expect([voice.seconds, mediaFiles()]).toEqual([20, [voice.file]]);
  });

  test.each([
    ['absent', () => disk.values.delete(recordKey(decision.id))],
    ['damaged', () => disk.values.set(recordKey(decision.id), '{')],
  ])('never sweeps the take of a sealed letter whose record is %s', async (_, spoil) => {
    await launch({ decisions: [decision] });
    failDraftWrites();
    await record();
    disk.failWritesAfter(1);
    unwrap(await sealDraft(cycleId));
    await quit();
    spoil();
    await launch();
    await restart();
    expect([letter(), mediaFiles().length]).toEqual([null, 1]);
  });

  test('holds on to a first take that cannot be written, says so, and seals it later', async () => {
    await launch({ decisions: [decision] });
    failDraftWrites();
    await record();
    expect(useDraftStore.getState().unsaved).toBe(true);

    disk.heal();
    unwrap(await sealDraft(cycleId));
    expect((await openOnTheDay()).voice.seconds).toBe(10);
  });

  test('that could not be written goes with the next draft that can', async () => {
    await launch({ decisions: [decision] });
    failDraftWrites();
    await writeLetterText(cycleId, 'ZEBRA');
    disk.heal();
    await saveDraft({ kind: 'edit', decisionId: decision.id, fields: fieldsOf(decision) });
    await restart();
    expect(draft().text).toBe('ZEBRA');
  });

  test('never takes a file that a sealed letter uses', async () => {
    const content = await compose();
    const stale = { ...getDraft('letter', cycleId), letterId: 'from-a-backup' };
    unwrap(await sealDraft(cycleId));
    await saveDraft(stale);

    unwrap(await removeDraftPhoto(cycleId, content.photos[0].file));
    expect(await missing(content)).toEqual([]);
  });
});

describe('sealing', () => {
  test('dying at each write in turn leaves a whole letter or a whole draft, never both', async () => {
    const outcomes = new Set();
    for (let allowed = 0, cutShort = true; cutShort; allowed++) {
      await quit();
      resetPhone();
      const content = await compose(9);
      let writes = 0;
      disk.before = ({ kind }) => {
        if (kind === 'write' && writes++ >= allowed) throw new Error('Killed');
      };
      await sealDraft(cycleId);
      await settle();
      cutShort = writes > allowed;
      await restart();

      outcomes.add(letter() ? 'letter' : 'draft');
      expect(Boolean(letter())).not.toBe(Boolean(draft()));
      expect(draft() ?? (await openOnTheDay())).toEqual(content);
      expect(await missing(content)).toEqual([]);
    }
    expect([...outcomes]).toEqual(['draft', 'letter']);
  });

  test('erases every removed photo and earlier take, after a kill at any write too', async () => {
    for (let allowed = 0, cutShort = true; cutShort; allowed++) {
      await quit();
      resetPhone();
      const { photos } = await compose();
      await removeDraftPhoto(cycleId, photos[0].file);
      await record(20);
      await setTakeAside(cycleId, { uri: temporary(5), extension: 'm4a', seconds: 5, waveform: [] });
      await settle();
      const sealedFiles = [photos[1].file, draft().voice.file];
      let writes = 0;
      disk.before = ({ kind }) => {
        if (kind === 'write' && writes++ >= allowed) throw new Error('Killed');
      };
      await sealDraft(cycleId);
      await settle();
      cutShort = writes > allowed;
      if (cutShort) await restart();

      if (letter()) expect(mediaFiles()).toEqual(sealedFiles);
      else expect(mediaFiles()).toHaveLength(5);
    }
  });

  test('on a full disk is refused with the draft kept, and a retry makes one letter', async () => {
    const content = await compose();
    disk.failWritesAfter(0);
    expect(await sealDraft(cycleId)).toEqual({ ok: false, refusal: { code: 'storage-failed' } });
    expect([letter(), draft()]).toEqual([null, content]);

    disk.heal();
    const retries = await Promise.all([sealDraft(cycleId), sealDraft(cycleId)]);
    expect(retries.map(({ ok }) => ok)).toEqual([true, false]);
    expect(await openOnTheDay()).toEqual(content);
  });

  test('waits for a take that is being stored, and ignores a removal that comes after it', async () => {
    const { photos } = await compose();
    await Promise.all([record(42), sealDraft(cycleId), removeDraftPhoto(cycleId, photos[0].file)]);

    const content = await openOnTheDay();
    expect(content).toMatchObject({ photos, voice: { seconds: 42 } });
    expect(await missing(content)).toEqual([]);
  });

  test('is refused while a file is missing', async () => {
    const { photos } = await compose();
    await disk.files.remove(decision.id, photos[1].file);
    expect(await sealDraft(cycleId)).toEqual({ ok: false, refusal: { code: 'media-missing' } });
  });

  test('keeps media by name alone, so it opens after caches are purged and the folder moves', async () => {
    await compose();
    unwrap(await sealDraft(cycleId));
    disk.temporary.clear();
    await restart();

    expect(disk.dump()).not.toContain('://');
    const content = await openOnTheDay();
    expect(mediaOf(content).map(({ file }) => file)).toEqual(mediaFiles());
    expect(await missing(content)).toEqual([]);
  });

  test('leaves nothing of the letter in memory and no draft, even after a late keystroke', async () => {
    await compose();
    unwrap(await sealDraft(cycleId));
    await writeLetterText(cycleId, 'ZEBRAS');

    expect(JSON.stringify([useJournalStore.getState(), useDraftStore.getState()])).not.toMatch(
      /ZEBRA|jpg|m4a/,
    );
    expect([...disk.values.keys()].filter((key) => key.startsWith('draft/'))).toEqual([]);
  });
});
