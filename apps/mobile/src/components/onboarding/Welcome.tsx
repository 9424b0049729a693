import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IconDisc, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import LetterFan from './LetterFan';

const STEPS = [
  { id: 'log', icon: 'create-outline', tone: 'action' },
  { id: 'seal', icon: 'mail-outline', tone: 'accent' },
  { id: 'open', icon: 'sunny-outline', tone: 'notice' },
] as const;

export default function Welcome(): ReactNode {
  const { t } = useI18n();
  const { width, height } = useWindowDimensions();

  return (
    <View className="grow items-center justify-center gap-6">
      <LetterFan width={Math.min(216, width * 0.55, height * 0.24)} />
      <Text variant="title" level={1} className="max-w-full text-center">
        {t('onboarding.promise')}
      </Text>
      <View className="max-w-full gap-3">
        {STEPS.map(({ id, icon, tone }) => (
          <View key={id} className="flex-row items-center gap-3">
            <IconDisc icon={icon} tone={tone} size="square" />
            <Text className="shrink">{t(`onboarding.steps.${id}`)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
