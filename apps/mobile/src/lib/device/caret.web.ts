import type { HostInstance } from 'react-native';

export function placeCaret(input: HostInstance, offset: number): void {
  (input as unknown as HTMLTextAreaElement).setSelectionRange(offset, offset);
}
