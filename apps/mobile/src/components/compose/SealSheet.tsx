import type { Day, LetterContent } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Envelope } from '@/components/envelope';
import { Sheet, Text } from '@/components/ui';
import { useShortScreen } from '@/hooks/useShortScreen';
import { useI18n } from '@/i18n/useI18n';
import type { Skin } from '@/theme/skins';

import LetterInventory from './LetterInventory';

interface SealSheetProps {
  skin: Skin;
  dueDate: Day;
  content: LetterContent;
  /** How far an import of photos has come, while there is one. */
  adding: string | null;
  busy: boolean;
  error: string | null;
  onSeal: () => void;
  onClose: () => void;
}

export default function SealSheet({
  skin,
  dueDate,
  content,
  adding,
  busy,
  error,
  onSeal,
  onClose,
}: SealSheetProps): ReactNode {
  const { t, day } = useI18n();
  const roomy = !useShortScreen();

  return (
    <Sheet
      visible
      title={t('compose.confirm.title')}
      error={error}
      onClose={onClose}
      primary={{ label: t('compose.confirm.seal'), busy, onPress: onSeal }}
      secondary={{ label: t('compose.confirm.notYet'), onPress: onClose }}
    >
      {roomy && (
        <View className="items-center py-2">
          <Envelope skin={skin} width={168} />
        </View>
      )}
      <Text className="text-center">{t('compose.confirm.promise', { date: day(dueDate, 'weekday') })}</Text>
      <LetterInventory content={content} adding={adding} />
    </Sheet>
  );
}
