import { createContext, type ReactNode } from 'react';

/** Draws `node` above the screens under this id. Null takes it away. */
export const OverlayContext = createContext<(id: string, node: ReactNode) => void>(() => {
  throw new Error('An overlay must be drawn inside OverlayHost.');
});
