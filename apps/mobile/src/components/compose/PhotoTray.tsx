import type { Photo } from '@journal/core';
import { useRef, type ReactNode } from 'react';
import { ActivityIndicator, View, type HostInstance } from 'react-native';

import { Icon, IconButton, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { moveFocusTo } from '@/lib/device/assistive';
import { cn } from '@/theme';
import type { Paper } from '@/theme/skins';

import NoteLine from './NoteLine';
import PhotoThumbnail from './PhotoThumbnail';

interface PhotoTrayProps {
  decisionId: string;
  photos: readonly Photo[];
  /** How many there are room for, or how far an import has come. */
  status: string;
  busy: boolean;
  paper: Paper;
  onAdd: () => void;
  /** Left out where there is no camera. */
  onTake?: () => void;
  onOpen: (file: string) => void;
  onRemove: (file: string) => void;
  /** Left out while there is nothing to bring back. */
  onUndo?: () => void;
}

export default function PhotoTray({
  decisionId,
  photos,
  status,
  busy,
  paper,
  onAdd,
  onTake,
  onOpen,
  onRemove,
  onUndo,
}: PhotoTrayProps): ReactNode {
  const { t } = useI18n();
  const addButton = useRef<HostInstance>(null);

  /** The control that was pressed goes away, and would take the focus with it. */
  function keepingFocus(action: () => void): void {
    moveFocusTo(addButton.current);
    action();
  }

  return (
    <View className="gap-2">
      {photos.length > 0 && (
        <View className="-mx-1.5 flex-row flex-wrap">
          {photos.map((photo, index) => (
            <PhotoThumbnail
              key={photo.file}
              decisionId={decisionId}
              photo={photo}
              number={index + 1}
              total={photos.length}
              paper={paper}
              onPress={() => onOpen(photo.file)}
              onRemove={() => keepingFocus(() => onRemove(photo.file))}
            />
          ))}
        </View>
      )}
      {onUndo && (
        <NoteLine
          icon="image-outline"
          message={t('compose.photos.removed')}
          action={{ label: t('compose.undo'), onPress: () => keepingFocus(onUndo) }}
        />
      )}
      <View
        className={cn(
          'min-h-16.5 justify-center rounded-[33px] border py-2 pl-5.5',
          onTake ? 'pr-30' : 'pr-16',
        )}
        style={{ borderColor: paper.line, backgroundColor: paper.sheet }}
      >
        <Text aria-hidden variant="label" style={{ color: paper.ink }}>
          {t('compose.photos.add')}
        </Text>
        <Text variant="caption" aria-live="polite" className="tabular-nums" style={{ color: paper.faded }}>
          {status}
        </Text>
        <Touchable
          ref={addButton}
          aria-label={t('compose.photos.add')}
          aria-busy={busy}
          onPress={onAdd}
          className="absolute inset-0 items-end justify-center rounded-[33px] pr-2"
        >
          <View
            className="size-12 items-center justify-center rounded-full border"
            style={{ borderColor: paper.accent }}
          >
            {busy ? (
              <ActivityIndicator aria-hidden color={paper.accent} />
            ) : (
              <Icon name="image-outline" size={22} tint={paper.accent} />
            )}
          </View>
        </Touchable>
        {onTake && (
          <View pointerEvents="box-none" className="absolute inset-y-0 right-16 justify-center">
            <IconButton
              icon="camera-outline"
              size={22}
              tint={paper.accent}
              label={t('compose.photos.take')}
              disabled={busy}
              onPress={onTake}
              className="size-12 border"
              style={{ borderColor: paper.accent }}
            />
          </View>
        )}
      </View>
    </View>
  );
}
