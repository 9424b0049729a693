import type { ReactNode } from 'react';

import { cn } from '@/theme';

import Touchable, { type TouchableProps } from './Touchable';

interface ChoiceTileProps extends Omit<TouchableProps, 'role'> {
  selected: boolean;
}

/** One choice of several. Put them in a view with the role `radiogroup`. */
export default function ChoiceTile({ selected, className, ...props }: ChoiceTileProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      {...props}
      className={cn(
        'min-h-12 justify-center rounded-card border-2 p-3',
        selected ? 'border-action bg-action-tint' : 'border-line bg-card',
        className,
      )}
    />
  );
}
