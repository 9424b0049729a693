import type { Photo } from '@journal/core';
import { useRef, type ReactNode } from 'react';
import { ActivityIndicator, View, type HostInstance } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { moveFocusTo } from '@/lib/device/assistive';
import type { Paper } from '@/theme/skins';

import PhotoThumbnail from './PhotoThumbnail';

export interface PhotoProgress {
  number: number;
  total: number;
}

interface PhotoTrayProps {
  decisionId: string;
  photos: readonly Photo[];
  limit: number;
  progress: PhotoProgress | null;
  paper: Paper;
  onAdd: () => void;
  onOpen: (file: string) => void;
  onRemove: (file: string) => void;
}

export default function PhotoTray({
  decisionId,
  photos,
  limit,
  progress,
  paper,
  onAdd,
  onOpen,
  onRemove,
}: PhotoTrayProps): ReactNode {
  const { t } = useI18n();
  const addButton = useRef<HostInstance>(null);
  const room =
    photos.length > 0
      ? t('compose.photos.held', { held: photos.length, limit })
      : t('compose.photos.upTo', { count: limit });

  function handleRemove(file: string): void {
    moveFocusTo(addButton.current);
    onRemove(file);
  }

  return (
    <View className="gap-2">
      {photos.length > 0 && (
        <View className="-mx-1.5 flex-row flex-wrap">
          {photos.map(({ file }, index) => (
            <PhotoThumbnail
              key={file}
              decisionId={decisionId}
              file={file}
              number={index + 1}
              total={photos.length}
              paper={paper}
              onPress={() => onOpen(file)}
              onRemove={() => handleRemove(file)}
            />
          ))}
        </View>
      )}
      <View
        className="min-h-16.5 justify-center rounded-[33px] border py-2 pl-5.5 pr-16"
        style={{ borderColor: paper.line, backgroundColor: paper.sheet }}
      >
        <Text aria-hidden variant="label" style={{ color: paper.ink }}>
          {t('compose.photos.add')}
        </Text>
        <Text variant="caption" aria-live="polite" className="tabular-nums" style={{ color: paper.faded }}>
          {progress ? t('compose.photos.adding', { ...progress }) : room}
        </Text>
        <Touchable
          ref={addButton}
          aria-label={t('compose.photos.add')}
          aria-busy={progress !== null}
          onPress={onAdd}
          className="absolute inset-0 items-end justify-center rounded-[33px] pr-2"
        >
          <View
            className="size-12 items-center justify-center rounded-full border"
            style={{ borderColor: paper.accent }}
          >
            {progress ? (
              <ActivityIndicator aria-hidden color={paper.accent} />
            ) : (
              <Icon name="image-outline" size={22} tint={paper.accent} />
            )}
          </View>
        </Touchable>
      </View>
    </View>
  );
}
