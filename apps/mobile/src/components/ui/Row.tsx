import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import { cn, TONES, type Tone } from '@/theme';

import Icon, { type IconName } from './Icon';
import IconDisc from './IconDisc';
import Text from './Text';
import Touchable from './Touchable';

export interface RowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Leads the line of meta, in the row's tone. */
  status?: string;
  meta?: string;
  /** Said by a screen reader where only the icon shows it. */
  spoken?: string;
  /** Further lines. A screen reader hears them only through `spoken`. */
  children?: ReactNode;
  onPress: () => void;
}

export default function Row({
  icon,
  tone = 'neutral',
  title,
  status,
  meta,
  spoken,
  children,
  onPress,
}: RowProps): ReactNode {
  const titleLines = useLargeText() ? 4 : 2;
  return (
    <Touchable
      aria-label={[title, status, meta, spoken].filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-card border border-line bg-card p-3"
    >
      <IconDisc icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={titleLines}>
          {title}
        </Text>
        <Text variant="meta" className="tabular-nums">
          {status !== undefined && (
            <Text variant="label" className={cn('font-medium', TONES[tone].text)}>
              {status}
            </Text>
          )}
          {status && meta ? ' · ' : ''}
          {meta}
        </Text>
        {children}
      </View>
      <Icon name="chevron-forward" size={18} color="hint" />
    </Touchable>
  );
}
