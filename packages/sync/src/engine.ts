import { mediaCopies, partFiles } from './cloudFormat';
import { exchangeMedia } from './exchangeMedia';
import { exchangeParts } from './exchangeParts';
import { guardedFolder } from './guardedFolder';
import { createPacer } from './pacing';
import type { Pass } from './pass';
import type { Backlog, CloudFolder, LocalJournal } from './ports';

/** One pass over the whole journal. Run one at a time; any of them may be cut off at any point. */
export type SyncEngine = (cloud: CloudFolder) => Promise<Backlog>;

/**
 * Nothing about the cloud is stored: each pass compares a listing with the journal. So a kill, a restored
 * backup or an emptied cloud leaves no stale belief to act on. Make a new engine whenever the journal is loaded.
 */
export function createEngine(local: LocalJournal, signal?: AbortSignal): SyncEngine {
  const absorbed = new Set<string>();

  return async (folder) => {
    const pass: Pass = {
      local,
      cloud: guardedFolder(folder, signal),
      backlog: {
        sending: false,
        receiving: false,
        full: false,
        unsaved: false,
        damagedFiles: 0,
        newerFiles: 0,
      },
      pace: createPacer(),
    };
    const listing = await pass.cloud.list();
    await exchangeParts(pass, partFiles(listing), absorbed);
    await exchangeMedia(pass, mediaCopies(listing));
    return pass.backlog;
  };
}
