import { useNavigation, useRoute } from 'expo-router';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { ScreenPlaceContext, type ScreenPlace } from '@/hooks/ScreenPlaceContext';

export default function ScreenPlaceProvider({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  const { key } = useRoute();
  const place = useMemo<ScreenPlace>(
    () => ({
      current() {
        if (navigation.isFocused()) return 'top';
        const state = navigation.getState();
        return state?.type === 'tab' && state.routes[state.index]?.key !== key ? 'hidden' : 'covered';
      },
      onTop: (listener) => navigation.addListener('focus', listener),
    }),
    [navigation, key],
  );
  return <ScreenPlaceContext value={place}>{children}</ScreenPlaceContext>;
}
