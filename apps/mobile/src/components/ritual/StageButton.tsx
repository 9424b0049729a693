import type { ReactNode } from 'react';

import { Icon, Text, Touchable, type Action, type IconName } from '@/components/ui';
import { cn } from '@/theme';
import type { Stage } from '@/theme/skins';

interface StageButtonProps extends Action {
  stage: Stage;
  quiet?: boolean;
  icon?: IconName;
}

/** A button in a skin's colours. */
export default function StageButton({
  stage,
  label,
  quiet = false,
  icon,
  onPress,
}: StageButtonProps): ReactNode {
  const color = quiet ? stage.ink : stage.ground;
  return (
    <Touchable
      onPress={onPress}
      className={cn(
        'shrink flex-row items-center justify-center gap-2 rounded-card',
        quiet ? 'min-h-11 px-3' : 'min-h-13 px-5 py-3',
      )}
      style={!quiet && { backgroundColor: stage.ink }}
    >
      {icon && <Icon name={icon} size={18} tint={color} />}
      <Text
        variant={quiet ? 'label' : 'strong'}
        className={cn('shrink text-center', quiet && !icon && 'underline')}
        style={{ color }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
