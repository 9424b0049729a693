import type { ReactNode } from 'react';

import { cn, type ColorName } from '@/theme';

import Icon, { type IconName } from './Icon';
import Touchable, { type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  tint?: string;
  size?: number;
}

export default function IconButton({
  icon,
  label,
  color,
  tint,
  size = 24,
  className,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      {...props}
      className={cn(
        'size-11 items-center justify-center rounded-full',
        props.disabled && 'opacity-40',
        className,
      )}
    >
      <Icon name={icon} size={size} color={color} tint={tint} />
    </Touchable>
  );
}
