/** What a file that is not a backup looks like. */
export type OtherFile = 'empty-file' | 'text-file' | 'zip-file' | 'other-file';

export type BackupFault = OtherFile | 'newer' | 'damaged' | 'over-limit' | 'unsafe-name' | 'cancelled';

/** Carries a code alone, so that nothing of a sealed letter can reach a message. */
export class BackupError extends Error {
  constructor(readonly fault: BackupFault) {
    super(fault);
  }
}
