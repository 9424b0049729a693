import { MEMORY_READINGS, RESULT_READINGS, SOUNDNESS_ANSWERS, type MirrorTally } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import TallyCard from './TallyCard';
import TallyCell from './TallyCell';
import TallyLine from './TallyLine';

interface TalliesProps {
  tally: MirrorTally;
}

/** All reviews at a glance: soundness against result, and remembered against recorded confidence. */
export default function Tallies({ tally }: TalliesProps): ReactNode {
  const { t } = useI18n();

  return (
    <View className="gap-3">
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
                />
              ))}
            </TallyLine>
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
