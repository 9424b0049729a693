import type { BackupFolder } from '@journal/backup/systemBackup';
import type { Billing, Clock, Reminders } from '@journal/core';
import type { Disk } from '@journal/storage';

import type { DeviceSecrets } from './ports';
import type { SystemCalendar } from '../calendar/systemCalendarPort';
import type { Cloud } from '../cloud/cloudPort';
import type { HomeWidgets } from '../homeWidgets/homeWidgetsPort';

/** Whatever holds, dates or shows a journal. The sample journal of a development build has its own of each. */
export interface JournalServices {
  clock: Clock;
  disk: Disk;
  deviceSecrets: DeviceSecrets;
  reminders: Reminders;
  billing: Billing;
  cloud: Cloud;
  homeWidgets: HomeWidgets;
  systemCalendar: SystemCalendar;
  systemBackupFolder: BackupFolder | null;
}
