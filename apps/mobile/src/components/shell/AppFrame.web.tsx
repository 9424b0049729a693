import './coveredScreens.css';
import './headingSizes.css';

import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { preloadMotion } from '@/components/motion';
import { useI18n } from '@/i18n/useI18n';
import { useScheme } from '@/theme';

const FETCH_AFTER_MS = 500;

/** In a wide window, the app sits in a column as wide as a phone. */
export default function AppFrame({ children }: PropsWithChildren): ReactNode {
  const { t, language } = useI18n();
  const scheme = useScheme();

  useEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = scheme;
    document.title = t('common.appName');
  }, [t, language, scheme]);

  // Ahead of need, so that a letter opens at once, and also if the connection has gone by then.
  useEffect(() => {
    const timer = setTimeout(() => void preloadMotion().catch(() => undefined), FETCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View className="flex-1 items-center bg-backdrop">
      <View role="main" className="w-full max-w-120 flex-1 overflow-hidden bg-page">
        {/* The router's own provider reports no insets in a browser. */}
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </View>
    </View>
  );
}
