import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps, type ReactNode } from 'react';

import { usePalette, type ColorName } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour from outside the palette, such as a skin's ink. */
  tint?: string;
}

/** Always decoration: the control around it carries the name. */
function Icon({ name, size = 20, color = 'muted', tint }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tint ?? palette[color]}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}

export default memo(Icon);
