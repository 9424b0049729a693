import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View, type HostInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, ErrorText, IconDisc, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { moveFocusTo } from '@/lib/device/assistive';
import type { LockProblem } from '@/stores/lock/lockStore';

import { useHeldInput } from './useHeldInput';

interface LockScreenProps {
  problem: LockProblem | null;
  onUnlock: () => void;
  /** Offered only on a phone that has no passcode. */
  onEnter: () => void;
}

export default function LockScreen({ problem, onUnlock, onEnter }: LockScreenProps): ReactNode {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  const heading = useRef<HostInstance>(null);
  const state = problem === 'no-passcode' ? 'noPasscode' : 'locked';
  useHeldInput();
  useEffect(() => moveFocusTo(heading.current), [state]);

  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollView contentContainerClassName="grow gap-4 p-6">
        <View className="grow items-center justify-center gap-3">
          {state === 'locked' ? (
            <IconDisc icon="lock-closed-outline" tone="action" size="hero" />
          ) : (
            <IconDisc icon="lock-open-outline" tone="notice" size="hero" />
          )}
          <Text ref={heading} variant="title" level={1} className="mt-3 max-w-full text-center">
            {t(`lock.${state}.title`)}
          </Text>
          <Text className="max-w-full text-center text-muted">{t(`lock.${state}.body`)}</Text>
        </View>
        <ErrorText message={problem === 'failed' ? t('lock.problems.failed') : null} />
        <Button label={t(`lock.${state}.action`)} onPress={state === 'locked' ? onUnlock : onEnter} />
      </ScrollView>
    </View>
  );
}
