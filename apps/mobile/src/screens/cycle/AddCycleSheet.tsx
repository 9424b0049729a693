import type { Decision } from '@journal/core';
import { useState, type ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';
import { addDecisionCycle } from '@/stores/journal/decisionActions';

import CycleSheet, { DEFAULT_CYCLE_DAYS } from './CycleSheet';

interface AddCycleSheetProps {
  decisionId: string;
  visible: boolean;
  onClose: () => void;
  /** Called in place of `onClose`, so the caller hides the sheet or leaves. */
  onAdded: (cycleId: string) => void;
}

export default function AddCycleSheet({
  decisionId,
  visible,
  onClose,
  onAdded,
}: AddCycleSheetProps): ReactNode {
  const { t } = useI18n();
  const [days, setDays] = useState(DEFAULT_CYCLE_DAYS);
  if (!visible) return null;

  function handleSaved({ cycles }: Decision): void {
    const added = cycles.at(-1);
    if (added) onAdded(added.id);
  }

  return (
    <CycleSheet
      title={t('decision.picker.addTitle')}
      days={days}
      onDaysChange={setDays}
      save={(lengthDays) => addDecisionCycle(decisionId, lengthDays)}
      onSaved={handleSaved}
      onClose={onClose}
    />
  );
}
