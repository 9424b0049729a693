import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { cn, usePalette, type ColorName } from '@/theme';

import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable, { type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { box: 'bg-action', color: 'on-action' },
  secondary: { box: 'border border-line bg-sunken', color: 'ink' },
  tinted: { box: 'bg-action-tint', color: 'action' },
  quiet: { box: '', color: 'action' },
  danger: { box: 'bg-accent-tint', color: 'accent' },
} satisfies Record<string, { box: string; color: ColorName }>;

const DISABLED = { box: 'border border-line bg-sunken', color: 'hint' } as const;

const SIZES = { regular: 'min-h-13 px-5 py-3', small: 'min-h-11 px-3 py-2' };

/** A labelled thing to do, as banners, sheets and empty states take it. */
export interface Action {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends Action, Omit<TouchableProps, 'children' | 'onPress'> {
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  /** Shows a spinner and ignores taps, but keeps the focus. */
  busy?: boolean;
}

export default function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  busy = false,
  onPress,
  className,
  ...props
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { box, color } = props.disabled ? DISABLED : VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      {...props}
      className={cn('flex-row items-center justify-center gap-2 rounded-card', SIZES[size], box, className)}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon name={icon} size={size === 'small' ? 18 : 20} color={color} />
      )}
      <Text
        variant={size === 'small' ? 'label' : 'strong'}
        className="shrink text-center"
        style={{ color: palette[color] }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
