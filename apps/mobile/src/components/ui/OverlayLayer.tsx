import { use, useId, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { CoveredContext } from '@/hooks/CoveredContext';
import { moveFocusTo } from '@/lib/device/assistive';

import { OverlayContext } from './overlayContext';
import { lastPressedControl } from './tapGuard';

export interface OverlayLayerProps extends PropsWithChildren {
  label: string;
  onClose: () => void;
}

/**
 * Hands its children to `OverlayHost`. Not a `Modal`: that draws above the app lock, and on iOS one that is
 * unmounted under a share sheet or another modal stays behind, empty, and takes every touch.
 */
export default function OverlayLayer({ onClose, children }: OverlayLayerProps): ReactNode {
  const id = useId();
  const setLayer = use(OverlayContext);
  // A letter covers itself for the app switcher, and its enlarged photo must go with it.
  const covered = use(CoveredContext);

  useLayoutEffect(() => {
    const opener = lastPressedControl();
    Keyboard.dismiss();
    return () => {
      setLayer(id, null);
      // A frame later, when what lay beneath can be found again.
      requestAnimationFrame(() => opener?.isConnected && moveFocusTo(opener));
    };
  }, [id, setLayer]);

  useLayoutEffect(() => {
    setLayer(
      id,
      <View
        collapsable={false}
        aria-hidden={covered}
        onAccessibilityEscape={onClose}
        style={{ flex: 1, opacity: covered ? 0 : 1 }}
      >
        <CoveredContext value={covered}>{children}</CoveredContext>
      </View>,
    );
  }, [id, setLayer, covered, onClose, children]);

  return null;
}
