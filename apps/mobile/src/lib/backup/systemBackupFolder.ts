import type { BackupFolder } from '@journal/backup/systemBackup';

/** iOS backs up all of the app's files by itself, and a browser has no system backup. */
export const systemBackupFolder: BackupFolder | null = null;
