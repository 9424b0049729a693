import type { ByteSource, StageFile, WriteBytes } from '@journal/backup';

export const BACKUP_MIME_TYPE = 'application/octet-stream';

export interface PickedBackup extends ByteSource {
  close(): void;
}

/** Streams a new file. A failure leaves nothing behind. */
export type WriteBackup = (name: string, fill: (write: WriteBytes) => Promise<void>) => Promise<void>;

export interface BackupTarget {
  write: WriteBackup;
  /** It shares the app's free space. The system does not tell that of a card or a drive. */
  onDevice: boolean;
}

export interface BackupFiles {
  /** In bytes, where the app keeps its own files. */
  freeSpace(): Promise<number>;
  /** Null where the user cancelled. */
  pick(): Promise<PickedBackup | null>;
  /** Ends in the share sheet, or a download. Neither tells whether the file was kept. */
  share: WriteBackup;
  /** Android only. Gives null where the user cancelled. */
  pickFolder: (() => Promise<BackupTarget | null>) | null;
  stage: StageFile;
}
