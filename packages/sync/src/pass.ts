import { CloudError, type Backlog, type CloudFile, type CloudFolder, type LocalJournal } from './ports';

/** What the steps of one sync share. */
export interface Pass {
  local: LocalJournal;
  cloud: CloudFolder;
  backlog: Backlog;
  pace(this: void): Promise<void>;
}

/** True where the file is safely in the cloud. Otherwise the backlog says why not. */
export function isStored({ backlog }: Pass, state: CloudFile['state']): boolean {
  if (state === 'refused') backlog.full = true;
  if (state !== 'stored') backlog.sending = true;
  return state === 'stored';
}

/** A full cloud ends the sending and not the pass: the rest can still arrive, and deletes still make room. */
export async function send(pass: Pass, transfer: () => Promise<CloudFile['state']>): Promise<boolean> {
  if (pass.backlog.full) return isStored(pass, 'refused');
  try {
    return isStored(pass, await transfer());
  } catch (error) {
    if (error instanceof CloudError && error.fault === 'full') return isStored(pass, 'refused');
    throw error;
  }
}
