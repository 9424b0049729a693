import { RELEASE_DAY, type Day } from '@journal/core';

import { isText } from './schemas';
import type { SlotSpec } from './slot';

export const LATEST_DAY_SLOT: SlotSpec<Day> = { name: 'latest-day', isValid: isText, initial: RELEASE_DAY };
