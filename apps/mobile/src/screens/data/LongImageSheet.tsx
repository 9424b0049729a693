import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ImagePage } from '@/components/data';
import { IconButton, Sheet, Text, type ButtonProps } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useSkin } from '@/hooks/useSkin';
import { useI18n } from '@/i18n/useI18n';
import { takeTemporaryFile } from '@/lib/files/takeTemporaryFile';
import { shareFile } from '@/lib/sharing/shareFile';
import { zipOfPages, type LongImage } from '@/stores/data/exportActions';

import { offerZip } from './useExports';
import { usePageCapture } from './usePageCapture';

const PAGE_STYLE = { width: '100%', maxWidth: 340, alignSelf: 'center' } as const;

interface LongImageSheetProps {
  image: LongImage;
  onClose(): void;
}

/** Shows a page at a time. An image of one page is offered as soon as it is drawn. */
export default function LongImageSheet({ image, onClose }: LongImageSheetProps): ReactNode {
  const { pages, fileName } = image;
  const { t } = useI18n();
  const skin = useSkin();
  const { picture, number, show, capture, onLayout, onPhotoSettled } = usePageCapture(pages);
  const [failed, setFailed] = useState(false);
  const [busy, run] = useBusy();
  const pageLabel = t('data.export.page', { number, total: pages.length });
  const several = pages.length > 1;

  function share(task: () => Promise<void>): void {
    run(() => {
      setFailed(false);
      return task().catch(() => setFailed(true));
    });
  }

  const sharePage = (): void =>
    share(async () =>
      shareFile({ uri: await capture(number), name: `${fileName}-${number}.png`, mimeType: 'image/png' }),
    );
  const shareAll = (): void =>
    share(() => offerZip(zipOfPages(image, (each) => capture(each).then(takeTemporaryFile))));

  const offerOnlyPage = useEffectEvent(() => several || sharePage());
  useEffect(() => void offerOnlyPage(), []);

  const thisPage: ButtonProps = { label: t('data.export.sharePage'), onPress: sharePage };
  const allPages: ButtonProps = { label: t('data.export.shareAll'), onPress: shareAll };
  return (
    <Sheet
      visible
      title={t('data.export.longImage')}
      onClose={onClose}
      error={failed ? t('share.failed') : null}
      primary={{ ...(several ? allPages : thisPage), icon: 'share-outline', busy }}
      secondary={several ? { ...thisPage, disabled: busy } : undefined}
    >
      {several && (
        <View className="flex-row items-center justify-between">
          <IconButton
            repeats
            icon="chevron-back"
            label={t('data.export.previousPage')}
            disabled={busy || number === 1}
            onPress={() => show(number - 1)}
          />
          <Text variant="label" aria-live="polite" className="shrink tabular-nums">
            {pageLabel}
          </Text>
          <IconButton
            repeats
            icon="chevron-forward"
            label={t('data.export.nextPage')}
            disabled={busy || number === pages.length}
            onPress={() => show(number + 1)}
          />
        </View>
      )}
      <View key={number} style={PAGE_STYLE} onLayout={onLayout}>
        <ImagePage
          ref={picture}
          blocks={pages[number - 1] ?? []}
          pageLabel={several ? pageLabel : undefined}
          paper={skin.paper.light}
          onPhotoSettled={onPhotoSettled}
        />
      </View>
    </Sheet>
  );
}
