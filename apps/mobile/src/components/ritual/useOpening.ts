import { useEffect, useRef, useState } from 'react';
import { Easing, useSharedValue, withDelay, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useI18n } from '@/i18n/useI18n';
import { announce } from '@/lib/device/assistive';
import { haptic } from '@/lib/device/haptics';

interface Opening {
  hold: SharedValue<number>;
  snap: SharedValue<number>;
  progress: SharedValue<number>;
  spent: SharedValue<boolean>;
  /** Why the last try left the letter sealed. */
  problem: string | null;
  open(): void;
}

const SNAP_MS = 750;
const PAUSE_MS = 280;
const OPENING_MS = 3000;

/** Asks `unseal` first, and breaks the seal only if that gives no problem. */
export function useOpening(unseal: () => Promise<string | null>, onUnfolded: () => void): Opening {
  const { t } = useI18n();
  const reduced = useReducedMotion();
  const hold = useSharedValue(0);
  const snap = useSharedValue(0);
  const progress = useSharedValue(0);
  const spent = useSharedValue(false);
  const [problem, setProblem] = useState<string | null>(null);
  const canOpen = useRef(true);
  const mounted = useRef(true);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);

  async function open(): Promise<void> {
    if (!canOpen.current) return;
    canOpen.current = false;
    spent.set(true);
    const refused = await unseal();
    if (!mounted.current) return;
    setProblem(refused);
    if (refused !== null) {
      canOpen.current = true;
      spent.set(false);
      hold.set(withTiming(0));
      haptic('warning');
      announce(refused);
      return;
    }

    haptic('heavy');
    announce(t('ritual.opening'));
    if (reduced) return onUnfolded();
    hold.set(1);
    snap.set(withTiming(1, { duration: SNAP_MS, easing: Easing.linear }));
    const unfolding = withTiming(1, { duration: OPENING_MS, easing: Easing.linear }, (finished) => {
      if (finished) scheduleOnRN(onUnfolded);
    });
    progress.set(withDelay(PAUSE_MS, unfolding));
  }

  return { hold, snap, progress, spent, problem, open: () => void open() };
}
