import { absorbLibrary, absorbRecords, type LocalJournal } from '@journal/sync/merge';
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

/** After a failure or Cancel: takes back the files of decisions whose records were not stored. */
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

  async function restoreBatch(offset: number, changes: Change[]): Promise<void> {
    for (const change of changes) {
      await checkpoint(doneBytes / totalBytes);
      await restoreMedia(restore, change);
      doneBytes += bytesOf(change);
    }
    const ids = new Set(changes.filter(({ kind }) => kind !== 'media').map(({ id }) => id));
    const records = decodeRecords(await payloadAt(inspection, offset)).filter((record) => record !== null);
    await checkpoint(doneBytes / totalBytes);
    const { failed } = await absorbRecords(
      local,
      records.filter(({ id }) => ids.has(id)),
    );
    if (failed.length > 0) throw new Error('A record could not be stored');
  }

  await local.inBulk(async () => {
    // The library goes first, so that no decision arrives before its tags.
    if (inspection.library) await absorbLibrary(local, inspection.library);
    let failure: unknown;
    for (const { offset, changes } of batches) {
      try {
        await restoreBatch(offset, changes);
      } catch (error) {
        await removeUnclaimedMedia(local, changes).catch(() => undefined);
        if (error instanceof BackupError) throw error;
        // A record that can never be stored here, such as one of a newer release, must not keep the rest out.
        failure = error;
      }
    }
    if (failure) throw failure;
  });
}
