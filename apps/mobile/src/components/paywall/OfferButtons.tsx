import type { Offer, PurchaseKind } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface OfferButtonsProps {
  offers: Offer[];
  /** The one that the store is working on. */
  buying: PurchaseKind | null;
  onBuy: (kind: PurchaseKind) => void;
}

export default function OfferButtons({ offers, buying, onBuy }: OfferButtonsProps): ReactNode {
  const { t } = useI18n();

  function priceLine({ kind, price, period }: Offer): string {
    const once = kind === 'lifetime' && t('paywall.once');
    const repeating =
      period &&
      t(`paywall.${period.count === 1 ? 'each' : 'every'}.${period.unit}`, { length: period.count });
    return [price, once || repeating].filter(Boolean).join(' · ');
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {offers.map((offer) => (
        <View key={offer.kind} className="max-w-full grow basis-[8.5rem] gap-1">
          <Button
            variant={offer.kind === 'lifetime' ? 'primary' : 'tinted'}
            label={t(`paywall.buy.${offer.kind}`)}
            accessibilityHint={priceLine(offer)}
            busy={buying === offer.kind}
            onPress={() => onBuy(offer.kind)}
            className="px-3"
          />
          <Text variant="label" className="text-center tabular-nums">
            {priceLine(offer)}
          </Text>
        </View>
      ))}
    </View>
  );
}
