import { readRecords } from '@journal/storage';
import { omit } from 'es-toolkit/object/omit';

import { getDraft } from '@/stores/drafts/draftStore';
import { useJournalStore } from '@/stores/journal/journalStore';
import { useLibraryStore } from '@/stores/library/libraryStore';
import { useSettingsStore } from '@/stores/settingsStore';

// A phone's storage and its cloud folder as release 1.1.0 left them, with files in base64. Never regenerate or edit them.
import cloudFiles from '../fixtures/format-2/cloud.json';
import { drafts, library, records } from '../fixtures/format-2/expected.json';
import folders from '../fixtures/format-2/files.json';
import keys from '../fixtures/format-2/keys.json';
import { launch, settle } from '../support/app';
import { cloudOf, disk } from '../support/fakeServices';
import { launchSyncing } from '../support/syncing';

const decoded = (files) =>
  Object.entries(files).map(([name, text]) => [name, new Uint8Array(Buffer.from(text, 'base64'))]);

function copyFiles() {
  for (const [folder, files] of Object.entries(folders)) disk.folders.set(folder, new Map(decoded(files)));
}

async function expectWholeJournal() {
  await settle();
  expect(useJournalStore.getState().faults).toEqual([]);
  const ids = records.map(({ id }) => id);
  expect(await readRecords(disk, ids)).toMatchObject(records);
  expect(useLibraryStore.getState().library).toMatchObject(library);
  const media = records.flatMap(({ id, cycles = [] }) =>
    cycles
      .flatMap(({ letter }) => (letter ? [...letter.content.photos, letter.content.voice ?? []].flat() : []))
      .map(({ file }) => [id, file]),
  );
  expect(media).toHaveLength(17);
  for (const [id, file] of media)
    expect(Buffer.from(await disk.files.readBytes(id, file)).toString('base64')).toBe(folders[id][file]);
}

test('a journal of format 2 opens whole, with its drafts and settings', async () => {
  copyFiles();
  for (const row of Object.entries(keys)) disk.values.set(...row);
  await launch();

  await expectWholeJournal();
  expect(useJournalStore.getState().restoredCount).toBe(0);
  // A letter's draft gets a new id at each start.
  for (const [kind, subject, draft] of drafts)
    expect(getDraft(kind, subject)).toMatchObject(omit(draft, ['letterId']));
  expect(useSettingsStore.getState().settings).toMatchObject({ language: 'zh-Hans', missedReminder: true });
});

test('a journal of format 2 opens whole from its spare copies alone', async () => {
  copyFiles();
  await launch();

  await expectWholeJournal();
  expect(getDraft('letter', 'id-11').content.text).toBe('Half of a second letter');
});

test('a cloud folder of format 2 arrives whole on a new phone, and is left as it was', async () => {
  for (const file of decoded(cloudFiles)) cloudOf().files.set(...file);
  await launchSyncing();

  await expectWholeJournal();
  expect([...cloudOf().files]).toEqual(decoded(cloudFiles));
});
