import { hasSealedLetter, notesOf, type Cycle, type Decision } from '@journal/core';
import type { ReactNode } from 'react';

import { Banner, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { useDraftStore } from '@/stores/drafts/draftStore';
import { deleteDecision } from '@/stores/journal/decisionActions';
import { showToast } from '@/stores/toastStore';

import { holdsLetterDraft } from '../cycle/holdsLetterDraft';
import ActionSheet from '../shell/ActionSheet';

function cyclesWhere(holds: (cycle: Cycle) => boolean): (decision: Decision) => number {
  return ({ cycles }) => cycles.filter(holds).length;
}

const LOSSES = [
  { name: 'sealed', icon: 'mail', tone: 'accent', countIn: cyclesWhere(hasSealedLetter) },
  {
    name: 'opened',
    icon: 'mail-open-outline',
    tone: 'neutral',
    countIn: cyclesWhere(({ letter }) => letter?.state === 'opened'),
  },
  {
    name: 'drafts',
    icon: 'document-text-outline',
    tone: 'neutral',
    countIn: cyclesWhere(({ id }) => holdsLetterDraft(useDraftStore.getState(), id)),
  },
  {
    name: 'reviews',
    icon: 'checkmark-circle-outline',
    tone: 'neutral',
    countIn: cyclesWhere(({ review }) => review !== null),
  },
  {
    name: 'notes',
    icon: 'chatbox-outline',
    tone: 'neutral',
    countIn: (decision: Decision) => notesOf(decision).length,
  },
] as const;

interface DeleteDecisionSheetProps {
  decision: Decision;
  onDeleted: () => void;
  onClose: () => void;
}

/** Names everything that would go with the decision. It is open for as long as it is drawn. */
export default function DeleteDecisionSheet({
  decision,
  onDeleted,
  onClose,
}: DeleteDecisionSheetProps): ReactNode {
  const { t } = useI18n();

  function handleDeleted(): void {
    showToast(t('decision.remove.done'));
    onDeleted();
  }

  return (
    <ActionSheet
      title={t('decision.remove.title')}
      confirm={t('decision.remove.confirm')}
      danger
      action={() => deleteDecision(decision.id)}
      onDone={handleDeleted}
      onClose={onClose}
    >
      <Text>{t('decision.remove.body', { title: decision.title })}</Text>
      {LOSSES.map(({ name, icon, tone, countIn }) => {
        const count = countIn(decision);
        return (
          count > 0 && (
            <Banner key={name} icon={icon} tone={tone} message={t(`decision.remove.${name}`, { count })} />
          )
        );
      })}
    </ActionSheet>
  );
}
