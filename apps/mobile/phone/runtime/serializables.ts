import type { Realm } from './realm';

type Fields = Record<string, unknown>;
type Unpacker = (...args: unknown[]) => unknown;
/** A value that can be rebuilt in either runtime, as `Serializable::toJSValue` does. */
type Serializable = (realm: Realm) => unknown;

const nativeState = new WeakMap<object, Serializable>();

export const unpack = (ref: unknown, realm: Realm): unknown => {
  const serializable = nativeState.get(ref as object);
  if (!serializable) throw new Error('[Worklets] The value is not a serializable');
  return serializable(realm);
};

export function refTo(realm: Realm, serializable: Serializable): object {
  const ref = Object.assign(new realm.Object(), { __serializableRef: true });
  nativeState.set(ref, serializable);
  return ref;
}

const unpacker = (realm: Realm, name: string): Unpacker => realm[`__${name}Unpacker`] as Unpacker;

function oncePerRealm(serializable: Serializable): Serializable {
  const built = new Map<Realm, unknown>();
  return (realm) => {
    if (!built.has(realm)) built.set(realm, serializable(realm));
    return built.get(realm);
  };
}

function objectIn(realm: Realm, refs: Fields): Fields {
  const object = new realm.Object() as Fields;
  for (const [key, ref] of Object.entries(refs)) object[key] = unpack(ref, realm);
  return object;
}

const arrayIn = (realm: Realm, refs: unknown[]): unknown[] =>
  realm.Array.from(refs, (ref) => unpack(ref, realm));

/** The `create…` functions that react-native-worklets' C++ gives to `home`. Shared values live in `ui`. */
export function serializers(home: Realm, ui: Realm): Record<string, unknown> {
  const ref = (serializable: Serializable, retains = false): object =>
    refTo(home, retains ? oncePerRealm(serializable) : serializable);
  const asItIs = (value?: unknown): object => ref(() => value);
  const worklet = (refs: Fields, retains: boolean): object =>
    ref((realm) => unpacker(realm, 'value')(objectIn(realm, refs)), retains);

  /** Called in the other runtime, it throws. That is how a missing 'worklet' directive shows on a phone. */
  function remoteFunction(fn: unknown): object {
    const serializable: Serializable = (realm) => {
      if (realm === home) return fn;
      const guard = unpacker(realm, 'remoteFunction')() as object;
      nativeState.set(guard, serializable);
      return guard;
    };
    return ref(serializable);
  }

  return {
    ...Object.fromEntries(
      ['String', 'Number', 'Boolean', 'BigInt', 'Undefined', 'HostObject'].map((type) => [
        `createSerializable${type}`,
        asItIs,
      ]),
    ),
    createSerializableNull: () => asItIs(null),
    createSerializableArray: (refs: unknown[], retains: boolean) =>
      ref((realm) => arrayIn(realm, refs), retains),
    createSerializableObject: (refs: Fields, retains: boolean) =>
      ref((realm) => objectIn(realm, refs), retains),
    createSerializableMap: (keys: unknown[], values: unknown[]) =>
      ref((realm) => new realm.Map(keys.map((key, at) => [unpack(key, realm), unpack(values[at], realm)]))),
    createSerializableSet: (refs: unknown[]) => ref((realm) => new realm.Set(arrayIn(realm, refs))),
    createSerializableRegExp: (source: string, flags: string) =>
      ref((realm) => new realm.RegExp(source, flags)),
    createSerializableError: (name: string, message: string) =>
      ref((realm) => Object.assign(new realm.Error(message), { name })),
    createSerializableSynchronizable: (held: object) => held,
    createSerializableWorklet: worklet,
    createSerializableNonWorkletFunction: remoteFunction,
    createSerializableLEGACY: (refs: Fields, source: unknown) =>
      '__workletHash' in refs
        ? worklet(refs, false)
        : typeof source === 'function'
          ? remoteFunction(source)
          : ref((realm) => objectIn(realm, refs)),

    createShareable(
      hostId: number,
      initial: object,
      _now: boolean,
      decorateHost: object,
      decorateGuest: object,
    ) {
      const hosted = oncePerRealm(() =>
        unpacker(ui, 'shareableHost')(unpack(initial, ui), unpack(decorateHost, ui)),
      );
      const serializable: Serializable = (realm) =>
        realm === ui
          ? hosted(ui)
          : unpacker(realm, 'shareableGuest')(
              hostId,
              refTo(realm, serializable),
              unpack(decorateGuest, realm),
            );
      return ref(serializable);
    },

    createSynchronizable(value: unknown, isFixed: boolean) {
      const cell = { value, isFixed };
      const refIn = (realm: Realm): object => {
        const held = refTo(realm, (other) => unpacker(other, 'synchronizable')(refIn(other), isFixed));
        cells.set(held, cell);
        return held;
      };
      return refIn(home);
    },
    synchronizableGetDirty: (held: object) => readCell(held, home),
    synchronizableGetBlocking: (held: object) => readCell(held, home),
    synchronizableSetDirty: writeCell,
    synchronizableSetBlocking: writeCell,
    synchronizableLock() {},
    synchronizableUnlock() {},
  };
}

const cells = new WeakMap<object, { value: unknown; isFixed: boolean }>();

function readCell(held: object, realm: Realm): unknown {
  const cell = cells.get(held);
  return cell?.isFixed ? cell.value : unpack(cell?.value, realm);
}

function writeCell(held: object, value: unknown): void {
  Object.assign(cells.get(held) ?? {}, { value });
}
