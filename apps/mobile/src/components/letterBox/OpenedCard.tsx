import type { OpenedEntry } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Envelope } from '@/components/envelope';
import { Button, Card, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { useScheme } from '@/theme';
import type { Skin } from '@/theme/skins';

import LetterExcerpt from './LetterExcerpt';

interface OpenedCardProps {
  entry: OpenedEntry;
  skin: Skin;
  onRead: () => void;
  onReplay: () => void;
}

export default function OpenedCard({
  entry: { decision, letter },
  skin,
  onRead,
  onReplay,
}: OpenedCardProps): ReactNode {
  const { t, day } = useI18n();
  const paper = skin.paper[useScheme()];
  const named = (action: string): { label: string; 'aria-label': string } => ({
    label: action,
    'aria-label': t('letterBox.about', { action, title: decision.title }),
  });

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Envelope opened skin={skin} width={48} />
        <View className="flex-1">
          <Text variant="strong" level={2} numberOfLines={2}>
            {decision.title}
          </Text>
          <Text variant="meta">{t('letterBox.openedOn', { date: day(letter.openedOn) })}</Text>
        </View>
      </View>
      <LetterExcerpt letter={letter} paper={paper} onPress={onRead} />
      <View className="-mx-3 -my-2 flex-row flex-wrap justify-between">
        <Button
          {...named(t('letterBox.readAgain'))}
          variant="quiet"
          size="small"
          icon="reader-outline"
          onPress={onRead}
          className="max-w-full"
        />
        <Button
          {...named(t('letterBox.replay'))}
          variant="quiet"
          size="small"
          icon="refresh"
          onPress={onReplay}
          className="max-w-full"
        />
      </View>
    </Card>
  );
}
