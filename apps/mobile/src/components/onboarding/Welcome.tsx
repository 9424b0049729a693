import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Appear, Breathing, IconDisc, Text } from '@/components/ui';
import { useWords } from '@/i18n/useWords';

const STEPS = [
  { id: 'log', icon: 'create-outline', tone: 'action' },
  { id: 'seal', icon: 'mail-outline', tone: 'accent' },
  { id: 'open', icon: 'sunny-outline', tone: 'notice' },
] as const;

export default function Welcome(): ReactNode {
  const { t } = useWords();

  return (
    <View className="grow items-center justify-center gap-6">
      <Appear springs>
        <Breathing>
          <IconDisc icon="mail" tone="accent" size="hero" />
        </Breathing>
      </Appear>
      <Text variant="display" level={1} className="max-w-full text-center">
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
