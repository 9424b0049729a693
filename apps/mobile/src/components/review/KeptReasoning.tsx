import {
  editedFields,
  isExpectationField,
  keptFields,
  type CycleEntry,
  type Label,
  type Reasoning,
} from '@journal/core';
import { uniq } from 'es-toolkit/array/uniq';
import type { ReactNode } from 'react';

import { FieldsView } from '@/components/decision';
import { Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

const NAMES = {
  context: 'context',
  options: 'options',
  chosenOption: 'options',
  rationale: 'rationale',
  emotionIds: 'emotions',
} as const satisfies Record<keyof Reasoning, string>;

interface KeptReasoningProps {
  entry: CycleEntry;
  emotions: Label[];
}

/** What was chosen and why, as the cycle kept it. It names the fields that have been edited since. */
export default function KeptReasoning({
  entry: { decision, cycle },
  emotions,
}: KeptReasoningProps): ReactNode {
  const { t } = useI18n();
  const edited = editedFields(decision, cycle).filter(
    (name): name is keyof Reasoning => !isExpectationField(name),
  );
  const fields = uniq(edited.map((name) => t(`common.fields.${NAMES[name]}`))).join(t('formats.comma'));

  return (
    <>
      <FieldsView hideExpectation fields={keptFields(decision, cycle)} emotions={emotions} />
      {fields !== '' && (
        <Text variant="caption" className="italic">
          {t('review.story.edited', { fields })}
        </Text>
      )}
    </>
  );
}
