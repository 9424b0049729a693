import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { announce } from '@/lib/device/assistive';
import { haptic } from '@/lib/device/haptics';

interface InterimToggleProps {
  on: boolean;
  /** The saved review has ratings, which saving it as an interim one removes. */
  dropsRatings: boolean;
  onChange: (on: boolean) => void;
}

/** "Too early to tell", and what it means once it is on. */
export default function InterimToggle({ on, dropsRatings, onChange }: InterimToggleProps): ReactNode {
  const { t } = useI18n();
  const meaning = t(dropsRatings ? 'review.interim.dropsRatings' : 'review.interim.meaning');
  // A phone has no pressed state for a button.
  const state = Platform.OS === 'web' ? { 'aria-pressed': on } : { 'aria-selected': on };

  function handlePress(): void {
    haptic('tick');
    if (!on) announce(meaning);
    onChange(!on);
  }

  return (
    <View className="-mb-2">
      <Touchable
        aria-label={t('review.interim.label')}
        {...state}
        onPress={handlePress}
        className="min-h-11 max-w-full flex-row items-center gap-2 self-start pr-3"
      >
        <Icon name={on ? 'checkmark-circle' : 'ellipse-outline'} size={22} color={on ? 'action' : 'hint'} />
        <Text variant="label" className={on ? 'shrink text-action' : 'shrink font-medium text-muted'}>
          {t('review.interim.label')}
        </Text>
      </Touchable>
      {on && (
        <Text variant="meta" className="-mt-1 pb-2 pl-[30px]">
          {meaning}
        </Text>
      )}
    </View>
  );
}
