import { use, useEffect, useState, type ReactNode } from 'react';
// eslint-disable-next-line no-restricted-syntax -- only a phone's Modal can be left behind
import { Modal, type HostInstance } from 'react-native';

import { CoveredContext } from '@/hooks/CoveredContext';
import { moveFocusTo } from '@/lib/device/assistive';

import type { OverlayLayerProps } from './OverlayLayer';

/** Gives a lost focus to the control that opened the dialog or, if that has gone, to the screen's heading. */
function returnFocus(opener: Element | null): void {
  // What is removed or hidden refuses the focus, so the first that takes it is the right one.
  for (const element of [opener, ...Array.from(document.querySelectorAll('h1'))]) {
    if (document.activeElement !== document.body) return;
    if (element !== document.body) moveFocusTo(element as unknown as HostInstance);
  }
}

/** In a browser `Modal` is a plain dialog, which holds the focus and closes on Escape. */
export default function OverlayLayer({ label, onClose, children }: OverlayLayerProps): ReactNode {
  // `Modal` looks for its opener too late, when a field inside it may have taken the focus.
  const [opener] = useState(() => document.activeElement);
  useEffect(() => () => returnFocus(opener), [opener]);

  if (use(CoveredContext)) return null;
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
