import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type HostInstance,
  type PressableProps,
} from 'react-native';

import { cn } from '@/theme';

import { acceptPress } from './tapGuard';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  /** For a button that is meant to be tapped quickly again, such as "Next month". Radios and switches always are. */
  repeats?: boolean;
  ref?: Ref<HostInstance>;
}

/** Everything that can be tapped. It shows the press, ignores a double tap, and hands no event to the handler. */
export default function Touchable({
  role = 'button',
  repeats = role !== 'button' && role !== 'link',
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

  // Without this VoiceOver presses by faking a touch, which the guard could take for a second tap.
  function handleVoiceOver(event?: GestureResponderEvent): void {
    if (props.disabled) return;
    if (event) acceptPress(event, false);
    onPress();
  }

  return (
    <Pressable
      ref={ref as never}
      role={role}
      onPress={(event) => acceptPress(event, !repeats) && onPress()}
      onAccessibilityTap={handleVoiceOver}
      {...spaceBar}
      {...props}
      className={cn(!props.disabled && 'active:opacity-70', className)}
    />
  );
}
