import { minutesAndSeconds, type VoiceNote } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Sheet, Text } from '@/components/ui';
import { VoicePlayer } from '@/components/voice';
import { useI18n } from '@/i18n/useI18n';
import type { Paper } from '@/theme/skins';

import NoteLine from './NoteLine';

interface EarlierTakesProps {
  decisionId: string;
  /** The latest is last. */
  takes: readonly VoiceNote[];
  paper: Paper;
  onRestore: (file: string) => void;
}

/** One earlier take comes back with a tap. Among several, each can be heard first. */
export default function EarlierTakes({ decisionId, takes, paper, onRestore }: EarlierTakesProps): ReactNode {
  const { t } = useI18n();
  const [choosing, setChoosing] = useState(false);
  const [first, second] = takes;
  if (!first) return null;

  function handleRestore(file: string): void {
    setChoosing(false);
    onRestore(file);
  }

  return (
    <>
      <NoteLine
        icon="time-outline"
        message={
          second
            ? t('compose.voice.earlierTakes', { total: takes.length })
            : t('compose.voice.earlierTake', { length: minutesAndSeconds(first.seconds) })
        }
        action={
          second
            ? { label: t('compose.voice.choose'), onPress: () => setChoosing(true) }
            : { label: t('compose.voice.restore'), onPress: () => onRestore(first.file) }
        }
      />
      <Sheet visible={choosing} title={t('compose.voice.earlierTitle')} onClose={() => setChoosing(false)}>
        <Text variant="meta">{t('compose.voice.untilSealed')}</Text>
        {[...takes].reverse().map((take) => (
          <View key={take.file}>
            <VoicePlayer decisionId={decisionId} note={take} paper={paper} />
            <Button
              variant="quiet"
              size="small"
              label={t('compose.voice.restore')}
              aria-label={t('compose.voice.restoreTake', { length: minutesAndSeconds(take.seconds) })}
              onPress={() => handleRestore(take.file)}
              className="-mt-1 max-w-full self-end"
            />
          </View>
        ))}
      </Sheet>
    </>
  );
}
