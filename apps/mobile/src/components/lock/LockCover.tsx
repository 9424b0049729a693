import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { CoveredContext } from '@/hooks/CoveredContext';

interface LockCoverProps extends PropsWithChildren {
  covered: boolean;
  /** What is drawn on the cover. */
  face: ReactNode;
}

/** Hides its children from eyes, fingers and screen readers. They stay mounted, so nothing typed is lost. */
export default function LockCover({ covered, face, children }: LockCoverProps): ReactNode {
  return (
    <>
      {/* Not `display: none`, which drops the native views and their scroll positions. */}
      <View
        collapsable={false}
        aria-hidden={covered}
        style={{ flex: 1, opacity: covered ? 0 : 1, pointerEvents: covered ? 'none' : 'auto' }}
      >
        <CoveredContext value={covered}>{children}</CoveredContext>
      </View>
      {covered && <View className="absolute inset-0 bg-page">{face}</View>}
    </>
  );
}
