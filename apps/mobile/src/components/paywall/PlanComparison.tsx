import { PLANS, type PlanLimits } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useWords } from '@/i18n/useWords';

const COMPARED = [
  'decisions',
  'cyclesPerDecision',
  'letterCharacters',
  'letterPhotos',
  'voiceSeconds',
  'ownLabels',
] as const satisfies (keyof PlanLimits)[];

export default function PlanComparison(): ReactNode {
  const { t } = useWords();
  const amount = (limit: number): string =>
    Number.isFinite(limit) ? limit.toLocaleString('en') : t('paywall.unlimited');

  return (
    <View className="overflow-hidden rounded-card border border-line bg-card">
      <View aria-hidden className="flex-row">
        <View className="w-[52%]" />
        <Text variant="label" className="w-[20%] py-2.5 text-center text-muted">
          {t('paywall.basic')}
        </Text>
        <Text variant="label" className="w-[28%] bg-action-tint py-2.5 text-center text-action">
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
            className="flex-row border-t border-line"
          >
            <Text variant="meta" className="w-[52%] self-center py-2.5 pl-4 text-ink">
              {name}
            </Text>
            <Text variant="meta" className="w-[20%] self-center text-center tabular-nums">
              {basic}
            </Text>
            <View className="w-[28%] justify-center bg-action-tint px-1">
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
