import { compareText, type Instant, type MediaFile } from '@journal/core';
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

/** The cloud backup leaves this file behind, so a phone without it may have its media in the copies alone. */
const RECOVERED_MARK = ['_backup', 'media-recovered'] as const;

export interface FolderState {
  /** When each letter was sealed whose media is not in the folder. */
  leftOut: Instant[];
  /** False while a file could not be copied in or out, such as one that sync has yet to bring. */
  complete: boolean;
}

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

const succeeds = (task: Promise<void>): Promise<boolean> =>
  task.then(
    () => true,
    () => false,
  );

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

/** Copies a file back into the journal, unless it is there already or its decision has been deleted. */
async function recoverFile(local: LocalJournal, folder: BackupFolder, name: string): Promise<void> {
  const [id = '', file = ''] = name.split('~');
  const isDeleted = (): boolean => local.view().deletedIds.has(id);
  if (isDeleted() || (await local.files.size(id, file)) !== null) return;
  const uri = await folder.copyOut(name);
  await local.transact(async () => isDeleted() || local.files.adopt(id, file, uri));
}

/** True once every copy has been seen to. One that fails does not keep the others back. */
async function recoverAll(local: LocalJournal, folder: BackupFolder, names: Set<string>): Promise<boolean> {
  if ((await local.files.size(...RECOVERED_MARK)) !== null) return true;
  const recovered: boolean[] = [];
  for (const name of names) recovered.push(await succeeds(recoverFile(local, folder, name)));
  return recovered.every(Boolean) && succeeds(local.files.writeText(...RECOVERED_MARK, ''));
}

async function addFile(
  local: LocalJournal,
  folder: BackupFolder,
  id: string,
  media: MediaFile,
): Promise<void> {
  // A file of another size would spend more than was counted for it.
  const uri =
    (await local.files.size(id, media.file)) === media.bytes && (await local.files.uri(id, media.file));
  if (!uri) throw new Error('The journal lacks the file');
  await folder.add(copyName(id, media.file), uri);
}

/**
 * Fills the folder with the letters that fit. It removes before it adds, so it is within the quota wherever it
 * stops. With nothing to change, it touches no media file.
 */
export async function updateBackupFolder(local: LocalJournal, folder: BackupFolder): Promise<FolderState> {
  const pace = createPacer();
  const held = new Set(await folder.names());
  const recovered = await recoverAll(local, folder, held);

  const letters = await listLetterMedia(local, pace);
  const chosen = chooseLetters(letters, await folder.recordBytes());
  await pace();
  const wanted = new Set(chosen.flatMap(copyNames));
  const unwanted = (): string[] => [...held].filter((name) => !wanted.has(name));
  for (const name of unwanted()) {
    if (await succeeds(recoverFile(local, folder, name).then(() => folder.remove(name)))) held.delete(name);
  }

  // A copy that had to stay takes room that the choice did not count.
  const trimmed = unwanted().length === 0;
  for (const { decisionId, files } of trimmed ? chosen : []) {
    for (const media of files) {
      const name = copyName(decisionId, media.file);
      if (!held.has(name) && (await succeeds(addFile(local, folder, decisionId, media)))) held.add(name);
    }
    await pace();
  }
  const leftOut = letters.filter((letter) => copyNames(letter).some((name) => !held.has(name)));
  return {
    leftOut: leftOut.map(({ sealedAt }) => sealedAt),
    complete: recovered && trimmed && held.size === wanted.size,
  };
}
