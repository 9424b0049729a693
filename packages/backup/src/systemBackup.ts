import { compareText, type Instant } from '@journal/core';
import { missingMedia } from '@journal/storage';
import { createPacer, type LocalJournal } from '@journal/sync/merge';
import { sumBy } from 'es-toolkit/math/sumBy';

import { listLetterMedia, type LetterMedia } from './letterMedia';

// Android's cloud backup chooses files by fixed paths, and uploads nothing at all past its quota. So it is given
// the records' database and one folder, in which the app keeps copies of as much media as fits.

export const QUOTA_BYTES = 25 * 1024 * 1024;
/** Room for the records to grow before the folder is next trimmed. */
const MARGIN_BYTES = 3 * 1024 * 1024;
/** The archive's headers and padding for one file. */
const FILE_OVERHEAD_BYTES = 2048;

export interface BackupFolder {
  /** The size of the records' database. */
  recordBytes(): Promise<number>;
  names(): Promise<string[]>;
  /** Copies a file in. It appears whole or not at all. */
  add(name: string, uri: string): Promise<void>;
  /** The address of a temporary copy. */
  copyOut(name: string): Promise<string>;
  remove(name: string): Promise<void>;
}

const copyName = (decisionId: string, file: string): string => `${decisionId}~${file}`;
const copyNames = ({ decisionId, files }: LetterMedia): string[] =>
  files.map(({ file }) => copyName(decisionId, file));

/** Whole letters while they fit: sealed ones first, and the furthest due day first. */
export function chooseLetters(letters: LetterMedia[], recordBytes: number): LetterMedia[] {
  let room = QUOTA_BYTES - MARGIN_BYTES - recordBytes;
  const ranked = [...letters].sort(
    (a, b) =>
      Number(b.sealed) - Number(a.sealed) ||
      compareText(b.dueDate, a.dueDate) ||
      compareText(a.sealedAt + a.decisionId, b.sealedAt + b.decisionId),
  );
  return ranked.filter(({ files }) => {
    const size = sumBy(files, ({ bytes }) => bytes + FILE_OVERHEAD_BYTES);
    if (size > room) return false;
    room -= size;
    return true;
  });
}

/** On a phone restored from the cloud, the copies are all that there is. */
async function recoverMedia(local: LocalJournal, folder: BackupFolder, names: string[]): Promise<void> {
  for (const name of names) {
    const [id = '', file = ''] = name.split('~');
    const isDeleted = (): boolean => local.view().deletedIds.has(id);
    if (isDeleted() || (await local.files.size(id, file)) !== null) continue;
    const uri = await folder.copyOut(name);
    await local.transact(async () => isDeleted() || local.files.adopt(id, file, uri));
  }
}

/**
 * Brings back what only the folder has, then fills it anew. It removes before it adds, so it is within the quota
 * wherever it stops. Gives the time of sealing of each letter whose media is left out.
 */
export async function updateBackupFolder(local: LocalJournal, folder: BackupFolder): Promise<Instant[]> {
  const pace = createPacer();
  const held = new Set(await folder.names());
  await recoverMedia(local, folder, [...held]);

  const letters = await listLetterMedia(local, pace);
  const chosen = chooseLetters(letters, await folder.recordBytes());
  const wanted = new Set(chosen.flatMap(copyNames));
  for (const name of held) {
    if (wanted.has(name)) continue;
    await folder.remove(name);
    held.delete(name);
  }

  for (const { decisionId, files } of chosen) {
    const uncopied = files.filter(({ file }) => !held.has(copyName(decisionId, file)));
    // A file of another size would spend more than was counted for it.
    const unusable = await missingMedia(local.files, decisionId, uncopied);
    for (const { file } of uncopied.filter((media) => !unusable.includes(media))) {
      const uri = await local.files.uri(decisionId, file);
      const name = copyName(decisionId, file);
      // On a full disk the letter is counted as left out.
      if (uri)
        await folder.add(name, uri).then(
          () => held.add(name),
          () => undefined,
        );
    }
    await pace();
  }
  return letters.filter((letter) => copyNames(letter).some((name) => !held.has(name))).map((l) => l.sealedAt);
}
