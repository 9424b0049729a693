import { createContext } from 'react';

/** True while the app lock or the app switcher's cover is up. A modal would draw over either, so it hides. */
export const CoveredContext = createContext(false);
