import { yieldToUi } from '@journal/storage';

const SLICE_MS = 12;

/** Call the result often in a long job. It gives way to the screen only once a frame's time is used up. */
export function createPacer(): () => Promise<void> {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < SLICE_MS) return;
    await yieldToUi();
    since = performance.now();
  };
}
