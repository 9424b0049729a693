import type { CycleEntry } from '@journal/core';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui';
import { cycleNameAmongOthers } from '@/i18n/cycleName';
import { useI18n } from '@/i18n/useI18n';

/** Under a title, says which of the decision's cycles this is. Draws nothing where it has only one. */
export default function CycleCaption({ entry }: { entry: CycleEntry }): ReactNode {
  const name = cycleNameAmongOthers(entry, useI18n());
  return name !== undefined && <Text variant="caption">{name}</Text>;
}
