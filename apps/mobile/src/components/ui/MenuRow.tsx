import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import { useI18n } from '@/i18n/useI18n';
import { cn, type Tone } from '@/theme';

import Badge from './Badge';
import Icon, { type IconName } from './Icon';
import IconDisc from './IconDisc';
import Text from './Text';
import Touchable, { type TouchableProps } from './Touchable';

export interface MenuRowProps extends Pick<TouchableProps, 'role' | 'disabled' | 'aria-checked'> {
  icon: IconName;
  tone?: Tone;
  label: string;
  detail?: string;
  value?: string;
  /** Marks a row that Basic does not have, in place of its chevron or switch. */
  pro?: boolean;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
  /** Without it, the row only informs. */
  onPress?: () => void;
}

const LAYOUT = 'min-h-14 flex-row items-center gap-3 px-3 py-2.5';

export default function MenuRow({
  icon,
  tone,
  label,
  detail,
  value,
  pro = false,
  trailing,
  onPress,
  ...control
}: MenuRowProps): ReactNode {
  const { t } = useI18n();
  // The icon only decorates, and large words need its room.
  const large = useLargeText();
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="hint" />;
  const content = (
    <>
      {!large && <IconDisc icon={icon} tone={tone} size="square" />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text className="shrink">{label}</Text>
          {value !== undefined && (
            <Text variant="meta" className="shrink tabular-nums">
              {value}
            </Text>
          )}
        </View>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </View>
      {!pro && (trailing ?? chevron)}
    </>
  );
  if (!onPress) {
    return (
      <View accessible className={LAYOUT}>
        {content}
      </View>
    );
  }

  // A button's name must hold all its visible words. A switch is named by its label alone.
  const isSwitch = control.role === 'switch';
  const name = [label, value, !isSwitch && detail].filter(Boolean).join(', ');
  const hint = [pro && t('common.pro'), isSwitch && detail].filter(Boolean).join('. ');
  // The mark lies over the row and not in it, so that the row has the same name on Basic and on Pro.
  return (
    <View className="justify-center">
      <Touchable
        aria-label={name}
        accessibilityHint={hint}
        onPress={onPress}
        {...control}
        className={cn(LAYOUT, pro && 'pr-20')}
      >
        {content}
      </Touchable>
      {pro && (
        <View pointerEvents="none" className="absolute right-3">
          <Badge label={t('common.pro')} tone="notice" />
        </View>
      )}
    </View>
  );
}
