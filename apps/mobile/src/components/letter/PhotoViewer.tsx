import type { Photo } from '@journal/core';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Zoomable } from '@/components/motion';
import { IconButton, Overlay, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import StoredPhoto from './StoredPhoto';

interface PhotoViewerProps {
  decisionId: string;
  photos: readonly Photo[];
  index: number;
  onShow: (index: number) => void;
  /** Left out for a draft. */
  onShare?: (photo: Photo) => void;
  onClose: () => void;
}

export default function PhotoViewer({
  decisionId,
  photos,
  index,
  onShow,
  onShare,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  const photo = photos[index];
  if (!photo) return null;

  const title = t('letterBox.paper.photo', { number: index + 1, total: photos.length });
  const handleStep = (step: number): void => onShow((index + step + photos.length) % photos.length);
  const missing = (
    <Text className="m-auto px-6 text-center text-white">{t('letterBox.paper.photoMissing')}</Text>
  );

  return (
    <Overlay label={title} onClose={onClose}>
      <StatusBar style="light" />
      <View className="flex-1 bg-black" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <View className="flex-row justify-end gap-1 p-2">
          {onShare && (
            <IconButton
              icon="share-outline"
              tint="white"
              label={t('compose.reading.sharePhoto')}
              onPress={() => onShare(photo)}
            />
          )}
          <IconButton icon="close" tint="white" label={t('common.close')} onPress={onClose} />
        </View>
        <Zoomable key={photo.file} picture={photo} label={title} onSwipe={handleStep}>
          <StoredPhoto sharp decisionId={decisionId} photo={photo} fit="contain" missing={missing} />
        </Zoomable>
        <View className="min-h-15 flex-row items-center justify-center gap-4 p-2">
          {photos.length > 1 && (
            <>
              <IconButton
                repeats
                icon="chevron-back"
                tint="white"
                label={t('letterBox.paper.previous')}
                onPress={() => handleStep(-1)}
              />
              <Text variant="label" aria-live="polite" className="shrink tabular-nums text-white">
                {title}
              </Text>
              <IconButton
                repeats
                icon="chevron-forward"
                tint="white"
                label={t('letterBox.paper.next')}
                onPress={() => handleStep(1)}
              />
            </>
          )}
        </View>
      </View>
    </Overlay>
  );
}
