import { daysBetween, type CycleEntry } from '@journal/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { SerifText } from '@/components/letter';
import { SealingScene } from '@/components/motion';
import { ShareAndDone } from '@/components/share';
import { Appear, Card, Icon, MenuGroup, Screen, Text } from '@/components/ui';
import { useSettings } from '@/hooks/useSettings';
import { useShortScreen } from '@/hooks/useShortScreen';
import { useSkin } from '@/hooks/useSkin';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { cloud } from '@/lib/services';
import { markNoticeSeen } from '@/stores/settingsStore';
import { cn, usePalette } from '@/theme';

import BackupOffer from '../backup/BackupOffer';
import CloudSyncSwitch from '../sync/CloudSyncSwitch';

const KEEPING = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';

/** The paper folds and the wax is pressed. Then come its day and, the first time, where the letter is kept. */
export default function JustSealed({ decision, cycle }: CycleEntry): ReactNode {
  const { t, day } = useI18n();
  const skin = useSkin();
  const today = useToday();
  const short = useShortScreen();
  const { ink } = usePalette();
  const { seenNotices } = useSettings();
  const [first] = useState(!seenNotices.includes('letter-keeping'));
  const [pressed, setPressed] = useState(false);

  function handlePressed(): void {
    setPressed(true);
    if (first) void markNoticeSeen('letter-keeping');
  }

  const footer = (
    <ShareAndDone
      onShare={() => router.push(`/cycle/${cycle.id}/share`)}
      onDone={() => router.dismissTo(`/decision/${decision.id}`)}
    />
  );

  return (
    <Screen title={t('compose.sealed.title')} footer={footer}>
      <View className="-mx-4 -mb-6 grow overflow-hidden px-4 pb-6">
        <View className={cn('grow', short ? 'min-h-52' : 'min-h-80')}>
          <SealingScene skin={skin} dueDate={cycle.dueDate} onDone={handlePressed} />
        </View>
        {/* The words take their room from the start, so that the envelope does not move when they come. */}
        <Appear key={String(pressed)} rise={0}>
          <View
            aria-hidden={!pressed}
            pointerEvents={pressed ? 'auto' : 'none'}
            className={cn('gap-6', !pressed && 'opacity-0')}
          >
            <View className={cn('gap-1', !first && 'pb-16')}>
              <SerifText color={ink} maxFontSizeMultiplier={1.5} className="text-center text-2xl">
                {t('common.opensOn', { date: day(cycle.dueDate) })}
              </SerifText>
              <Text variant="meta" className="text-center">
                {t('common.daysLeft', { count: Math.max(0, daysBetween(today, cycle.dueDate)) })}
              </Text>
            </View>
            {first && (
              <Card className="flex-row">
                <Icon name="shield-checkmark-outline" color="action" />
                <View className="flex-1 gap-1">
                  <Text variant="label" level={2}>
                    {t('compose.keeping.title')}
                  </Text>
                  <Text variant="meta">{t(`compose.keeping.${KEEPING}`)}</Text>
                </View>
              </Card>
            )}
            {first && (
              <MenuGroup>
                <BackupOffer />
                {cloud.service && <CloudSyncSwitch />}
              </MenuGroup>
            )}
          </View>
        </Appear>
      </View>
    </Screen>
  );
}
