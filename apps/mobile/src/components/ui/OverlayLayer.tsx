import { use, useId, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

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
      <View collapsable={false} onAccessibilityEscape={onClose} className="flex-1">
        {children}
      </View>,
    );
  }, [id, setLayer, onClose, children]);

  return null;
}
