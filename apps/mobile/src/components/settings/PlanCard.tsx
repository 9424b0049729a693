import type { Entitlement, PlanLimits } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconDisc, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface PlanCardProps {
  source: Entitlement['source'];
  limits: PlanLimits;
  decisionCount: number;
  onPress: () => void;
}

export default function PlanCard({ source, limits, decisionCount, onPress }: PlanCardProps): ReactNode {
  const { t } = useI18n();
  const basic = source === 'none';
  const title = t(basic ? 'settings.plan.get' : 'paywall.held');
  const overLimit = decisionCount > limits.decisions;
  const status = t(overLimit ? 'paywall.overLimit' : `settings.plan.${source}`, {
    used: decisionCount,
    limit: limits.decisions,
  });

  return (
    <Touchable
      aria-label={`${title}, ${status}`}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-hero border border-line bg-card p-4"
    >
      <IconDisc icon={basic ? 'infinite' : 'checkmark'} tone="action" />
      <View className="flex-1">
        <Text variant="subheading">{title}</Text>
        <Text variant="meta" className="tabular-nums">
          {status}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="hint" />
    </Touchable>
  );
}
