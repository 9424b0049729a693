import { firstCharacters, LIMITS } from '@journal/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { selectDraft, useDraftStore } from '@/stores/drafts/draftStore';

/** Leads back to a new decision that was never saved. Draws nothing where there is none. */
export default function DecisionDraftRow(): ReactNode {
  const { t } = useI18n();
  const title = useDraftStore((state) => selectDraft(state, 'new')?.fields.title.trim());
  if (title === undefined) return null;
  return (
    <Row
      icon="document-text-outline"
      title={t('decision.form.draftRow')}
      meta={firstCharacters(title, LIMITS.titleCharacters) || t('decision.form.draftRowDetail')}
      onPress={() => router.push('/decision/new')}
    />
  );
}
