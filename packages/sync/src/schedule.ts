import { createQueue } from '@journal/storage';

const AFTER_CHANGE_MS = 2000;
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 15 * 60_000;

interface Schedule {
  /** Resolves after a run that began after this call. */
  now(): Promise<void>;
  /** Changes that come close together share a run. */
  soon(): void;
}

/** Runs `task` one at a time, and again, ever more slowly, for as long as it leaves work. It must not reject. */
export function createSchedule(task: () => Promise<'done' | 'again'>, signal: AbortSignal): Schedule {
  const enqueue = createQueue();
  let waiting: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  signal.addEventListener('abort', () => clearTimeout(timer));

  function after(delayMs: number): void {
    clearTimeout(timer);
    if (!signal.aborted) timer = setTimeout(() => void now(), delayMs);
  }

  async function run(): Promise<void> {
    waiting = null;
    clearTimeout(timer);
    timer = undefined;
    if (signal.aborted) return;
    if ((await task()) === 'done') {
      retryMs = FIRST_RETRY_MS;
      return;
    }
    // A change during the run has already asked for the next one.
    if (timer === undefined) after(retryMs);
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }

  function now(): Promise<void> {
    return (waiting ??= enqueue(run));
  }

  return {
    now,
    soon() {
      retryMs = FIRST_RETRY_MS;
      after(AFTER_CHANGE_MS);
    },
  };
}
