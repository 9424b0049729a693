import type { Decision, JournalRecord, Library } from '@journal/core';
import type { PrivateFiles, SyncProgress, Transaction } from '@journal/storage';

export type CloudFault = 'unavailable' | 'signed-out' | 'other-account' | 'full' | 'unreachable';

/** Carries a code alone: a library's own message could name a sealed letter's file. */
export class CloudError extends Error {
  constructor(readonly fault: CloudFault) {
    super(fault);
  }
}

export interface CloudFile {
  name: string;
  bytes: number;
  /** iCloud takes a file at once and sends it later. `refused` is for lack of space. */
  state: 'stored' | 'queued' | 'refused';
}

/** One flat folder in the user's cloud. Any call may reject with a `CloudError`. */
export interface CloudFolder {
  list(): Promise<CloudFile[]>;
  /** Null where the file has gone, or has not reached this device yet. */
  read(name: string): Promise<string | null>;
  write(name: string, text: string): Promise<CloudFile['state']>;
  /** The address of a temporary copy; null as for `read`, or where the copy is not `bytes` long. */
  download(name: string, bytes: number): Promise<string | null>;
  upload(name: string, uri: string): Promise<CloudFile['state']>;
  /** Does nothing where the file has gone. */
  remove(name: string): Promise<void>;
}

export interface JournalView {
  decisions: readonly Decision[];
  deletedIds: ReadonlySet<string>;
  library: Library;
}

/** The journal on this device. Calls reject where storage fails. */
export interface LocalJournal {
  deviceId: string;
  files: PrivateFiles;
  progress: {
    read(): Promise<SyncProgress>;
    update(change: () => SyncProgress): Promise<unknown>;
  };
  view(): JournalView;
  /** Whether the journal has this decision, or its tombstone. */
  holds(id: string): boolean;
  transact<T>(task: (transaction: Transaction) => Promise<T>): Promise<T>;
  /** Called inside the transaction that wrote them. */
  applyToStore(written: JournalRecord[]): void;
  changeLibrary(change: (library: Library) => Library): Promise<void>;
  /** Wraps a run of writes that waits for no network. */
  inBulk(task: () => Promise<void>): Promise<void>;
}

/** What one pass left undone. Media files are never counted, since that would tell what a sealed letter holds. */
export interface Backlog {
  /** Something here is not in the cloud yet. */
  sending: boolean;
  /** Something in the cloud is not here yet. */
  receiving: boolean;
  full: boolean;
  /** Something that arrived could not be stored. */
  unsaved: boolean;
  /** A record or file on this device could not be read, so it was neither sent nor merged. */
  unreadable: boolean;
  /** Parts in which a cloud call failed, for the part's own file or for its media. */
  failedParts: number;
  damagedFiles: number;
  newerFiles: number;
  /** Records in whole cloud files that this release does not accept. They stay in the cloud. */
  refusedRecords: number;
  /** Decisions with a photo or voice note that is neither here nor in the cloud. */
  missingMedia: number;
}
