import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** Keeps a group of pills on one line that scrolls sideways, from edge to edge of the screen. */
export default function PillStrip({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="px-4"
    >
      {children}
    </ScrollView>
  );
}
