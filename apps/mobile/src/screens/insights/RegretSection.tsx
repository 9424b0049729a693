import type { ReviewedEntry } from '@journal/core';
import { regretList } from '@journal/core/insights';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { Button, Card, Section, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import RegretRow from './RegretRow';

const REGRETS_SHOWN = 3;

export default function RegretSection({ reviewed }: { reviewed: ReviewedEntry[] }): ReactNode {
  const { t } = useI18n();
  const regrets = useMemo(() => regretList(reviewed), [reviewed]);
  return (
    <Section title={t('insights.regrets.title')}>
      {regrets.length === 0 ? (
        <Card>
          <Text variant="meta">{t('insights.regrets.empty')}</Text>
        </Card>
      ) : (
        <Text variant="meta" className="-mt-2">
          {t('insights.regrets.rule')}
        </Text>
      )}
      {regrets.slice(0, REGRETS_SHOWN).map((entry) => (
        <RegretRow key={entry.cycle.id} entry={entry} />
      ))}
      {regrets.length > REGRETS_SHOWN && (
        <Button
          variant="secondary"
          size="small"
          label={t('insights.regrets.all', { total: regrets.length })}
          onPress={() => router.push('/insights/regrets')}
        />
      )}
    </Section>
  );
}
