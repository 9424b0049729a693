import { MEMORY_READINGS } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useI18n } from '@/i18n/useI18n';

import JudgementGrid, { type TallyProps } from './JudgementGrid';
import TallyCard from './TallyCard';
import TallyCell from './TallyCell';

/** All reviews at a glance: soundness against result, and remembered against recorded confidence. */
export default function Tallies({ tally, onOpen }: TallyProps): ReactNode {
  const { t } = useI18n();

  return (
    <View className="gap-3">
      <JudgementGrid tally={tally} onOpen={onOpen} />
      <TallyCard title={t('mirror.tally.memoryTitle')} count={tally.memoryCount}>
        <View className="flex-row gap-1">
          {MEMORY_READINGS.map((reading) => {
            const name = t(`mirror.tally.memory.${reading}`);
            return (
              <TallyCell
                key={reading}
                name={name}
                caption={name}
                count={tally.memory[reading]}
                onPress={() => onOpen('memory', { memory: reading })}
              />
            );
          })}
        </View>
      </TallyCard>
    </View>
  );
}
