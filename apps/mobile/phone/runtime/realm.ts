import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { constants, createContext, runInContext } from 'node:vm';

/** The global object of one JavaScript runtime. */
export type Realm = typeof globalThis & Record<string, unknown>;

const HERMES_GAPS = readFileSync(join(__dirname, '../../../../scripts/hermes-gaps.js'), 'utf8');

/** An empty runtime with Hermes's gaps, whose `Date` reads `now`. */
export function createRealm(now: () => number): Realm {
  // In an ordinary context every global is reached through an interceptor, which spoils timings.
  const realm = createContext(constants.DONT_CONTEXTIFY) as Realm;
  runInContext(`${HERMES_GAPS}; delete globalThis.WebAssembly`, realm);
  realm.Date.now = now;
  realm.Date = new Proxy(realm.Date, {
    construct: (target, args, subclass) =>
      Reflect.construct(target, args.length > 0 ? args : [now()], subclass),
  });
  return Object.assign(realm, { global: realm, atob, btoa, ...textCodecs(realm) });
}

function textCodecs(realm: Realm): object {
  return {
    TextDecoder,
    TextEncoder: class extends TextEncoder {
      encode(text?: string): Uint8Array<ArrayBuffer> {
        return new realm.Uint8Array(super.encode(text));
      }
    },
  };
}

function isPlainObject(value: object): boolean {
  const prototype = Object.getPrototypeOf(value);
  return prototype === null || Object.getPrototypeOf(prototype) === null;
}

/**
 * Copies data into a realm, as crossing to or from native code does, so that `instanceof` holds there.
 * Native objects cross as they are, bytes are shared, and functions go through `mapFunction`.
 */
export function copyInto(realm: Realm, value: unknown, mapFunction = (fn: unknown): unknown => fn): unknown {
  if (typeof value === 'function') return mapFunction(value);
  if (typeof value !== 'object' || value === null) return value;
  if (ArrayBuffer.isView(value))
    return new realm.Uint8Array(value.buffer, value.byteOffset, value.byteLength);
  if (Array.isArray(value)) return realm.Array.from(value, (item) => copyInto(realm, item, mapFunction));
  if (value instanceof Error) return Object.assign(new realm.Error(value.message), { ...value });
  if (!isPlainObject(value)) return value;
  const copy = new realm.Object() as Record<string, unknown>;
  for (const [key, item] of Object.entries(value)) copy[key] = copyInto(realm, item, mapFunction);
  return copy;
}
