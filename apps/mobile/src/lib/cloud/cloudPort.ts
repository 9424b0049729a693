import type { CloudFolder } from '@journal/sync';

export interface CloudConnection {
  /** An opaque id that is stable for each account. */
  account: string;
  folder: CloudFolder;
  /** False once the phone has left `account`, when `folder` would reach another account's files. */
  isCurrent(): Promise<boolean>;
}

export interface Cloud {
  /** Null where there is none to use. */
  service: 'icloud' | 'drive' | null;
  /** Shows the system's consent sheet where one is needed. Whatever the answer, `connect` tells the result. */
  askForAccess(): Promise<void>;
  /** Never shows anything. Rejects with a `CloudError`. */
  connect(): Promise<CloudConnection>;
  /** Reports that files arrived or finished uploading, from the first listing on. Only iCloud does. */
  onChange(listener: () => void): () => void;
}
