import type { ShareCard } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import type { Paper } from '@/theme/skins';

import CardText from './CardText';

export default function CardDates({ card, paper }: { card: ShareCard; paper: Paper }): ReactNode {
  const { t, day } = useI18n();
  return (
    <View
      className="flex-row"
      style={{ paddingVertical: 12, borderTopWidth: 1, borderBottomWidth: 1, borderColor: paper.line }}
    >
      {(['from', 'to'] as const).map((end) => (
        <View
          key={end}
          accessible
          className="flex-1"
          style={{ gap: 2, borderLeftWidth: end === 'to' ? 1 : 0, borderColor: paper.line }}
        >
          <CardText kind="label" paper={paper} tone="faded" centred>
            {t(`share.${card.occasion}.${end}`)}
          </CardText>
          <CardText kind="passage" paper={paper} centred>
            {day(card[end])}
          </CardText>
        </View>
      ))}
    </View>
  );
}
