import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';

import { allowCapture, blockCapture } from '@/lib/security/screenCapture';

/** Blocks screenshots while the calling screen has focus. A device that refuses still shows the letter. */
export function useCaptureBlock(active = true): void {
  const holder = useId();
  useFocusEffect(
    useCallback(() => {
      if (!active) return undefined;
      blockCapture(holder).catch(() => undefined);
      return () => void allowCapture(holder).catch(() => undefined);
    }, [active, holder]),
  );
}
