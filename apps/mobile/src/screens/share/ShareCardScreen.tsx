import {
  NOTHING_PRIVATE,
  offeredPassages,
  shareCardOf,
  showsLetter,
  suggestedPassages,
  type CycleEntry,
} from '@journal/core';
import { useState, type ReactNode } from 'react';

import { DecisionShareCard, PassagePicker } from '@/components/share';
import { MenuGroup, SwitchRow } from '@/components/ui';
import { useSkin } from '@/hooks/useSkin';
import { useI18n } from '@/i18n/useI18n';

import SharePictureScreen from './SharePictureScreen';
import { goBack } from '../shell/navigation';

export default function ShareCardScreen({ entry }: { entry: CycleEntry }): ReactNode {
  const { t } = useI18n();
  const skin = useSkin();
  const [choices, setChoices] = useState(NOTHING_PRIVATE);
  const [showsBody, setShowsBody] = useState(false);
  const [settledPhotos, setSettledPhotos] = useState<string[]>([]);

  const card = shareCardOf(entry, choices);
  const offered = offeredPassages(entry);
  const hasPhotos = shareCardOf(entry, { ...NOTHING_PRIVATE, photos: true }).photos.length > 0;
  const drawing = card.photos.some(({ file }) => !settledPhotos.includes(file));

  function showBody(on: boolean): void {
    setShowsBody(on);
    setChoices({ ...choices, passages: on ? suggestedPassages(offered) : [] });
  }

  function showPhotos(photos: boolean): void {
    setSettledPhotos([]);
    setChoices({ ...choices, photos });
  }

  return (
    <SharePictureScreen
      fileName={`decision-card-${card.to}.png`}
      drawing={drawing}
      showsLetter={showsLetter(card)}
      onClose={() => goBack(`/decision/${entry.decision.id}`)}
      renderChoices={(busy) => (
        <>
          <MenuGroup footnote={card.envelope === 'sealed' ? t('share.staysSealed') : undefined}>
            <SwitchRow
              icon="document-text-outline"
              label={t('share.showBody')}
              detail={offered.length === 0 ? t('share.noBody') : undefined}
              on={showsBody}
              disabled={busy || offered.length === 0}
              onChange={showBody}
            />
            <SwitchRow
              icon="image-outline"
              label={t('share.showPhotos')}
              detail={
                hasPhotos
                  ? undefined
                  : t(card.envelope === 'opened' ? 'share.letterHasNone' : 'share.noPhotos')
              }
              on={choices.photos}
              disabled={busy || !hasPhotos}
              onChange={showPhotos}
            />
          </MenuGroup>
          {showsBody && (
            <PassagePicker
              offered={offered}
              onCard={card.passages}
              onChange={(passages) => busy || setChoices({ ...choices, passages })}
            />
          )}
        </>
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
