import { createContext } from 'react';

export interface ScreenPlace {
  /** A swipe back uncovers a `covered` screen. A `hidden` one is a tab that is not selected. */
  current(): 'top' | 'covered' | 'hidden';
  /** Gives a function that stops listening. */
  onTop(listener: () => void): () => void;
}

/** Where the screen that a component is drawn in stands. Asking does not draw it again when that changes. */
export const ScreenPlaceContext = createContext<ScreenPlace>({
  current: () => 'top',
  onTop: () => () => undefined,
});
