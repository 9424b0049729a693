import type { ReactElement } from 'react';

import ScreenPlaceProvider from './ScreenPlaceProvider';
import WholeJournalGate from './WholeJournalGate';

interface ScreenLayoutProps {
  route: { name: string };
  children: ReactElement;
}

/** A navigator's `screenLayout`. Every route but the one that leads to Today waits, so a new route is safe as it is. */
export function waitingExcept(routeName: string): (props: ScreenLayoutProps) => ReactElement {
  return function layOut({ route, children }) {
    return (
      <ScreenPlaceProvider>
        {route.name === routeName ? children : <WholeJournalGate>{children}</WholeJournalGate>}
      </ScreenPlaceProvider>
    );
  };
}
