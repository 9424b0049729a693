import { PLANS, type Refusal } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconDisc, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

const REASONS: Refusal[] = [{ code: 'needs-pro' }, { code: 'decision-cap', limit: PLANS.basic.decisions }];

interface PaywallHeroProps {
  pro: boolean;
  /** The code of the refusal that led here. It comes from a link, so it may be anything. */
  reason?: string;
}

export default function PaywallHero({ pro, reason }: PaywallHeroProps): ReactNode {
  const { t, refusal } = useI18n();
  const cause = REASONS.find(({ code }) => code === reason);
  const invitation = cause ? refusal(cause) : t('paywall.invitation');

  return (
    <View className="items-center gap-2">
      <IconDisc icon={pro ? 'checkmark' : 'infinite'} tone="action" size="hero" />
      <Text variant="title" level={2} className="mt-1 text-center">
        {t(pro ? 'paywall.held' : 'paywall.promise')}
      </Text>
      <Text className="text-center text-muted">{pro ? t('paywall.thanks') : invitation}</Text>
    </View>
  );
}
