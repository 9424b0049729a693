import type { Photo } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StoredPhoto } from '@/components/letter';
import { Button, EmptyState, Sheet } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface PhotoSheetProps {
  decisionId: string;
  photos: readonly Photo[];
  file: string;
  error: string | null;
  onMove: (step: number) => void;
  onClose: () => void;
}

/** One of a draft's photos, whole, with the means to move it among the others. */
export default function PhotoSheet({
  decisionId,
  photos,
  file,
  error,
  onMove,
  onClose,
}: PhotoSheetProps): ReactNode {
  const { t } = useI18n();
  const number = photos.findIndex((photo) => photo.file === file) + 1;
  const photo = photos[number - 1];
  if (!photo) return null;
  const missing = <EmptyState icon="image-outline" message={t('letterBox.paper.photoMissing')} />;

  return (
    <Sheet
      visible
      title={t('letterBox.paper.photo', { number, total: photos.length })}
      error={error}
      onClose={onClose}
      primary={{ label: t('common.done'), onPress: onClose }}
    >
      <StoredPhoto decisionId={decisionId} photo={photo} fit="contain" missing={missing}>
        {(picture) => <View className="h-72 overflow-hidden rounded-card bg-sunken">{picture}</View>}
      </StoredPhoto>
      {photos.length > 1 && (
        <View className="flex-row flex-wrap gap-3">
          <Button
            variant="secondary"
            size="small"
            icon="arrow-back"
            label={t('compose.photos.earlier')}
            disabled={number === 1}
            onPress={() => onMove(-1)}
            className="max-w-full grow"
          />
          <Button
            variant="secondary"
            size="small"
            icon="arrow-forward"
            label={t('compose.photos.later')}
            disabled={number === photos.length}
            onPress={() => onMove(1)}
            className="max-w-full grow"
          />
        </View>
      )}
    </Sheet>
  );
}
