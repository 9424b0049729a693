import { accept, refuse, type RefusalCode, type Result } from '@journal/core';
import { RecordTooLargeError, UnreadableError } from '@journal/storage';

function codeOf(error: unknown): RefusalCode {
  if (error instanceof UnreadableError) return error.fault === 'newer' ? 'stored-by-newer' : 'unreadable';
  return error instanceof RecordTooLargeError ? 'record-too-large' : 'storage-failed';
}

/** Runs a task that touches storage, and turns its failure into a refusal that a screen can word. */
export async function attempt<T, Code extends string>(
  task: () => Promise<Result<T, Code>>,
): Promise<Result<T, Code> | Result<never>> {
  try {
    return await task();
  } catch (error) {
    return refuse({ code: codeOf(error) });
  }
}

/** For a task that has no rule of its own to refuse with. */
export function attemptWrite<T>(task: () => Promise<T>): Promise<Result<T>> {
  return attempt(async () => accept(await task()));
}
