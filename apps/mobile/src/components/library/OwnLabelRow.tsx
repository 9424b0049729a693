import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface OwnLabelRowProps {
  name: string;
  onRename: () => void;
  onDelete: () => void;
}

export default function OwnLabelRow({ name, onRename, onDelete }: OwnLabelRowProps): ReactNode {
  const { t } = useI18n();

  return (
    <View className="min-h-14 flex-row items-center py-1 pl-4 pr-1">
      <Text className="min-w-0 flex-1">{name}</Text>
      <IconButton icon="create-outline" size={20} label={t('library.rename', { name })} onPress={onRename} />
      <IconButton icon="trash-outline" size={20} label={t('library.delete', { name })} onPress={onDelete} />
    </View>
  );
}
