import type { CycleEntry } from '@journal/core';
import type { ReactNode } from 'react';

import { Banner, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { useDraftStore } from '@/stores/drafts/draftStore';
import { removeDecisionCycle } from '@/stores/journal/decisionActions';
import { showToast } from '@/stores/toastStore';

import { holdsLetterDraft } from './holdsLetterDraft';
import ActionSheet from '../shell/ActionSheet';

interface RemoveCycleSheetProps {
  entry: CycleEntry;
  onClose: () => void;
}

export default function RemoveCycleSheet({
  entry: { decision, cycle },
  onClose,
}: RemoveCycleSheetProps): ReactNode {
  const { t, day } = useI18n();
  const begunLetter = useDraftStore((state) => holdsLetterDraft(state, cycle.id));
  return (
    <ActionSheet
      title={t('decision.cycle.removeTitle')}
      confirm={t('decision.cycle.removeConfirm')}
      danger
      action={() => removeDecisionCycle(decision.id, cycle.id)}
      onDone={() => showToast(t('decision.cycle.removed'))}
      onClose={onClose}
    >
      <Text>{t('decision.cycle.removeBody', { date: day(cycle.dueDate) })}</Text>
      {begunLetter && (
        <Banner
          icon="document-text-outline"
          tone="accent"
          message={t('decision.remove.drafts', { count: 1 })}
        />
      )}
    </ActionSheet>
  );
}
