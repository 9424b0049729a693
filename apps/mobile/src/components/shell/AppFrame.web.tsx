import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { useWords } from '@/i18n/useWords';
import { useScheme } from '@/theme';

/** In a wide window, the app sits in a column as wide as a phone. */
export default function AppFrame({ children }: PropsWithChildren): ReactNode {
  const { t, language } = useWords();
  const scheme = useScheme();

  useEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = scheme;
    document.title = t('common.appName');
  }, [t, language, scheme]);

  return (
    <View className="flex-1 items-center bg-backdrop">
      <View role="main" className="w-full max-w-120 flex-1 overflow-hidden bg-page">
        {children}
      </View>
    </View>
  );
}
