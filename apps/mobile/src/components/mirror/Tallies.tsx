import { MEMORY_READINGS, RESULT_READINGS, SOUNDNESS_ANSWERS, type MirrorTally } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useWords } from '@/i18n/useWords';

import TallyCard from './TallyCard';
import TallyCell from './TallyCell';

interface TalliesProps {
  tally: MirrorTally;
}

/** All reviews at a glance: soundness against result, and remembered against recorded confidence. */
export default function Tallies({ tally }: TalliesProps): ReactNode {
  const { t } = useWords();

  return (
    <View className="gap-3">
      <TallyCard title={t('mirror.tally.judgementTitle')} count={tally.judgementCount}>
        <View className="gap-1">
          <View aria-hidden className="flex-row items-end gap-1">
            <View className="w-1/4" />
            {RESULT_READINGS.map((result) => (
              <Text key={result} variant="caption" className="flex-1 text-center">
                {t(`mirror.tally.result.${result}`)}
              </Text>
            ))}
          </View>
          {SOUNDNESS_ANSWERS.map((soundness) => (
            <View key={soundness} className="flex-row items-center gap-1">
              <Text aria-hidden variant="caption" className="w-1/4">
                {t(`mirror.tally.soundness.${soundness}`)}
              </Text>
              {RESULT_READINGS.map((result) => (
                <TallyCell
                  key={result}
                  name={`${t(`mirror.tally.soundness.${soundness}`)}, ${t(`mirror.tally.result.${result}`)}`}
                  count={tally.judgements[soundness][result]}
                />
              ))}
            </View>
          ))}
        </View>
        <Text variant="caption">{t('mirror.tally.key')}</Text>
      </TallyCard>
      <TallyCard title={t('mirror.tally.memoryTitle')} count={tally.memoryCount}>
        <View className="flex-row gap-1">
          {MEMORY_READINGS.map((reading) => {
            const name = t(`mirror.tally.memory.${reading}`);
            return <TallyCell key={reading} name={name} caption={name} count={tally.memory[reading]} />;
          })}
        </View>
      </TallyCard>
    </View>
  );
}
