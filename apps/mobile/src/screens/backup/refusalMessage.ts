import type { Refusal } from '@journal/core';

import { t } from '@/i18n';
import type { BackupRefusalCode } from '@/stores/backup/backupJob';

/** Null for a cancel, which needs no words. */
export function refusalMessage({ code, limit = 0 }: Refusal<BackupRefusalCode>): string | null {
  return code === 'cancelled' ? null : t(`backup.refusals.${code}`, { size: limit.toLocaleString('en') });
}
