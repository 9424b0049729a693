import {
  BLANK_PREDICTION,
  firstFreeLength,
  isBlank,
  needsPrediction,
  type Decision,
  type PredictionDraft,
} from '@journal/core';
import { useState, type ReactNode } from 'react';

import { PredictionFields } from '@/components/decision';
import { useDraft } from '@/hooks/useDraft';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { getDraft } from '@/stores/drafts/draftStore';
import { addDecisionCycle } from '@/stores/journal/decisionActions';

import CycleSheet, { DEFAULT_CYCLE_DAYS } from './CycleSheet';
import { useFoldedExpectation } from '../decision/useFoldedExpectation';

interface NewCycleSheetProps {
  decision: Decision;
  onClose: () => void;
  /** Called in place of `onClose`, so the caller hides the sheet or leaves. */
  onAdded: (cycleId: string) => void;
}

/** It is open for as long as it is drawn. */
export default function NewCycleSheet({ decision, onClose, onAdded }: NewCycleSheetProps): ReactNode {
  const { t } = useI18n();
  const today = useToday();
  const { folded } = useFoldedExpectation(decision);
  const [days, setDays] = useState(() => String(firstFreeLength(decision, today) ?? DEFAULT_CYCLE_DAYS));
  const { draft, changeFields } = useDraft<PredictionDraft>({
    waiting: getDraft('prediction', decision.id),
    untouched: { kind: 'prediction', decisionId: decision.id, fields: BLANK_PREDICTION },
    isUntouched: ({ fields }) => isBlank(fields.outcome) && fields.confidence === null,
  });
  const latest = decision.cycles.findLast(({ expectation }) => expectation.fresh && expectation.outcome);

  function handleSaved({ cycles }: Decision): void {
    const added = cycles.at(-1);
    if (added) onAdded(added.id);
  }

  return (
    <CycleSheet
      title={t('decision.picker.addTitle')}
      days={days}
      onDaysChange={setDays}
      save={(lengthDays) => addDecisionCycle(decision.id, lengthDays, draft.fields)}
      onSaved={handleSaved}
      onClose={onClose}
      question={
        needsPrediction(decision, today)
          ? (dueDate) => (
              <PredictionFields
                prediction={draft.fields}
                dueDate={dueDate}
                earlierWords={folded ? '' : (latest?.expectation.outcome ?? decision.expectedOutcome)}
                onChange={changeFields}
              />
            )
          : undefined
      }
    />
  );
}
