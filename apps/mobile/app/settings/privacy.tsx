import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconDisc, MenuGroup, MenuRow, Screen, Text } from '@/components/ui';
import type english from '@/i18n/en/privacy';
import { useI18n } from '@/i18n/useI18n';
import { BILLING_LINKS } from '@/lib/billing/billingLinks';
import { openWebPage } from '@/screens/paywall/openWebPage';
import { goBack } from '@/screens/shell/navigation';

const LINKS = (['privacy', 'terms'] as const).flatMap((name) => {
  const url = BILLING_LINKS[name];
  return url ? { name, url } : [];
});

/** The whole policy is in the app, so that it can be read offline. */
export default function PrivacyRoute(): ReactNode {
  const { t } = useI18n();
  const sections: typeof english.sections = t('privacy.sections', { returnObjects: true });

  return (
    <Screen title={t('privacy.title')} onBack={() => goBack('/settings')}>
      <View className="items-center gap-2">
        <IconDisc icon="shield-checkmark-outline" tone="action" size="hero" />
        <Text variant="title" level={2} className="mt-1 text-center">
          {t('privacy.headline')}
        </Text>
        <Text className="text-center text-muted">{t('privacy.summary')}</Text>
      </View>

      <MenuGroup>
        {Object.values(sections).map(({ heading, text }) => (
          <View key={heading} className="gap-1 p-4">
            <Text variant="strong" level={2}>
              {heading}
            </Text>
            <Text variant="meta">{text}</Text>
          </View>
        ))}
      </MenuGroup>

      {LINKS.length > 0 && (
        <MenuGroup>
          {LINKS.map(({ name, url }) => (
            <MenuRow
              key={name}
              icon="open-outline"
              label={t(`paywall.links.${name}`)}
              onPress={() => openWebPage(url)}
            />
          ))}
        </MenuGroup>
      )}
    </Screen>
  );
}
