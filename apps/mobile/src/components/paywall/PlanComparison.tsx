import { PLANS, type PlanLimits } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useLargeText } from '@/hooks/useLargeText';
import { useI18n } from '@/i18n/useI18n';
import { cn } from '@/theme';

const COMPARED = [
  'decisions',
  'cyclesPerDecision',
  'letterCharacters',
  'letterPhotos',
  'voiceSeconds',
  'ownLabels',
] as const satisfies (keyof PlanLimits)[];

// At large sizes a name takes a line of its own: a browser wraps by rem, and a phone is told by its font scale.
const COLUMNS = {
  regular: { name: 'grow basis-[8.5rem]', basic: 'w-[3.5rem]', pro: 'w-[5rem]' },
  large: { name: 'basis-full', basic: 'w-2/5', pro: 'w-1/2' },
};

export default function PlanComparison(): ReactNode {
  const { t } = useI18n();
  const columns = COLUMNS[useLargeText() ? 'large' : 'regular'];
  const amount = (limit: number): string =>
    Number.isFinite(limit) ? limit.toLocaleString('en') : t('paywall.unlimited');

  return (
    <View className="overflow-hidden rounded-card border border-line bg-card">
      <View aria-hidden className="flex-row justify-end">
        <Text variant="label" className={cn('py-2.5 text-center text-muted', columns.basic)}>
          {t('paywall.basic')}
        </Text>
        <Text variant="label" className={cn('bg-action-tint py-2.5 text-center text-action', columns.pro)}>
          {t('common.pro')}
        </Text>
      </View>
      {COMPARED.map((limit) => {
        const name = t(`paywall.limits.${limit}`);
        const basic = amount(PLANS.basic[limit]);
        const pro = amount(PLANS.pro[limit]);
        return (
          <View
            key={limit}
            accessible
            role="group"
            aria-label={t('paywall.compared', { name, basic, pro })}
            className="flex-row flex-wrap justify-end border-t border-line"
          >
            <Text variant="meta" className={cn('shrink self-center py-2.5 pl-4 text-ink', columns.name)}>
              {name}
            </Text>
            <Text variant="meta" className={cn('self-center text-center tabular-nums', columns.basic)}>
              {basic}
            </Text>
            <View className={cn('justify-center bg-action-tint px-1 py-2.5', columns.pro)}>
              <Text variant="label" className="text-center tabular-nums text-action">
                {pro}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
