import type { Billing, Clock, Reminders } from '@journal/core';
import type { Disk } from '@journal/storage';

import type { DeviceSecrets } from './ports';

/** Whatever holds, dates or shows a journal. The sample journal of a development build has its own of each. */
export interface JournalServices {
  clock: Clock;
  disk: Disk;
  deviceSecrets: DeviceSecrets;
  reminders: Reminders;
  billing: Billing;
}
