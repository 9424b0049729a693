import { subscriptionNotice, type PurchaseKind } from '@journal/core';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import {
  OfferButtons,
  PaywallHero,
  PlanComparison,
  ProFeatureList,
  PurchaseTerms,
  SubscriptionStatus,
} from '@/components/paywall';
import { Banner, Button, Screen, Text } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useI18n } from '@/i18n/useI18n';
import { BILLING_LINKS } from '@/lib/billing/billingLinks';
import { announcePurchaseEnd } from '@/screens/paywall/announcePurchaseEnd';
import { openWebPage } from '@/screens/paywall/openWebPage';
import { useOffers } from '@/screens/paywall/useOffers';
import { goBack } from '@/screens/shell/navigation';
import { useEntitlementStore } from '@/stores/billing/entitlementStore';
import { buyPro, restorePurchases, sellsForTest } from '@/stores/billing/purchaseActions';
import { useClockStore } from '@/stores/clockStore';

/** Choices that need more of the window than this would cover the page, so they scroll with it. */
const FOOTER_SHARE = 0.4;

const { terms, privacy, manage } = BILLING_LINKS;
// Only a build that is not for a store lacks the addresses. It still has the privacy text.
const LEGAL_LINKS = [
  ...(terms ? [{ name: 'terms' as const, onPress: () => openWebPage(terms) }] : []),
  {
    name: 'privacy' as const,
    onPress: () => (privacy ? openWebPage(privacy) : router.push('/settings/privacy')),
  },
];

export default function PaywallRoute(): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const entitlement = useEntitlementStore((state) => state.entitlement);
  const { pro, source } = entitlement;
  const notice = subscriptionNotice(entitlement, useClockStore());
  const [offers, retryOffers] = useOffers();
  const { height } = useWindowDimensions();
  const [choicesHeight, setChoicesHeight] = useState(0);
  const [busy, run] = useBusy();
  const [request, setRequest] = useState<PurchaseKind | 'restore'>('restore');

  function handleRequest(wanted: PurchaseKind | 'restore'): void {
    run(async () => {
      setRequest(wanted);
      const end = await (wanted === 'restore' ? restorePurchases() : buyPro(wanted));
      announcePurchaseEnd(end);
      const staysOpen = end === 'unreachable' || end === 'nothing-to-restore';
      // The user may have closed the Paywall while the store was slow.
      if (!staysOpen && navigation.isFocused()) goBack();
    });
  }

  const choices = source !== 'lifetime' && (
    <View className="gap-2" onLayout={({ nativeEvent }) => setChoicesHeight(nativeEvent.layout.height)}>
      {sellsForTest() && (
        <Text variant="caption" className="text-center">
          {t('paywall.testPurchase')}
        </Text>
      )}
      {offers === 'loading' && <ActivityIndicator aria-label={t('paywall.loading')} />}
      {offers === 'unreachable' && (
        <Banner
          icon="cloud-offline-outline"
          message={t('paywall.ends.unreachable')}
          action={{ label: t('common.retry'), onPress: retryOffers }}
        />
      )}
      {offers === 'no-store' && <Banner icon="storefront-outline" message={t('paywall.noStore')} />}
      {Array.isArray(offers) && (
        <OfferButtons
          offers={offers.filter(({ kind }) => kind !== source)}
          buying={busy && request !== 'restore' ? request : null}
          onBuy={handleRequest}
        />
      )}
      {Array.isArray(offers) && !pro && (
        <Text variant="caption" className="text-center">
          {t('paywall.renews')}
        </Text>
      )}
      <Button
        variant="quiet"
        size="small"
        label={t('paywall.restore')}
        busy={busy && request === 'restore'}
        onPress={() => handleRequest('restore')}
      />
    </View>
  );

  const tall = choicesHeight > height * FOOTER_SHARE;
  return (
    <Screen closes title={t('paywall.title')} onBack={goBack} footer={!tall && choices}>
      <PaywallHero pro={pro} reason={reason} />
      {notice && (
        <SubscriptionStatus notice={notice} onManage={manage ? () => openWebPage(manage) : undefined} />
      )}
      {tall && choices}
      <PlanComparison />
      <ProFeatureList />
      <PurchaseTerms
        showsRenewal={source !== 'lifetime'}
        warnsOfUpgrade={notice?.kind === 'renewing'}
        links={LEGAL_LINKS}
      />
    </Screen>
  );
}
