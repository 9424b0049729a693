import { useRef, useState, type ReactNode, type Ref } from 'react';
import { View, type HostInstance } from 'react-native';

import { SheetPage } from '@/components/share';
import { Button, ErrorText } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useCaptureBlock } from '@/hooks/useCaptureBlock';
import { useI18n } from '@/i18n/useI18n';
import { withCaptureAllowed } from '@/lib/security/screenCapture';
import { capturePicture } from '@/lib/sharing/capturePicture';
import { shareFile } from '@/lib/sharing/shareFile';

const CARD_STYLE = { width: '100%', maxWidth: 340, boxShadow: '0 6px 24px rgba(15, 23, 42, 0.18)' } as const;

interface SharePictureScreenProps {
  fileName: string;
  /** The card is not whole yet, so Share waits. */
  drawing?: boolean;
  /** Words or photos of a letter are on the card, so screenshots are blocked as they are in the ritual. */
  showsLetter: boolean;
  onClose: () => void;
  /** What the card shows. It must not change while the picture is taken. */
  renderChoices: (busy: boolean) => ReactNode;
  renderCard: (picture: Ref<HostInstance>) => ReactNode;
}

/** Any card, under its choices, with the button that shares it as a PNG. */
export default function SharePictureScreen({
  fileName,
  drawing = false,
  showsLetter,
  onClose,
  renderChoices,
  renderCard,
}: SharePictureScreenProps): ReactNode {
  const { t } = useI18n();
  const picture = useRef<HostInstance>(null);
  const [failed, setFailed] = useState(false);
  const [busy, run] = useBusy();
  useCaptureBlock(showsLetter);

  async function share(): Promise<void> {
    setFailed(false);
    try {
      const uri = await withCaptureAllowed(() => capturePicture(picture));
      await shareFile({ uri, name: fileName, mimeType: 'image/png' });
    } catch {
      setFailed(true);
    }
  }

  return (
    <SheetPage
      title={t('share.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorText message={failed ? t('share.failed') : null} />
          <Button
            icon="share-outline"
            label={t('share.action')}
            busy={busy || drawing}
            onPress={() => run(share)}
          />
        </>
      }
    >
      {renderChoices(busy)}
      <View className="grow items-center justify-center pb-2">
        <View style={CARD_STYLE}>{renderCard(picture)}</View>
      </View>
    </SheetPage>
  );
}
