import { LIMITS } from '@journal/core';

import { openValue, storedForm, versionOf, type Format } from './format';

const MOST_UTF8_BYTES_PER_UNIT = 3;

export class RecordTooLargeError extends Error {}

/** A stored value with the number of times that it has been written on this device. */
export interface Versioned<T> {
  write: number;
  value: T;
}

export type Decoded<T> = ({ state: 'ok' } & Versioned<T>) | { state: 'damaged' | 'newer' };

export function encode<T>(format: Format<T>, { write, value }: Versioned<T>): string {
  return JSON.stringify({ format: versionOf(format), write, value: storedForm(format, value) });
}

export function exceedsBytes(text: string, bytes: number): boolean {
  return text.length * MOST_UTF8_BYTES_PER_UNIT > bytes && new TextEncoder().encode(text).length > bytes;
}

/** Android stores a row of any size, but cannot read one of over 2 MB back. */
export function encodeWithinLimit<T>(format: Format<T>, entry: Versioned<T>): string {
  const text = encode(format, entry);
  if (exceedsBytes(text, LIMITS.recordBytes)) throw new RecordTooLargeError();
  return text;
}

/** An older value is upgraded in memory only. It is written in today's format at its next save. */
export function decode<T>(format: Format<T>, text: string): Decoded<T> {
  try {
    const { format: version, write, value } = JSON.parse(text) as Record<string, unknown>;
    const opened = openValue(format, version, value);
    if (opened.state !== 'ok') return opened;
    if (typeof write === 'number') return { state: 'ok', write, value: opened.value };
  } catch {
    // Text that is not JSON is damaged, like any other wrong shape.
  }
  return { state: 'damaged' };
}
