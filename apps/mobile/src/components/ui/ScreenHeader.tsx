import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import { useI18n } from '@/i18n/useI18n';
import { cn } from '@/theme';

import IconButton from './IconButton';
import Text from './Text';
import { useArrivalFocus } from './useArrivalFocus';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's large title. */
  tab?: boolean;
  onBack?: () => void;
  /** Shows a cross named "Close" in place of the arrow. */
  closes?: boolean;
  /** Set where a field takes the focus instead of the title. */
  keepsFocus?: boolean;
  trailing?: ReactNode;
}

export default function ScreenHeader({
  title,
  subtitle,
  tab = false,
  onBack,
  closes = false,
  keepsFocus = false,
  trailing,
}: ScreenHeaderProps): ReactNode {
  const { t } = useI18n();
  const heading = useArrivalFocus(!keepsFocus);
  const tabTitle = useLargeText() ? 'title' : 'display';

  return (
    <View
      className={cn(
        'min-h-14 flex-row items-center gap-1 pr-2',
        onBack ? 'pl-1' : 'pl-4',
        tab && 'pb-2 pt-4',
      )}
    >
      {onBack && (
        <IconButton
          icon={closes ? 'close' : 'chevron-back'}
          color="ink"
          label={t(closes ? 'common.close' : 'common.back')}
          onPress={onBack}
        />
      )}
      <View className={cn('flex-1', !tab && 'py-2')}>
        <Text ref={heading} level={1} variant={tab ? tabTitle : 'subheading'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && <Text variant="meta">{subtitle}</Text>}
      </View>
      {trailing}
    </View>
  );
}
