import { Suspense, type ComponentType, type ReactNode } from 'react';

import { useParts, type Parts } from './fetchParts.web';

/** In a browser these come in a script of their own, which `AppFrame` fetches just after the start. */
function onArrival<Name extends keyof Parts>(name: Name): Parts[Name] {
  function Arrived(props: object): ReactNode {
    const Part = useParts()[name] as ComponentType<object>;
    return <Part {...props} />;
  }
  return function Arriving(props: object): ReactNode {
    return (
      <Suspense>
        <Arrived {...props} />
      </Suspense>
    );
  };
}

export const Ritual = onArrival('Ritual');
export const SealingScene = onArrival('SealingScene');
export const Zoomable = onArrival('Zoomable');
