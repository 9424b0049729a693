import type { ComponentType, ReactNode } from 'react';

import { useParts, type Parts } from './fetchParts.web';

/** In a browser these come in a script of their own, which `AppFrame` fetches just after the start. */
function onArrival<Name extends keyof Parts>(name: Name): Parts[Name] {
  return function Arriving(props: object): ReactNode {
    const Part = useParts()?.[name] as ComponentType<object> | undefined;
    return Part && <Part {...props} />;
  };
}

export const Ritual = onArrival('Ritual');
export const SealingScene = onArrival('SealingScene');
export const Zoomable = onArrival('Zoomable');
