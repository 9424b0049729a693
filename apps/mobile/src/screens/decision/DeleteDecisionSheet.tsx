import { hasSealedLetter, isEmptyLetter, type Cycle, type Decision, type Refusal } from '@journal/core';
import { useState, type ReactNode } from 'react';

import { Banner, Sheet, Text } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useI18n } from '@/i18n/useI18n';
import { getDraft } from '@/stores/drafts/draftStore';
import { deleteDecision } from '@/stores/journal/decisionActions';
import { showToast } from '@/stores/toastStore';

const LOSSES = [
  { name: 'sealed', icon: 'mail', tone: 'accent', holds: hasSealedLetter },
  {
    name: 'opened',
    icon: 'mail-open-outline',
    tone: 'neutral',
    holds: (cycle: Cycle) => cycle.letter?.state === 'opened',
  },
  { name: 'drafts', icon: 'document-text-outline', tone: 'neutral', holds: hasLetterDraft },
  {
    name: 'reviews',
    icon: 'checkmark-circle-outline',
    tone: 'neutral',
    holds: (cycle: Cycle) => cycle.review !== null,
  },
] as const;

function hasLetterDraft(cycle: Cycle): boolean {
  const draft = getDraft('letter', cycle.id);
  return draft !== undefined && !isEmptyLetter(draft.content);
}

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
  const words = useI18n();
  const { t } = words;
  const [busy, run] = useBusy();
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  async function handleDelete(): Promise<void> {
    const deleted = await deleteDecision(decision.id);
    if (!deleted.ok) return setRefusal(deleted.refusal);
    showToast(t('decision.remove.done'));
    onDeleted();
  }

  return (
    <Sheet
      visible
      title={t('decision.remove.title')}
      primary={{
        label: t('decision.remove.confirm'),
        variant: 'danger',
        busy,
        onPress: () => run(handleDelete),
      }}
      secondary={{ label: t('common.cancel'), onPress: onClose }}
      error={refusal && words.refusal(refusal)}
      onClose={onClose}
    >
      <Text>{t('decision.remove.body', { title: decision.title })}</Text>
      {LOSSES.map(({ name, icon, tone, holds }) => {
        const count = decision.cycles.filter(holds).length;
        return (
          count > 0 && (
            <Banner key={name} icon={icon} tone={tone} message={t(`decision.remove.${name}`, { count })} />
          )
        );
      })}
    </Sheet>
  );
}
