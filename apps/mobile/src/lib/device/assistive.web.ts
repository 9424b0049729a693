import type { HostInstance } from 'react-native';

let liveRegion: HTMLElement | undefined;

// react-native-web's announceForAccessibility does nothing.
export function announce(message: string): void {
  if (!liveRegion) {
    liveRegion = document.body.appendChild(document.createElement('div'));
    liveRegion.setAttribute('aria-live', 'polite');
    liveRegion.style.cssText =
      'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
  }
  liveRegion.replaceChildren(document.createTextNode(message));
}

export function moveFocusTo(target: HostInstance | null): void {
  if (!(target instanceof HTMLElement)) return;
  if (target.tabIndex < 0) {
    target.tabIndex = -1;
    target.style.outline = 'none';
  }
  target.focus({ preventScroll: true });
}
