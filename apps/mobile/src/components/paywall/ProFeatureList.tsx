import { LIMITS, PLANS, type ProFeature } from '@journal/core';
import type { ReactNode } from 'react';

import { MenuGroup, MenuRow, type IconName } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import type { Tone } from '@/theme';

const LOOKS: Record<ProFeature, { icon: IconName; tone: Tone }> = {
  customCycles: { icon: 'calendar-outline', tone: 'action' },
  extraReminders: { icon: 'notifications-outline', tone: 'notice' },
  skins: { icon: 'color-palette-outline', tone: 'accent' },
  fullReports: { icon: 'stats-chart-outline', tone: 'info' },
  templates: { icon: 'documents-outline', tone: 'action' },
  appLock: { icon: 'lock-closed-outline', tone: 'notice' },
  richExports: { icon: 'share-outline', tone: 'info' },
  ritualWidgets: { icon: 'apps-outline', tone: 'accent' },
};

export default function ProFeatureList(): ReactNode {
  const { t } = useI18n();
  const cycles = {
    longestPreset: Math.max(...PLANS.pro.cyclePresets),
    longest: LIMITS.cycleDays.toLocaleString('en'),
  };

  return (
    <MenuGroup title={t('paywall.also')} footnote={t('paywall.keeping')}>
      {(Object.keys(LOOKS) as ProFeature[]).map((feature) => (
        <MenuRow
          key={feature}
          {...LOOKS[feature]}
          label={t(`paywall.features.${feature}.name`)}
          detail={t(`paywall.features.${feature}.detail`, cycles)}
        />
      ))}
    </MenuGroup>
  );
}
