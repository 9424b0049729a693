import { hasSealedLetter, type CycleEntry } from '@journal/core';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

export interface DueActionsProps {
  due: readonly CycleEntry[];
  onOpen: (entry: CycleEntry) => void;
  onReviewAll: () => void;
}

/** One thing due is named and opened by itself. Several go through the batch. */
export default function DueActions({ due, onOpen, onReviewAll }: DueActionsProps): ReactNode {
  const { t } = useI18n();
  const reviewAll = { label: t('today.reviewAll'), onPress: onReviewAll };
  const [only] = due;
  if (!only || due.length > 1) return <Button {...reviewAll} />;

  return (
    <>
      <Button
        label={t(hasSealedLetter(only.cycle) ? 'today.hero.openLetter' : 'today.hero.writeReview')}
        onPress={() => onOpen(only)}
      />
      <Button {...reviewAll} variant="quiet" size="small" className="-mb-3" />
    </>
  );
}
