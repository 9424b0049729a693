import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import { cn, TONES, type Tone } from '@/theme';

import type { Action } from './Button';
import Icon, { type IconName } from './Icon';
import IconButton from './IconButton';
import { useNoticeTurn } from './noticeTurn';
import Text from './Text';
import Touchable from './Touchable';

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  action?: Action;
  onDismiss?: () => void;
}

export default function Banner({
  message,
  icon,
  tone = 'notice',
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const { t } = useI18n();
  const { tint, text, color } = TONES[tone];
  if (!useNoticeTurn()) return null;

  return (
    <View className={cn('flex-row gap-3 rounded-card px-4 py-3', tint)}>
      <Icon name={icon} color={color} />
      <View className="flex-1">
        <Text variant="meta" className={text}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} className="-mb-3 min-h-11 justify-center self-start">
            <Text variant="label" className={cn('underline', text)}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          size={20}
          color={color}
          label={t('common.gotIt')}
          onPress={onDismiss}
          className="-my-3 -mr-3"
        />
      )}
    </View>
  );
}
