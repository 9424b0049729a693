import type { Day } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Envelope } from '@/components/envelope';
import { Sheet, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import type { Skin } from '@/theme/skins';

interface SealSheetProps {
  visible: boolean;
  skin: Skin;
  dueDate: Day;
  busy: boolean;
  error: string | null;
  onSeal: () => void;
  onClose: () => void;
}

export default function SealSheet({
  visible,
  skin,
  dueDate,
  busy,
  error,
  onSeal,
  onClose,
}: SealSheetProps): ReactNode {
  const { t, day } = useI18n();
  const handleClose = (): void => {
    if (!busy) onClose();
  };

  return (
    <Sheet
      visible={visible}
      title={t('compose.confirm.title')}
      error={error}
      onClose={handleClose}
      primary={{ label: t('compose.confirm.seal'), busy, onPress: onSeal }}
      secondary={{ label: t('compose.confirm.notYet'), onPress: handleClose }}
    >
      <View className="items-center py-2">
        <Envelope skin={skin} width={168} />
      </View>
      <Text className="text-center">{t('compose.confirm.promise', { date: day(dueDate, 'weekday') })}</Text>
    </Sheet>
  );
}
