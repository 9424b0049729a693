import type { Entitlement } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

const LINKS = ['manage', 'terms', 'privacy'] as const;

interface PurchaseTermsProps {
  source: Entitlement['source'];
  links: Record<(typeof LINKS)[number], string | undefined>;
  onOpen: (url: string) => void;
}

export default function PurchaseTerms({ source, links, onOpen }: PurchaseTermsProps): ReactNode {
  const { t } = useI18n();

  return (
    <View className="gap-2 px-1">
      {source !== 'lifetime' && <Text variant="caption">{t('paywall.renewal')}</Text>}
      {source !== 'none' && <Text variant="caption">{t('paywall.upgrade')}</Text>}
      <View className="flex-row flex-wrap justify-center">
        {LINKS.map((name) => {
          const url = links[name];
          if (!url || (name === 'manage' && source === 'none')) return null;
          return (
            <Button
              key={name}
              role="link"
              variant="quiet"
              size="small"
              label={t(`paywall.links.${name}`)}
              onPress={() => onOpen(url)}
              className="max-w-full"
            />
          );
        })}
      </View>
    </View>
  );
}
