import type { HostInstance } from 'react-native';

/** `offset` counts UTF-16 units. */
export function placeCaret(input: HostInstance, offset: number): void {
  (input as unknown as { setSelection(start: number, end: number): void }).setSelection(offset, offset);
}
