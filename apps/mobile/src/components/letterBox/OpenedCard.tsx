import type { OpenedEntry } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Envelope } from '@/components/envelope';
import { Button, Card, Text } from '@/components/ui';
import { cycleNameAmongOthers } from '@/i18n/cycleName';
import { useI18n } from '@/i18n/useI18n';
import { useScheme } from '@/theme';
import type { Skin } from '@/theme/skins';

import CycleCaption from './CycleCaption';
import LetterExcerpt from './LetterExcerpt';

interface OpenedCardProps {
  entry: OpenedEntry;
  skin: Skin;
  onRead: () => void;
  onReplay: () => void;
}

export default function OpenedCard({ entry, skin, onRead, onReplay }: OpenedCardProps): ReactNode {
  const words = useI18n();
  const { t, day } = words;
  const { decision, letter } = entry;
  const title = [decision.title, cycleNameAmongOthers(entry, words)].filter(Boolean).join(', ');
  const paper = skin.paper[useScheme()];
  const named = (action: string): { label: string; 'aria-label': string } => ({
    label: action,
    'aria-label': t('letterBox.about', { action, title }),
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
          <CycleCaption entry={entry} />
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
