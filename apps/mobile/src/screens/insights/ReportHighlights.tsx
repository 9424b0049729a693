import { highlightsOf, reviewedIn, type Period } from '@journal/core/insights';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { Row } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import { useReviewed } from './useReviewed';

const LOOKS = {
  satisfaction: { icon: 'sunny-outline', tone: 'action' },
  regret: { icon: 'rainy-outline', tone: 'accent' },
} as const;

/** A period's best decision and its most regretted. They stay off the share card, which has no titles. */
export default function ReportHighlights({ period }: { period: Period }): ReactNode {
  const { t } = useI18n();
  const reviewed = useReviewed();
  const highlights = useMemo(() => highlightsOf(reviewedIn(reviewed, period)), [reviewed, period]);

  return (['satisfaction', 'regret'] as const).map((rating) => {
    const entry = highlights[rating];
    return (
      entry && (
        <Row
          key={rating}
          {...LOOKS[rating]}
          title={entry.decision.title}
          status={t(`reports.highlights.${rating}`)}
          meta={t(`insights.facts.${rating}`, { value: entry.review[rating] })}
          onPress={() => router.push(`/decision/${entry.decision.id}`)}
        />
      )
    );
  });
}
