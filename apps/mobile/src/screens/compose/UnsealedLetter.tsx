import type { Day, LetterDraft } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NoteLine } from '@/components/compose';
import { LetterPaper } from '@/components/letter';
import { Text } from '@/components/ui';
import { VoicePlayer } from '@/components/voice';
import { useCaptureBlock } from '@/hooks/useCaptureBlock';
import { useSkin } from '@/hooks/useSkin';
import { useI18n } from '@/i18n/useI18n';
import { useScheme } from '@/theme';

import { useLetterKeeping } from '../letter/useLetterKeeping';

interface UnsealedLetterProps {
  draft: LetterDraft;
  /** Unknown where its cycle is gone. */
  dueDate?: Day;
}

/** A draft that can no longer be sealed, with its earlier takes, since Compose no longer offers them. */
export default function UnsealedLetter({ draft, dueDate }: UnsealedLetterProps): ReactNode {
  const { decisionId, content, writtenOn, takeRecovery, earlierTakes = [] } = draft;
  const { t } = useI18n();
  const paper = useSkin().paper[useScheme()];
  const keeping = useLetterKeeping(decisionId, content, writtenOn);
  useCaptureBlock();

  return (
    <View className="gap-3">
      <LetterPaper {...{ decisionId, content, paper, dueDate, keeping }} sealedOn={writtenOn} />
      {takeRecovery && <NoteLine icon="mic-outline" message={t(`compose.voice.${takeRecovery}`)} />}
      {earlierTakes.length > 0 && (
        <Text variant="label" level={2} className="mt-2">
          {t('compose.voice.earlierTitle')}
        </Text>
      )}
      {[...earlierTakes].reverse().map((take) => (
        <VoicePlayer key={take.file} decisionId={decisionId} note={take} paper={paper} />
      ))}
    </View>
  );
}
