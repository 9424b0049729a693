import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MenuGroup, MenuRow, Section } from '@/components/ui';
import { useLimits } from '@/hooks/usePlan';
import { useI18n } from '@/i18n/useI18n';

const PAGES = [
  { id: 'full', icon: 'layers-outline', tone: 'info' },
  { id: 'charts', icon: 'bar-chart-outline', tone: 'action' },
  { id: 'reports', icon: 'newspaper-outline', tone: 'notice' },
  { id: 'yearbook', icon: 'book-outline', tone: 'accent' },
] as const;

export default function ProLinks(): ReactNode {
  const { t } = useI18n();
  const { fullReports } = useLimits();
  return (
    <Section title={t('insights.more')}>
      <MenuGroup>
        {PAGES.map(({ id, icon, tone }) => {
          const [label, detail] = [t(`insights.pages.${id}.title`), t(`insights.pages.${id}.detail`)];
          return (
            <MenuRow
              key={id}
              icon={icon}
              tone={tone}
              label={label}
              detail={detail}
              pro={!fullReports}
              onPress={() => router.push(fullReports ? `/insights/${id}` : '/paywall')}
            />
          );
        })}
      </MenuGroup>
    </Section>
  );
}
