import { use, type ReactNode } from 'react';
// eslint-disable-next-line no-restricted-syntax -- only a phone's Modal can be left behind
import { Modal } from 'react-native';

import { CoveredContext } from '@/hooks/CoveredContext';

import type { OverlayLayerProps } from './OverlayLayer';

/** In a browser `Modal` is a plain dialog, which holds the focus, gives it back and closes on Escape. */
export default function OverlayLayer({ label, onClose, children }: OverlayLayerProps): ReactNode {
  if (use(CoveredContext)) return null;
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
