import type { HostInstance } from 'react-native';

// A browser scrolls only to the box, and the error is drawn under it a frame later.
export function showField(input: HostInstance): void {
  if (!(input instanceof HTMLElement)) return;
  input.focus({ preventScroll: true });
  requestAnimationFrame(() => input.parentElement?.scrollIntoView({ block: 'center' }));
}
