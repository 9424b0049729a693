import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { useBackButton } from '@/hooks/useBackButton';

import OverlayLayer, { type OverlayLayerProps } from './OverlayLayer';
import { shieldRecentTap } from './tapGuard';

/** The one modal shell. Back closes it, and it steps aside while another screen is on top of its own. */
export default function Overlay(props: OverlayLayerProps): ReactNode {
  const focused = useIsFocused();
  useBackButton(true, props.onClose);
  useEffect(() => {
    shieldRecentTap();
    return shieldRecentTap;
  }, []);

  return focused && <OverlayLayer {...props} />;
}
