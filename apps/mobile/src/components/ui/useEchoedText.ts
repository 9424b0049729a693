import { useLayoutEffect, useState } from 'react';
import type { TextInputProps } from 'react-native';

type ControlledText = Pick<TextInputProps, 'value' | 'onChangeText'>;

/**
 * Keeps what was typed for one commit. In a sheet the new `value` arrives a commit late, and until then
 * React Native would write the old one back, which ends an input method's composition.
 */
export function useEchoedText({ value, onChangeText }: ControlledText): ControlledText {
  const [typed, setTyped] = useState<string | null>(null);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- it must land with the sheet's own layout effect
  useLayoutEffect(() => setTyped(null), [typed]);

  return {
    value: value === undefined ? undefined : (typed ?? value),
    onChangeText(text) {
      setTyped(text);
      onChangeText?.(text);
    },
  };
}
