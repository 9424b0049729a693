import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { View, type HostInstance } from 'react-native';

import { ImagePage } from '@/components/data';
import { IconButton, Sheet, Text } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useSkin } from '@/hooks/useSkin';
import { useI18n } from '@/i18n/useI18n';
import { capturePicture } from '@/lib/sharing/capturePicture';
import { shareFile } from '@/lib/sharing/shareFile';
import type { LongImage } from '@/stores/data/exportActions';

const PAGE_STYLE = { width: '100%', maxWidth: 340, alignSelf: 'center' } as const;

interface LongImageSheetProps {
  image: LongImage;
  onClose(): void;
}

/** Shows a page at a time, and offers the first as soon as it is drawn. */
export default function LongImageSheet({
  image: { pages, fileName },
  onClose,
}: LongImageSheetProps): ReactNode {
  const { t } = useI18n();
  const skin = useSkin();
  const picture = useRef<HostInstance>(null);
  const offered = useRef(false);
  const [number, setNumber] = useState(1);
  const [laidOut, setLaidOut] = useState(false);
  const [settled, setSettled] = useState<number[]>([]);
  const [failed, setFailed] = useState(false);
  const [busy, run] = useBusy();

  const blocks = pages[number - 1] ?? [];
  const pageLabel = t('data.export.page', { number, total: pages.length });
  const drawn = laidOut && blocks.every(({ kind }, index) => kind !== 'photo' || settled.includes(index));

  async function share(): Promise<void> {
    setFailed(false);
    try {
      const uri = await capturePicture(picture);
      await shareFile({ uri, name: `${fileName}-${number}.png`, mimeType: 'image/png' });
    } catch {
      setFailed(true);
    }
  }

  function turn(by: number): void {
    setSettled([]);
    setNumber(number + by);
  }

  const offerFirst = useEffectEvent(() => {
    if (!offered.current && number === 1) run(share);
    offered.current = true;
  });
  useEffect(() => {
    if (drawn) offerFirst();
  }, [drawn]);

  return (
    <Sheet
      visible
      title={t('data.export.longImage')}
      onClose={onClose}
      error={failed ? t('share.failed') : null}
      primary={{
        icon: 'share-outline',
        label: t('data.export.sharePage'),
        busy: busy || !drawn,
        onPress: () => run(share),
      }}
    >
      {pages.length > 1 && (
        <View className="flex-row items-center justify-between">
          <IconButton
            icon="chevron-back"
            label={t('data.export.previousPage')}
            disabled={busy || number === 1}
            onPress={() => turn(-1)}
          />
          <Text variant="label" aria-live="polite" className="shrink tabular-nums">
            {pageLabel}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={t('data.export.nextPage')}
            disabled={busy || number === pages.length}
            onPress={() => turn(1)}
          />
        </View>
      )}
      <View style={PAGE_STYLE} onLayout={() => setLaidOut(true)}>
        <ImagePage
          key={number}
          ref={picture}
          blocks={blocks}
          pageLabel={pageLabel}
          paper={skin.paper.light}
          onPhotoSettled={(index) => setSettled((before) => [...before, index])}
        />
      </View>
    </Sheet>
  );
}
