import type { SubscriptionNotice } from '@journal/core';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface SubscriptionStatusProps {
  notice: SubscriptionNotice;
  /** Absent in a browser, which has no store page to open. */
  onManage?: () => void;
}

export default function SubscriptionStatus({ notice, onManage }: SubscriptionStatusProps): ReactNode {
  const { t, day } = useI18n();
  const message = notice.day
    ? t(`paywall.subscription.dated.${notice.kind}`, { date: day(notice.day) })
    : t(`paywall.subscription.${notice.kind}`);
  const manage = onManage && notice.kind !== 'ended';

  return (
    <Banner
      tone={notice.kind === 'unneeded' ? 'notice' : 'info'}
      icon="calendar-outline"
      message={message}
      action={manage ? { label: t('paywall.links.manage'), onPress: onManage } : undefined}
    />
  );
}
