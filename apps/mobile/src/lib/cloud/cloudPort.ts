import type { CloudFolder } from '@journal/sync';

export interface CloudConnection {
  /** Differs for each account, and says nothing about it. */
  account: string;
  folder: CloudFolder;
}

export interface Cloud {
  /** Null where there is none to use. */
  service: 'icloud' | 'drive' | null;
  /** Shows the system's consent sheet where one is needed. Whatever the answer, `connect` tells the result. */
  askForAccess(): Promise<void>;
  /** Never shows anything. Rejects with a `CloudError`. */
  connect(): Promise<CloudConnection>;
}
