import type { Draft, JournalRecord } from '@journal/core';

import type { Format } from './format';
import { isDraft, isJournalRecord } from './schemas';
import { expandTexts, shareTexts } from './sharedTexts';
import { draftToFormat2, recordToFormat2 } from './upgrades/format2';

// Each slot's spec is its own format.

export const RECORD_FORMAT: Format<JournalRecord> = {
  isValid: isJournalRecord,
  upgrades: [recordToFormat2],
  toStored: shareTexts,
  fromStored: expandTexts,
};

export const DRAFT_FORMAT: Format<Draft> = { isValid: isDraft, upgrades: [draftToFormat2] };
