import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { usePalette } from '@/theme';

export default function AppFrame({ children }: PropsWithChildren): ReactNode {
  const { page } = usePalette();
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return (
    <KeyboardProvider>
      <View className="flex-1 bg-page">{children}</View>
    </KeyboardProvider>
  );
}
