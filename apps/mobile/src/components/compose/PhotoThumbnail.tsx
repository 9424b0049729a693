import type { Photo } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StoredPhoto } from '@/components/letter';
import { Icon, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import type { Paper } from '@/theme/skins';

interface PhotoThumbnailProps {
  decisionId: string;
  photo: Photo;
  number: number;
  total: number;
  paper: Paper;
  onPress: () => void;
  onRemove: () => void;
}

export default function PhotoThumbnail({
  decisionId,
  photo,
  number,
  total,
  paper,
  onPress,
  onRemove,
}: PhotoThumbnailProps): ReactNode {
  const { t } = useI18n();
  const missing = (
    <View className="flex-1 items-center justify-center" style={{ backgroundColor: paper.sheet }}>
      <Text variant="caption" className="text-center" style={{ color: paper.faded }}>
        {t('compose.photos.missing')}
      </Text>
    </View>
  );

  return (
    <View className="aspect-square w-1/3 p-1.5">
      <Touchable
        aria-label={t('letterBox.paper.photo', { number, total })}
        onPress={onPress}
        className="flex-1 rounded-[2px] bg-white p-1"
        style={{ boxShadow: '0 1px 4px rgba(30, 20, 8, 0.3)' }}
      >
        <StoredPhoto decisionId={decisionId} photo={photo} fit="cover" missing={missing} />
      </Touchable>
      <Touchable
        aria-label={t('compose.photos.remove', { number })}
        onPress={onRemove}
        className="absolute -right-1.5 -top-1.5 size-11 items-end rounded-full p-1.5"
      >
        <View
          className="size-6 items-center justify-center rounded-full"
          style={{ backgroundColor: paper.ink }}
        >
          <Icon name="close" size={15} tint={paper.sheet} />
        </View>
      </Touchable>
    </View>
  );
}
