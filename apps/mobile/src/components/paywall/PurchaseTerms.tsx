import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface PurchaseTermsProps {
  /** False for a lifetime owner, to whom the renewal terms do not apply. */
  showsRenewal: boolean;
  /** True while buying lifetime would leave a subscription renewing. */
  warnsOfUpgrade: boolean;
  links: { name: 'terms' | 'privacy'; onPress: () => void }[];
}

export default function PurchaseTerms({
  showsRenewal,
  warnsOfUpgrade,
  links,
}: PurchaseTermsProps): ReactNode {
  const { t } = useI18n();

  return (
    <View className="gap-2 px-1">
      {showsRenewal && <Text variant="caption">{t('paywall.renewal')}</Text>}
      {warnsOfUpgrade && <Text variant="caption">{t('paywall.upgrade')}</Text>}
      <View className="flex-row flex-wrap justify-center">
        {links.map(({ name, onPress }) => (
          <Button
            key={name}
            role="link"
            variant="quiet"
            size="small"
            label={t(`paywall.links.${name}`)}
            onPress={onPress}
            className="max-w-full"
          />
        ))}
      </View>
    </View>
  );
}
