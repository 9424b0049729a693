import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { LockCover, LockScreen } from '@/components/lock';
import { allowCapture, blockCapture } from '@/lib/security/screenCapture';
import {
  enterWithoutPasscode,
  isCovered,
  relock,
  unlockJournal,
  useLockStore,
} from '@/stores/lock/lockStore';

const CAPTURE_HOLDER = 'app-lock';

/** Everything that can show the journal goes inside. */
export default function LockGate({ children }: PropsWithChildren): ReactNode {
  const enabled = useLockStore((state) => state.enabled);
  const locked = useLockStore((state) => state.locked);
  const problem = useLockStore((state) => state.problem);
  const covered = useLockStore(isCovered);

  useEffect(() => relock, []);

  // Android takes its picture for the app switcher before a cover can be drawn. Blocking capture blanks it.
  useEffect(() => {
    if (!enabled || Platform.OS !== 'android') return;
    blockCapture(CAPTURE_HOLDER).catch(() => undefined);
    return () => void allowCapture(CAPTURE_HOLDER).catch(() => undefined);
  }, [enabled]);

  const face = locked && (
    <LockScreen
      problem={problem}
      onUnlock={() => void unlockJournal()}
      onEnter={() => void enterWithoutPasscode()}
    />
  );
  return (
    <LockCover covered={covered} face={face}>
      {children}
    </LockCover>
  );
}
