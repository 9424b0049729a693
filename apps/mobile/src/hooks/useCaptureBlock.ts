import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';

import { allowCapture, blockCapture } from '@/lib/security/screenCapture';

/** Blocks screenshots while the calling screen has focus. A device that refuses still shows the letter. */
export function useCaptureBlock(): void {
  const holder = useId();
  useFocusEffect(
    useCallback(() => {
      blockCapture(holder).catch(() => undefined);
      return () => void allowCapture(holder).catch(() => undefined);
    }, [holder]),
  );
}
