import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import ShieldSpot from './ShieldSpot';
import { shieldRecentTap, useShieldedSpot } from './tapGuard';

/** Covers the spot just tapped, so that the second half of a double tap cannot land on what has appeared there. */
export default function TapShield(): ReactNode {
  const spot = useShieldedSpot();
  const path = usePathname();
  useEffect(shieldRecentTap, [path]);
  return spot && <ShieldSpot {...spot} />;
}
