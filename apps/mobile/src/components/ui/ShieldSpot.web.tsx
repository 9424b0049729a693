import { useLayoutEffect, type ReactNode } from 'react';

import { SHIELD_RADIUS, type Spot } from './tapGuard';

/** Added to the body, because a browser draws sheets there, above all that the app's root holds. */
export default function ShieldSpot({ x, y }: Spot): ReactNode {
  useLayoutEffect(() => {
    const shield = document.body.appendChild(document.createElement('div'));
    shield.style.cssText = `position:fixed;z-index:10000;left:${x}px;top:${y}px;margin:-${SHIELD_RADIUS}px;padding:${SHIELD_RADIUS}px`;
    // Otherwise the click would take the focus from a field or heading that has just been given it.
    shield.addEventListener('mousedown', (event) => event.preventDefault());
    return () => shield.remove();
  }, [x, y]);
  return null;
}
