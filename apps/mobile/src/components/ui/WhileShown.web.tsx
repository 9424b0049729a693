import { useIsFocused } from 'expo-router';
import { Activity, type PropsWithChildren, type ReactNode } from 'react';

/**
 * A screen under another is `display: none`. A list there would measure its rows as 0 high and draw them all
 * to fill the view, so it rests until its screen is back.
 */
export default function WhileShown({ children }: PropsWithChildren): ReactNode {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
