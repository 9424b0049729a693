import type { ReactNode, Ref } from 'react';
import { Platform, Pressable, type HostInstance, type PressableProps } from 'react-native';

import { cn } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  ref?: Ref<HostInstance>;
}

/** Everything that can be tapped. It shows the press, and never hands its event to the handler. */
export default function Touchable({
  role = 'button',
  className,
  onPress,
  ref,
  ...props
}: TouchableProps): ReactNode {
  // react-native-web answers the space bar only on buttons, but radios, tabs and switches need it too.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown: (event: { key?: string; preventDefault(): void }) => {
        if (event.key !== ' ' || props.disabled) return;
        event.preventDefault();
        onPress();
      },
    };

  return (
    <Pressable
      ref={ref as never}
      role={role}
      onPress={() => onPress()}
      {...spaceBar}
      {...props}
      className={cn(!props.disabled && 'active:opacity-70', className)}
    />
  );
}
