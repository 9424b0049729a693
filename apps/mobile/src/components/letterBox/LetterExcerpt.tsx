import { isBlank, type OpenedLetter } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SerifText } from '@/components/letter';
import { Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import type { Paper } from '@/theme/skins';

interface LetterExcerptProps {
  letter: OpenedLetter;
  paper: Paper;
  onPress: () => void;
}

/** The first lines of an opened letter on a slip of its paper, and what came with them. */
export default function LetterExcerpt({ letter, paper, onPress }: LetterExcerptProps): ReactNode {
  const { t, day } = useI18n();
  const { text, photos, voice } = letter.content;
  const enclosed = [
    photos.length > 0 && t('letterBox.photos', { count: photos.length }),
    voice && t('letterBox.voice'),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      accessibilityHint={t('letterBox.readAgain')}
      onPress={onPress}
      className="gap-1.5 rounded-[3px] border px-4 py-3"
      style={{ backgroundColor: paper.sheet, borderColor: paper.line }}
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" className="shrink" style={{ color: paper.faded }}>
          {t('letterBox.youWrote', { date: day(letter.sealedOn) })}
        </Text>
        {!isBlank(text) && enclosed !== '' && (
          <Text variant="caption" className="shrink" style={{ color: paper.faded }}>
            {enclosed}
          </Text>
        )}
      </View>
      <SerifText color={paper.ink} numberOfLines={3} className="leading-[1.625rem]">
        {isBlank(text) ? enclosed : text.trim().replace(/\s*\n\s*/g, ' ')}
      </SerifText>
    </Touchable>
  );
}
