import { absorbLibrary, absorbRecords, type LocalJournal } from '@journal/sync/merge';
import { partition } from 'es-toolkit/array/partition';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Change } from './changes';
import { BackupError } from './errors';
import { decodeMedia, decodeRecords } from './file/payloads';
import type { Inspection } from './inspect';
import { createCheckpoint, type Job } from './job';
import type { StageFile } from './ports';
import { bytesOfChange, isTaken, mediaOffset, type RestoreOptions } from './preview';

interface Restore extends RestoreOptions {
  local: LocalJournal;
  inspection: Inspection;
  stage: StageFile;
  /** Waits for the spare copies of what has been stored, which would otherwise pile up in memory. */
  idle(): Promise<void>;
}

async function payloadAt({ reader }: Inspection, offset: number): Promise<Uint8Array> {
  const chunk = await reader.chunkAt(offset);
  if (!chunk) throw new BackupError('damaged');
  return chunk.payload;
}

async function restoreMedia({ local, inspection, stage }: Restore, { id, lacking }: Change): Promise<void> {
  for (const media of lacking.flat()) {
    const offset = mediaOffset(inspection, id, media);
    if (offset === null) continue;
    const uri = await stage(decodeMedia(await payloadAt(inspection, offset)).content);
    // Inside a transaction, so that a delete at the same moment leaves no file behind.
    await local.transact(async () => {
      if (!local.view().deletedIds.has(id)) await local.files.adopt(id, media.file, uri);
    });
  }
}

/** After a failure: takes back the files of decisions whose records were not stored. */
function removeUnclaimedMedia(local: LocalJournal, changes: Change[]): Promise<void> {
  return local.transact(async () => {
    for (const { id, lacking } of changes) {
      if (!local.holds(id)) for (const { file } of lacking.flat()) await local.files.remove(id, file);
    }
  });
}

/**
 * Merges an inspected backup into the journal. A decision's media is stored before its record, so wherever this
 * stops every letter is whole, and running it again finishes the job. Rejects unless everything was stored.
 */
export async function restoreBackup(restore: Restore, job: Job = {}): Promise<void> {
  const { local, inspection } = restore;
  const checkpoint = createCheckpoint(job);
  const batches = inspection.batches.map(({ offset, changes }) => ({
    offset,
    changes: changes.filter((change) => isTaken(inspection, change, restore)),
  }));
  const bytesOf = (change: Change): number => bytesOfChange(inspection, change);
  const totalBytes = sumBy(batches, ({ changes }) => sumBy(changes, bytesOf)) || 1;
  let doneBytes = 0;
  let unstored = 0;

  async function restoreBatch(offset: number, changes: Change[]): Promise<void> {
    const records = decodeRecords(await payloadAt(inspection, offset)).filter((record) => record !== null);
    const [withMedia, withoutMedia] = partition(changes, ({ lacking }) => lacking.length > 0);
    // A decision with media goes alone, so that a kill leaves at most one folder without its record.
    for (const group of [withoutMedia, ...withMedia.map((change) => [change])]) {
      await checkpoint(doneBytes / totalBytes);
      for (const change of group) await restoreMedia(restore, change);
      const ids = new Set(group.filter(({ kind }) => kind !== 'media').map(({ id }) => id));
      const { failed } = await absorbRecords(
        local,
        records.filter(({ id }) => ids.has(id)),
      );
      if (failed.length > 0) await removeUnclaimedMedia(local, group);
      unstored += failed.length;
      doneBytes += sumBy(group, bytesOf);
    }
  }

  await local.inBulk(async () => {
    // The library goes first, so that no decision arrives before its tags.
    if (inspection.library) await absorbLibrary(local, inspection.library);
    for (const { offset, changes } of batches) {
      await restoreBatch(offset, changes).catch(async (error: unknown) => {
        await removeUnclaimedMedia(local, changes).catch(() => undefined);
        throw error;
      });
      await restore.idle();
    }
  });
  // A record that can never be stored here, such as one over a newer release's, did not keep the rest out.
  if (unstored > 0) throw new Error('A record could not be stored');
}
