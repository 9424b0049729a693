import { isBlank, type Day, type LetterContent, type Photo, type VoiceNote } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { VoicePlayer } from '@/components/voice';
import { useI18n } from '@/i18n/useI18n';
import type { Paper } from '@/theme/skins';

import Dateline from './Dateline';
import PaperAction from './PaperAction';
import PaperSheet from './PaperSheet';
import PhotoPrint from './PhotoPrint';
import PhotoViewer from './PhotoViewer';
import SerifText, { LETTER_TYPE } from './SerifText';

interface LetterPaperProps {
  decisionId: string;
  content: LetterContent;
  paper: Paper;
  sealedOn?: Day;
  dueDate?: Day;
  /** Ways to take its parts out of the app. Only an opened letter has them. */
  keeping?: {
    onCopyText(): void;
    onSharePhoto(photo: Photo): void;
    onShareVoice(voice: VoiceNote): void;
  };
}

/** The whole letter on one sheet: the preview before sealing, and the letter once it is opened. */
export default function LetterPaper({
  decisionId,
  content,
  paper,
  sealedOn,
  dueDate,
  keeping,
}: LetterPaperProps): ReactNode {
  const { t, day } = useI18n();
  const [enlarged, setEnlarged] = useState<number | null>(null);
  const { text, photos, voice } = content;
  const written = !isBlank(text);

  return (
    <PaperSheet paper={paper}>
      <Dateline day={sealedOn} paper={paper} />
      {written && (
        <SerifText color={paper.ink} className={LETTER_TYPE}>
          {text.trimEnd()}
        </SerifText>
      )}
      {voice && <VoicePlayer decisionId={decisionId} note={voice} paper={paper} />}
      {photos.map((photo, index) => (
        <PhotoPrint
          key={photo.file}
          decisionId={decisionId}
          photo={photo}
          index={index}
          label={t('letterBox.paper.photo', { number: index + 1, total: photos.length })}
          paper={paper}
          onPress={() => setEnlarged(index)}
        />
      ))}
      <View className="items-center gap-3 pb-1 pt-4">
        <View className="flex-row items-center gap-2.5">
          <View className="h-px w-10" style={{ backgroundColor: paper.line }} />
          <View className="size-1.5 rotate-45" style={{ backgroundColor: paper.accent }} />
          <View className="h-px w-10" style={{ backgroundColor: paper.line }} />
        </View>
        {dueDate && (
          <SerifText color={paper.faded} variant="meta" className="text-center tracking-wide">
            {t('letterBox.paper.addressed', { date: day(dueDate) })}
          </SerifText>
        )}
      </View>
      {keeping && (written || voice) && (
        <View className="-my-3 flex-row flex-wrap justify-center gap-x-6">
          {written && (
            <PaperAction
              icon="copy-outline"
              label={t('compose.reading.copy')}
              paper={paper}
              onPress={keeping.onCopyText}
            />
          )}
          {voice && (
            <PaperAction
              icon="share-outline"
              label={t('compose.reading.shareVoice')}
              paper={paper}
              onPress={() => keeping.onShareVoice(voice)}
            />
          )}
        </View>
      )}
      {enlarged !== null && (
        <PhotoViewer
          decisionId={decisionId}
          photos={photos}
          index={enlarged}
          onShow={setEnlarged}
          onShare={keeping?.onSharePhoto}
          onClose={() => setEnlarged(null)}
        />
      )}
    </PaperSheet>
  );
}
