import { dayOfDecision, daysWrittenLate, formerDecision, type Decision } from '@journal/core';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  DecisionBadges,
  DecisionHeading,
  FieldsView,
  FoldedExpectation,
  hasDetails,
} from '@/components/decision';
import { InlineButton } from '@/components/form';
import { Card, Text } from '@/components/ui';
import { useFocusOnRemoval } from '@/hooks/useFocusOnRemoval';
import { useDecisions } from '@/hooks/useJournal';
import { useLabels } from '@/hooks/useLabels';
import { useI18n } from '@/i18n/useI18n';

import { useFoldedExpectation } from './useFoldedExpectation';

interface DecisionSummaryProps {
  decision: Decision;
  /** Between the title and the rest. */
  children: ReactNode;
  onEdit: () => void;
}

/** The title, then what was chosen and why. */
export default function DecisionSummary({ decision, children, onEdit }: DecisionSummaryProps): ReactNode {
  const { t, day } = useI18n();
  const tags = useLabels('tag');
  const emotions = useLabels('emotion');
  const decisions = useDecisions();
  const former = useMemo(() => formerDecision(decisions, decision.id), [decisions, decision.id]);
  const { folded, unfold } = useFoldedExpectation(decision);
  const written = useFocusOnRemoval(Number(folded));
  const late = daysWrittenLate(decision);
  const predictedAgain = decision.cycles.some(({ expectation }) => expectation.fresh);
  const decided = t('decision.form.decidedOn', { date: day(dayOfDecision(decision)) });

  return (
    <View className="gap-3">
      <DecisionHeading title={decision.title}>
        <Text variant="meta">
          {late > 0 ? `${decided} · ${t('decision.detail.writtenLater', { count: late })}` : decided}
        </Text>
        {former && (
          <InlineButton
            icon="shuffle"
            label={t('notes.follows', { title: former.title })}
            onPress={() => router.push(`/decision/${former.id}`)}
            className="-my-2"
          />
        )}
        <DecisionBadges fields={decision} tags={tags} />
      </DecisionHeading>
      {children}
      <View ref={written}>
        <Card>
          <FieldsView
            fields={decision}
            emotions={emotions}
            hideExpectation={folded}
            expectedOn={predictedAgain ? day(decision.createdOn) : undefined}
            cover={<FoldedExpectation onUnfold={unfold} />}
          />
          {!hasDetails(decision) && (
            <View className="-mb-3">
              <Text variant="meta">{t('decision.detail.onlyTitle')}</Text>
              <InlineButton icon="create-outline" label={t('decision.detail.addDetails')} onPress={onEdit} />
            </View>
          )}
        </Card>
      </View>
    </View>
  );
}
