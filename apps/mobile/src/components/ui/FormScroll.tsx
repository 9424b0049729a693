import type { ReactNode, Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

// Room for a field's error, and for the footer that rides on the keyboard.
const CARET_CLEARANCE = 120;

export interface Scroller {
  scrollTo(options: { y: number; animated: boolean }): void;
}

/** Keeps the focused field above the keyboard. */
export default function FormScroll({ ref, ...props }: ScrollViewProps & { ref?: Ref<Scroller> }): ReactNode {
  return (
    <KeyboardAwareScrollView
      ref={ref as never}
      bottomOffset={CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...props}
    />
  );
}
