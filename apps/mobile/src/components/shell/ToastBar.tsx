import { useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Appear, Icon, Text, type IconName } from '@/components/ui';
import { announce } from '@/lib/device/assistive';
import type { Toast } from '@/stores/toastStore';
import { cn, TONES, type Tone } from '@/theme';

const KINDS: Record<Toast['kind'], { icon: IconName; tone: Tone; shownMs: number }> = {
  done: { icon: 'checkmark-circle', tone: 'action', shownMs: 3000 },
  note: { icon: 'information-circle', tone: 'info', shownMs: 5000 },
  problem: { icon: 'alert-circle', tone: 'accent', shownMs: 7000 },
};

const HEADER_HEIGHT = 56;

interface ToastBarProps {
  toast: Toast;
  onExpire: () => void;
}

/** Under the header, where no keyboard covers it. Taps pass through it. */
export default function ToastBar({ toast, onExpire }: ToastBarProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { icon, tone, shownMs } = KINDS[toast.kind];

  useEffect(() => {
    if (Platform.OS !== 'web') announce(toast.message);
    const timer = setTimeout(onExpire, shownMs);
    return () => clearTimeout(timer);
  }, [toast, shownMs, onExpire]);

  return (
    <Appear
      rise={-12}
      style={{ position: 'absolute', top: top + HEADER_HEIGHT, left: 16, right: 16, pointerEvents: 'none' }}
    >
      <View
        role="alert"
        className={cn('flex-row gap-3 rounded-card border border-line px-4 py-3 shadow-lg', TONES[tone].tint)}
      >
        <Icon name={icon} color={TONES[tone].color} />
        <Text variant="label" className={cn('flex-1', TONES[tone].text)}>
          {toast.message}
        </Text>
      </View>
    </Appear>
  );
}
