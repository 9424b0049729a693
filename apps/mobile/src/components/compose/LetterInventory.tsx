import { countCharacters, isBlank, type LetterContent } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface LetterInventoryProps {
  content: LetterContent;
  /** Stands in for the count of photos while they are still being added. */
  adding: string | null;
}

/** What is going into the envelope. */
export default function LetterInventory({ content, adding }: LetterInventoryProps): ReactNode {
  const { t } = useI18n();
  const { text, photos, voice } = content;
  const items: [IconName, string | false | null][] = [
    ['create-outline', !isBlank(text) && t('compose.confirm.characters', { count: countCharacters(text) })],
    ['image-outline', adding ?? (photos.length > 0 && t('letterBox.photos', { count: photos.length }))],
    ['mic-outline', voice && t('compose.confirm.seconds', { count: voice.seconds })],
  ];

  return (
    <View aria-live="polite" className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
      {items.map(
        ([icon, words]) =>
          words && (
            <View key={icon} className="max-w-full flex-row items-center gap-1.5">
              <Icon name={icon} size={16} color="muted" />
              <Text variant="label" className="shrink tabular-nums">
                {words}
              </Text>
            </View>
          ),
      )}
    </View>
  );
}
