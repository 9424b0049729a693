import type { HostInstance } from 'react-native';

/** Gives a field the focus, and scrolls until its error is in view. */
export function showField(input: HostInstance): void {
  // The page scrolls to the caret on a change of focus, so one that has the focus loses it first.
  input.blur();
  input.focus();
}
