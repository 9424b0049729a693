import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import type { OverlayLayerProps } from './OverlayLayer';

/** In a browser `Modal` is a plain dialog, which holds the focus, gives it back and closes on Escape. */
export default function OverlayLayer({ label, onClose, children }: OverlayLayerProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
