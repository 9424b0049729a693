import '@/theme/global.css';

import {
  DarkTheme,
  DefaultTheme,
  SplashScreen,
  Stack,
  ThemeProvider,
  type ErrorBoundaryProps,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { AppFrame, ToastBar, Trouble } from '@/components/shell';
import { OverlayHost, TapShield } from '@/components/ui';
import { useCalendarRevokedToast } from '@/screens/calendar/useCalendarRevokedToast';
import LockGate from '@/screens/lock/LockGate';
import LockOfferSheet from '@/screens/lock/LockOfferSheet';
import { useReminderTap } from '@/screens/reminders/useReminderTap';
import { waitingExcept } from '@/screens/shell/screenLayouts';
import { startApp, stopApp, useAppStore } from '@/stores/appStore';
import { isCovered, useLockStore } from '@/stores/lock/lockStore';
import { dismissToast, useToastStore } from '@/stores/toastStore';
import { usePalette, useScheme } from '@/theme';

void SplashScreen.preventAutoHideAsync();

const screenLayout = waitingExcept('(tabs)');

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <Trouble kind="crashed" onRetry={() => void retry()} />;
}

function Routes(): ReactNode {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { page } = usePalette();

  // No native modal presentation: it would draw above the toast and the app lock.
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: page } }}>
      <Stack screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="cycle/[id]/share" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="insights/report/[period]/share" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
    </ThemeProvider>
  );
}

/** A tapped reminder and a toast both wait for the unlock: a toast is read aloud even where it is hidden. */
function Arrivals(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const covered = useLockStore(isCovered);
  useReminderTap(!covered);
  useCalendarRevokedToast();
  return toast && !covered && <ToastBar key={toast.id} toast={toast} onExpire={dismissToast} />;
}

export default function RootLayout(): ReactNode {
  const phase = useAppStore((state) => state.phase);

  useEffect(() => {
    void startApp();
    return stopApp;
  }, []);

  useEffect(() => {
    if (phase !== 'loading') void SplashScreen.hideAsync();
  }, [phase]);

  return (
    <AppFrame>
      <StatusBar style="auto" />
      {(phase === 'today' || phase === 'ready') && (
        <LockGate>
          <OverlayHost>
            <Routes />
            {phase === 'ready' && <LockOfferSheet />}
          </OverlayHost>
          {phase === 'ready' && <Arrivals />}
        </LockGate>
      )}
      {phase === 'failed' && <Trouble kind="loadFailed" onRetry={() => void startApp()} />}
      <TapShield />
    </AppFrame>
  );
}
