import { NOTHING_PRIVATE, shareCardOf, type CycleEntry } from '@journal/core';
import { useState, type ReactNode } from 'react';

import { DecisionShareCard } from '@/components/share';
import { MenuGroup, SwitchRow } from '@/components/ui';
import { useSkin } from '@/hooks/useSkin';
import { useI18n } from '@/i18n/useI18n';

import SharePictureScreen from './SharePictureScreen';
import { goBack } from '../shell/navigation';

export default function ShareCardScreen({ entry }: { entry: CycleEntry }): ReactNode {
  const { t } = useI18n();
  const skin = useSkin();
  const [choices, setChoices] = useState(NOTHING_PRIVATE);
  const [settledPhotos, setSettledPhotos] = useState<string[]>([]);

  const card = shareCardOf(entry, choices);
  const everything = shareCardOf(entry, { body: true, photos: true });
  const sealed = card.envelope === 'sealed';
  const drawing = card.photos.some(({ file }) => !settledPhotos.includes(file));

  function showPhotos(photos: boolean): void {
    setSettledPhotos([]);
    setChoices({ ...choices, photos });
  }

  return (
    <SharePictureScreen
      fileName={`decision-card-${card.to}.png`}
      drawing={drawing}
      onClose={() => goBack(`/decision/${entry.decision.id}`)}
      renderChoices={(busy) => (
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
      )}
      renderCard={(picture) => (
        <DecisionShareCard
          ref={picture}
          decisionId={entry.decision.id}
          card={card}
          skin={skin}
          onPhotoSettled={(file) => setSettledPhotos((files) => [...files, file])}
        />
      )}
    />
  );
}
