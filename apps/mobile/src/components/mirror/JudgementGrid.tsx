import { RESULT_READINGS, SOUNDNESS_ANSWERS, type MirrorTally } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OpenFigure } from '@/components/insights';
import { Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import TallyCard from './TallyCard';
import TallyCell from './TallyCell';
import TallyLine from './TallyLine';

export interface TallyProps {
  tally: MirrorTally;
  onOpen: OpenFigure;
}

/** How sound the user found each decision, against how it turned out. */
export default function JudgementGrid({ tally, onOpen }: TallyProps): ReactNode {
  const { t } = useI18n();
  return (
    <TallyCard title={t('mirror.tally.judgementTitle')} count={tally.judgementCount}>
      <View className="gap-1">
        <TallyLine>
          {RESULT_READINGS.map((result) => (
            <Text key={result} variant="caption" className="flex-1 text-center">
              {t(`mirror.tally.result.${result}`)}
            </Text>
          ))}
        </TallyLine>
        {SOUNDNESS_ANSWERS.map((soundness) => (
          <TallyLine key={soundness} label={t(`mirror.tally.soundness.${soundness}`)}>
            {RESULT_READINGS.map((result) => (
              <TallyCell
                key={result}
                name={`${t(`mirror.tally.soundness.${soundness}`)}, ${t(`mirror.tally.result.${result}`)}`}
                count={tally.judgements[soundness][result]}
                onPress={() => onOpen('judgement', { soundness, result })}
              />
            ))}
          </TallyLine>
        ))}
      </View>
      <Text variant="caption">{t('mirror.tally.key')}</Text>
    </TallyCard>
  );
}
