import { SYNC_PROGRESS_SLOT, type SyncProgress } from '@journal/storage';
import { cloneDeep } from 'es-toolkit/object/cloneDeep';

import { EMPTY_BACKLOG } from './backlog';
import { mediaCopies, partFiles } from './cloudFormat';
import { exchangeMedia } from './exchangeMedia';
import { exchangeParts } from './exchangeParts';
import { guardedFolder, type FolderGuards } from './guardedFolder';
import { createPacer } from './pacing';
import { saveProgress, type EngineCache, type Pass } from './pass';
import type { Backlog, CloudFile, CloudFolder, LocalJournal } from './ports';
import { sampleMedia } from './sampleMedia';
import { createSurvey } from './survey';
import { forgetFinishedUploads } from './uploads';

export interface SyncEngine {
  /** One pass over the whole journal. Run one at a time; any of them may be cut off at any point. */
  (cloud: CloudFolder, isSameAccount?: FolderGuards['isSameAccount']): Promise<Backlog>;
  /** Lets later passes remove the damaged files that were last counted, unless they read whole by then. */
  discardDamaged(): void;
}

async function runPass(pass: Pass, listing: CloudFile[]): Promise<void> {
  const [files, copies] = [partFiles(listing), mediaCopies(listing)];
  const survey = createSurvey(pass, files);
  forgetFinishedUploads(pass, files);
  await sampleMedia(pass, copies);

  // What failed last time goes last, so that a file that hangs does not hold up the rest.
  const failedBefore = new Set(pass.progress.failedParts);
  for (const retrying of failedBefore.size > 0 ? [false, true] : [false]) {
    const inTurn = ({ name }: { name: string }): boolean => failedBefore.has(name) === retrying;
    const { library, records } = await survey();
    await exchangeParts(pass, [library, ...records].filter(inTurn), files);
    await exchangeMedia(pass, (await survey()).records.filter(inTurn), copies);
  }
}

/**
 * Each pass compares a listing with the journal. What is remembered only saves repeating a check while both are
 * unchanged, so a kill, a restored backup or an emptied cloud cannot make it remove the wrong file.
 */
export function createEngine(local: LocalJournal, signal?: AbortSignal): SyncEngine {
  const cache: EngineCache = {
    lastSynced: new Map(),
    missingMedia: new Map(),
    newerFiles: new Set(),
    discardedFiles: new Set(),
  };
  let progress: SyncProgress | undefined;

  let lastDamaged = new Set<string>();

  async function sync(folder: CloudFolder, isSameAccount?: FolderGuards['isSameAccount']): Promise<Backlog> {
    progress ??= cloneDeep(await local.progress.read().catch(() => SYNC_PROGRESS_SLOT.initial));
    const pass: Pass = {
      local,
      cloud: guardedFolder(folder, { signal, isSameAccount }),
      backlog: { ...EMPTY_BACKLOG },
      cache,
      progress,
      failures: { parts: new Set(), inARow: 0 },
      damagedNames: new Set(),
      pace: createPacer(),
    };
    const listing = await pass.cloud.list();
    try {
      await runPass(pass, listing);
      progress.failedParts = [];
    } finally {
      progress.failedParts = [...new Set([...progress.failedParts, ...pass.failures.parts])];
      await saveProgress(pass);
    }
    lastDamaged = pass.damagedNames;
    return { ...pass.backlog, failedParts: pass.failures.parts.size };
  }

  return Object.assign(sync, { discardDamaged: () => void (cache.discardedFiles = lastDamaged) });
}
