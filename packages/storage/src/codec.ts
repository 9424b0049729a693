import { LIMITS } from '@journal/core';

const FORMAT_VERSION = 1;
const MOST_UTF8_BYTES_PER_UNIT = 3;

export class RecordTooLargeError extends Error {}

/** A stored value with the number of times that it has been written on this device. */
export interface Versioned<T> {
  write: number;
  value: T;
}

export type Decoded<T> = ({ state: 'ok' } & Versioned<T>) | { state: 'damaged' | 'newer' };

export type Guard<T> = (value: unknown) => value is T;

export function encode<T>({ write, value }: Versioned<T>): string {
  return JSON.stringify({ format: FORMAT_VERSION, write, value });
}

/** Android stores a row of any size, but cannot read one of over 2 MB back. */
export function encodeWithinLimit<T>(entry: Versioned<T>): string {
  const text = encode(entry);
  const mayExceed = text.length * MOST_UTF8_BYTES_PER_UNIT > LIMITS.recordBytes;
  if (mayExceed && new TextEncoder().encode(text).length > LIMITS.recordBytes)
    throw new RecordTooLargeError();
  return text;
}

export function decode<T>(text: string, isValid: Guard<T>): Decoded<T> {
  try {
    const { format, write, value } = JSON.parse(text) as Record<string, unknown>;
    if (typeof format === 'number' && format > FORMAT_VERSION) return { state: 'newer' };
    if (format === FORMAT_VERSION && typeof write === 'number' && isValid(value))
      return { state: 'ok', write, value };
  } catch {
    // Text that is not JSON is damaged, like any other wrong shape.
  }
  return { state: 'damaged' };
}
