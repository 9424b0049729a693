import type { Label, RivalEdit } from '@journal/core';
import type { ReactNode } from 'react';

import { Card, Section, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import DecisionBadges from './DecisionBadges';
import DecisionHeading from './DecisionHeading';
import FieldsView from './FieldsView';

interface RivalEditsProps {
  edits: RivalEdit[];
  tags: Label[];
  emotions: Label[];
  hideExpectation: boolean;
}

export default function RivalEdits({ edits, tags, emotions, hideExpectation }: RivalEditsProps): ReactNode {
  const { t } = useI18n();
  if (edits.length === 0) return null;
  return (
    <Section title={t('decision.detail.rivalTitle')}>
      <Text variant="meta">{t('decision.detail.rivalNote')}</Text>
      {edits.map(({ fields }, place) => (
        <Card key={place} className="gap-4 border-dashed border-line-strong">
          <DecisionHeading minor title={fields.title}>
            <DecisionBadges fields={fields} tags={tags} />
          </DecisionHeading>
          <FieldsView fields={fields} emotions={emotions} hideExpectation={hideExpectation} />
        </Card>
      ))}
    </Section>
  );
}
