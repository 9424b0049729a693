import { accept, refuse, type Result } from '@journal/core';
import { RecordTooLargeError } from '@journal/storage';

/** Runs a task that touches storage, and turns its failure into a refusal that a screen can word. */
export async function attempt<T, Code extends string>(
  task: () => Promise<Result<T, Code>>,
): Promise<Result<T, Code> | Result<never>> {
  try {
    return await task();
  } catch (error) {
    return refuse({ code: error instanceof RecordTooLargeError ? 'record-too-large' : 'storage-failed' });
  }
}

/** For a task that has no rule of its own to refuse with. */
export function attemptWrite<T>(task: () => Promise<T>): Promise<Result<T>> {
  return attempt(async () => accept(await task()));
}
