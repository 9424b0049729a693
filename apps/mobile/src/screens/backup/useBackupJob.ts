import type { Job } from '@journal/backup';
import { useEffect, useRef, useState } from 'react';

interface BackupJob {
  /** From 0 to 1, or null while nothing runs. */
  progress: number | null;
  /** Does nothing while a task runs. */
  start(task: (job: Job) => Promise<void>): void;
  cancel(): void;
}

/** One cancellable task at a time. Leaving the screen cancels it. */
export function useBackupJob(): BackupJob {
  const [progress, setProgress] = useState<number | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  function start(task: (job: Job) => Promise<void>): void {
    if (running.current) return;
    running.current = new AbortController();
    setProgress(0);
    // Whole percents, so that ten thousand steps draw a hundred times.
    const onProgress = (share: number): void => setProgress(Math.floor(share * 100) / 100);
    void task({ signal: running.current.signal, onProgress }).finally(() => {
      running.current = null;
      setProgress(null);
    });
  }

  return { progress, start, cancel: () => running.current?.abort() };
}
