import { decode, type Versioned } from './codec';
import type { Format } from './format';
import type { PrivateFiles } from './ports';

/** Why a stored value could not be used. */
export type FaultCause = 'damaged' | 'newer' | 'unreadable';

export type GoodCopy<T> = { state: 'ok'; text: string } & Versioned<T>;

/** What one row or file turned out to hold. */
export type Copy<T> =
  | GoodCopy<T>
  | { state: 'damaged' | 'newer'; text: string }
  | { state: 'unreadable' | 'absent'; text?: undefined };

export class UnreadableError extends Error {
  constructor(readonly fault: FaultCause) {
    super(`The stored value is ${fault}`);
  }
}

const SET_ASIDE_PREFIX = 'damaged-';

export function copyOf<T>(format: Format<T>, text: string | null): Copy<T> {
  return text === null ? { state: 'absent' } : { ...decode(format, text), text };
}

/** Never rejects. A read that fails is tried once more, since a busy database fails only for a moment. */
export function readCopy<T>(format: Format<T>, read: () => Promise<string | null>): Promise<Copy<T>> {
  return read()
    .catch(read)
    .then(
      (text) => copyOf(format, text),
      () => ({ state: 'unreadable' }),
    );
}

/** The first reason, among copies of one value, why it could not be read. Null where none exists. */
export function faultAmong(copies: readonly Copy<unknown>[]): FaultCause | null {
  const causes = ['newer', 'unreadable', 'damaged'] as const;
  return causes.find((cause) => copies.some(({ state }) => state === cause)) ?? null;
}

export const isSetAsideName = (name: string): boolean => name.startsWith(SET_ASIDE_PREFIX);

/** Keeps bytes that are about to be replaced. A second try with the same bytes adds no file. */
export async function setAside(files: PrivateFiles, folder: string, text: string): Promise<void> {
  const count = (await files.names(folder)).filter(isSetAsideName).length;
  const nameAt = (place: number): string => `${SET_ASIDE_PREFIX}${place}.txt`;
  if (count > 0 && (await files.readText(folder, nameAt(count)).catch(() => null)) === text) return;
  await files.writeText(folder, nameAt(count + 1), text);
}
