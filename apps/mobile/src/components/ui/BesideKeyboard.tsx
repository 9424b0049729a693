import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/** Shrinks to leave the keyboard its room. React Native's own does not follow it frame by frame. */
export default function BesideKeyboard(props: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
