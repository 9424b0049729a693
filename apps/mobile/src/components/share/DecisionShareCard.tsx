import { daysBetween, fitsIn, type ShareCard } from '@journal/core';
import type { ReactNode, Ref } from 'react';
import { View, type HostInstance } from 'react-native';

import { Envelope } from '@/components/envelope';
import { cycleName } from '@/i18n/cycleName';
import { useI18n } from '@/i18n/useI18n';
import { useScheme } from '@/theme';
import type { Skin } from '@/theme/skins';

import CardDates from './CardDates';
import CardFrame from './CardFrame';
import CardPassage from './CardPassage';
import CardPhoto from './CardPhoto';
import CardText from './CardText';
import { passageLabel } from './passageLabel';

const SHORT_TITLE = 40;

/** Four photos make a square; others fill rows of up to three. */
const columnsFor = (photos: number): number => (photos === 4 ? 2 : Math.min(photos, 3));

interface DecisionShareCardProps {
  ref: Ref<HostInstance>;
  decisionId: string;
  card: ShareCard;
  skin: Skin;
  onPhotoSettled(file: string): void;
}

export default function DecisionShareCard({
  ref,
  decisionId,
  card,
  skin,
  onPhotoSettled,
}: DecisionShareCardProps): ReactNode {
  const words = useI18n();
  const { t } = words;
  const paper = skin.paper[useScheme()];
  const { occasion, passages, photos } = card;

  return (
    <CardFrame ref={ref} paper={paper}>
      {card.envelope && (
        <View className="items-center">
          <Envelope
            skin={skin}
            width={card.envelope === 'sealed' ? 176 : 120}
            opened={card.envelope === 'opened'}
          />
        </View>
      )}
      <View style={{ gap: 8 }}>
        <CardText kind="label" paper={paper} tone="accent" centred>
          {t(`share.${occasion}.headline`, { count: daysBetween(card.from, card.to) })}
        </CardText>
        <CardText kind={fitsIn(card.title, SHORT_TITLE) ? 'title' : 'longTitle'} paper={paper} centred>
          {card.title}
        </CardText>
        {card.cycle && (
          <CardText kind="passage" paper={paper} tone="faded" centred>
            {cycleName(card.cycle, words)}
          </CardText>
        )}
      </View>
      <CardDates card={card} paper={paper} />
      {photos.length > 0 && (
        <View className="flex-row flex-wrap justify-center" style={{ margin: -2 }}>
          {photos.map((photo, index) => (
            <CardPhoto
              key={photo.file}
              decisionId={decisionId}
              photo={photo}
              label={t('share.photo', { number: index + 1 })}
              columns={columnsFor(photos.length)}
              onSettled={onPhotoSettled}
            />
          ))}
        </View>
      )}
      {passages.map(({ kind, text, cut }) => (
        <CardPassage
          key={kind}
          label={cut ? t('share.shortened', { label: passageLabel(kind, words) }) : passageLabel(kind, words)}
          text={text}
          paper={paper}
        />
      ))}
    </CardFrame>
  );
}
