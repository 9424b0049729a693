import { createContext } from 'react';

/** True while the app lock or the app switcher's cover is up. */
export const CoveredContext = createContext(false);
