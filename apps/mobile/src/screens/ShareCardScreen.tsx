import { NOTHING_PRIVATE, shareCardOf, type CycleEntry } from '@journal/core';
import { useRef, useState, type ReactNode } from 'react';
import { View, type HostInstance } from 'react-native';

import { CycleCard, SheetPage } from '@/components/share';
import { Button, ErrorText, MenuGroup, SwitchRow } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useSkin } from '@/hooks/useSkin';
import { useWords } from '@/i18n/useWords';
import { capturePicture } from '@/lib/capturePicture';
import { shareFile } from '@/lib/shareFile';

import { goBack } from './navigation';

const CARD_STYLE = { width: '100%', maxWidth: 340, boxShadow: '0 6px 24px rgba(15, 23, 42, 0.18)' } as const;

export default function ShareCardScreen({ entry }: { entry: CycleEntry }): ReactNode {
  const { t } = useWords();
  const skin = useSkin();
  const picture = useRef<HostInstance>(null);
  const [choices, setChoices] = useState(NOTHING_PRIVATE);
  const [settledPhotos, setSettledPhotos] = useState<string[]>([]);
  const [failed, setFailed] = useState(false);
  const [busy, run] = useBusy();

  const card = shareCardOf(entry, choices);
  const everything = shareCardOf(entry, { body: true, photos: true });
  const sealed = card.envelope === 'sealed';
  const drawing = card.photos.some(({ file }) => !settledPhotos.includes(file));

  function showPhotos(photos: boolean): void {
    setSettledPhotos([]);
    setChoices({ ...choices, photos });
  }

  async function share(): Promise<void> {
    setFailed(false);
    try {
      const uri = await capturePicture(picture);
      await shareFile({ uri, name: `decision-card-${card.to}.png`, mimeType: 'image/png' });
    } catch {
      setFailed(true);
    }
  }

  return (
    <SheetPage
      title={t('share.title')}
      onClose={() => goBack(`/decision/${entry.decision.id}`)}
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
      <MenuGroup footnote={sealed ? t('share.staysSealed') : undefined}>
        <SwitchRow
          icon="document-text-outline"
          label={t('share.showBody')}
          detail={everything.passages.length === 0 ? t('share.noBody') : undefined}
          on={choices.body}
          disabled={busy}
          onChange={(body) => setChoices({ ...choices, body })}
        />
        <SwitchRow
          icon="image-outline"
          label={t('share.showPhotos')}
          detail={everything.photos.length === 0 ? t('share.noPhotos') : undefined}
          on={choices.photos}
          disabled={busy}
          onChange={showPhotos}
        />
      </MenuGroup>
      <View className="grow items-center justify-center pb-2">
        <View style={CARD_STYLE}>
          <CycleCard
            ref={picture}
            decisionId={entry.decision.id}
            card={card}
            skin={skin}
            onPhotoSettled={(file) => setSettledPhotos((files) => [...files, file])}
          />
        </View>
      </View>
    </SheetPage>
  );
}
