import type { Offer, PurchaseKind } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useWords } from '@/i18n/useWords';

interface OfferButtonsProps {
  offers: Offer[];
  /** The one that the store is working on. */
  buying: PurchaseKind | null;
  onBuy: (kind: PurchaseKind) => void;
}

export default function OfferButtons({ offers, buying, onBuy }: OfferButtonsProps): ReactNode {
  const { t } = useWords();

  return (
    <View className="flex-row flex-wrap gap-2">
      {offers.map(({ kind, price }) => (
        <View key={kind} className="max-w-full grow gap-1">
          <Button
            variant={kind === 'lifetime' ? 'primary' : 'tinted'}
            label={t(`paywall.buy.${kind}`)}
            busy={buying === kind}
            onPress={() => onBuy(kind)}
          />
          {price !== null && (
            <Text variant="caption" className="text-center">
              {price}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
