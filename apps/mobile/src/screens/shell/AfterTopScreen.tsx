import { useIsFocused } from 'expo-router';
import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Draws a page that opens already covered only once the screen above it has been drawn. */
export default function AfterTopScreen({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, useIsFocused()) ? children : null;
}
