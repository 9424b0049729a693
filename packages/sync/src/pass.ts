import type { SyncProgress } from '@journal/storage';

import { CloudError, type Backlog, type CloudFile, type CloudFolder, type LocalJournal } from './ports';

/** More than the files of one letter. So many failures in a row mean that the connection is down. */
const FAILURES_IN_A_ROW = 12;

/** What an engine remembers between passes, until the app closes. */
export interface EngineCache {
  /** By part: the cloud file that last equalled it, and its content without what sealed letters hold. */
  lastSynced: Map<string, { name: string; content: object }>;
  /** By part: how many decisions lacked media, while records and listing give this key. */
  missingMedia: Map<string, { key: string; count: number }>;
  newerFiles: Set<string>;
  /** The names of damaged files that the user has given up. */
  discardedFiles: Set<string>;
}

/** What the steps of one pass share. */
export interface Pass {
  local: LocalJournal;
  cloud: CloudFolder;
  backlog: Backlog;
  cache: EngineCache;
  progress: SyncProgress;
  failures: { parts: Set<string>; inARow: number };
  /** The damaged files that have to stay. */
  damagedNames: Set<string>;
  pace(this: void): Promise<void>;
}

/** On a full disk the engine's own copy serves until the app closes. */
export async function saveProgress({ local, progress }: Pass): Promise<void> {
  await local.progress.update(() => ({ ...progress })).catch(() => undefined);
}

/** Undefined where the call failed, which costs only that file. A fault of the whole account still rejects. */
export async function tryCall<T>(pass: Pass, part: string, call: () => Promise<T>): Promise<T | undefined> {
  const { failures, progress } = pass;
  try {
    const result = await call();
    failures.inARow = 0;
    return result;
  } catch (error) {
    if (!(error instanceof CloudError) || !['unreachable', 'full'].includes(error.fault)) throw error;
    failures.parts.add(part);
    // A part that failed in the last pass too says nothing about the connection.
    if (!progress.failedParts.includes(part) && ++failures.inARow >= FAILURES_IN_A_ROW) throw error;
    return undefined;
  }
}

/** True where the file is safely in the cloud. Otherwise the backlog says why not. */
export function noteState({ backlog }: Pass, state: CloudFile['state'] | undefined): boolean {
  if (state === 'refused') backlog.full = true;
  if (state !== 'stored') backlog.sending = true;
  return state === 'stored';
}

/** A full cloud ends the sending and not the pass: the rest can still arrive, and deletes still make room. */
export async function send(
  pass: Pass,
  part: string,
  transfer: () => Promise<CloudFile['state']>,
): Promise<CloudFile['state'] | undefined> {
  const refuseIfFull = (error: unknown): 'refused' => {
    if (error instanceof CloudError && error.fault === 'full') return 'refused';
    throw error;
  };
  const state = pass.backlog.full
    ? 'refused'
    : await tryCall(pass, part, () => transfer().catch(refuseIfFull));
  noteState(pass, state);
  return state;
}
