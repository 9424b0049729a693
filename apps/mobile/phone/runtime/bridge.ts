import type { DeclaredApi, MemberKind } from './declaredApi';
import type { EventLoop } from './eventLoop';
import { copyInto, type Realm } from './realm';
import { EventEmitter, SharedObject } from '../../tests/support/native/sharedObject';

type Method = (...args: unknown[]) => unknown;
type Members = Record<string, unknown>;
type NativeClass = new (...args: unknown[]) => object;

export interface CallCounts {
  /** Calls that block JavaScript, by a name such as `FileSystem.FileSystemFile.exists`. */
  sync: Map<string, number>;
  async: Map<string, number>;
}

const wrapped = new WeakSet<object>();
const HOST = globalThis as Realm;
const isAsync = (method: unknown): boolean => (method as object).constructor.name === 'AsyncFunction';

function findDescriptor(object: object | null, name: string): PropertyDescriptor | undefined {
  if (!object) return undefined;
  return Object.getOwnPropertyDescriptor(object, name) ?? findDescriptor(Object.getPrototypeOf(object), name);
}

/** Puts stand-ins behind what a native call is: copied arguments, answers in a later task, and a count. */
export class Bridge {
  readonly calls: CallCounts = { sync: new Map(), async: new Map() };
  /** One stand-in calling another is no native call. */
  private inNative = false;

  constructor(
    private readonly realm: Realm,
    private readonly loop: EventLoop,
    private readonly onFault: (fault: unknown) => void,
  ) {}

  /** A React Native module has the members of its stand-in, and no others. */
  turboModule(name: string, standIn: object): object {
    const module = new this.realm.Object() as Members;
    for (const [member, value] of Object.entries(standIn)) {
      module[member] = typeof value === 'function' ? this.expose(`${name}.${member}`, value) : value;
    }
    return module;
  }

  /** An Expo module has the members that its native source declares. Using one that has no stand-in is a fault. */
  expoModule(name: string, api: DeclaredApi, standIn: Members = {}): EventEmitter {
    const module = new EventEmitter() as EventEmitter & Members;
    for (const [member, value] of Object.entries(standIn)) {
      // Constants may be declared in bulk, which is not read.
      if (typeof value !== 'function' && !api.members.has(member)) module[member] = value;
    }
    this.defineMembers(module, name, api.members, standIn);
    for (const [className, classApi] of api.classes) {
      const label = `${name}.${className}`;
      const Class = (standIn[className] as NativeClass | undefined) ?? class extends SharedObject {};
      if (wrapped.has(Class))
        throw new Error(`Define ${label} inside its module's function: each run wraps it`);
      wrapped.add(Class);
      this.defineMembers(Class.prototype, label, classApi.members, Class.prototype);
      this.defineMembers(Class, label, classApi.statics, Class);
      const construct = this.expose(`${label}.constructor`, function (this: unknown, ...args) {
        return Reflect.construct(Class, args, this as NativeClass);
      });
      module[className] = new Proxy(Class, {
        construct: (_, args, Sub) => construct.apply(Sub, args) as object,
      });
    }
    return module;
  }

  private defineMembers(
    target: object,
    owner: string,
    members: Map<string, MemberKind>,
    standIn: object,
  ): void {
    for (const [name, kind] of members) {
      const label = `${owner}.${name}`;
      const { value, get, set } = findDescriptor(standIn, name) ?? {};
      const missing = (): never => {
        const error = new Error(`${label} has no stand-in. Add one in tests/support/native.`);
        this.onFault(error);
        throw error;
      };
      let descriptor: PropertyDescriptor;
      if (kind === 'constant') descriptor = { value, writable: true };
      else if (kind === 'property') {
        descriptor = {
          get: this.expose(label, get ?? missing),
          set: set && this.expose(label, set as Method),
        };
      } else if (value && isAsync(value) !== (kind === 'async')) throw new Error(`${label} must be ${kind}`);
      else descriptor = { value: this.expose(label, value ?? missing), writable: true };
      Object.defineProperty(target, name, { ...descriptor, configurable: true, enumerable: true });
    }
  }

  private expose(label: string, method: Method): Method {
    const call = (target: unknown, args: unknown[]): unknown => {
      if (this.inNative) return method.apply(target, args);
      const counts = this.calls[isAsync(method) ? 'async' : 'sync'];
      counts.set(label, (counts.get(label) ?? 0) + 1);
      const copies = args.map((arg) => copyInto(HOST, arg ?? undefined, (fn) => this.callback(fn as Method)));
      const run = (): unknown => this.native(() => method.apply(target, copies));
      if (isAsync(method)) return this.later(run);
      try {
        return copyInto(this.realm, run());
      } catch (error) {
        throw copyInto(this.realm, error);
      }
    };
    return function (this: unknown, ...args) {
      return call(this, args);
    };
  }

  /** Runs native-side code, whose own use of the stand-ins is not counted. */
  native<T>(run: () => T): T {
    const before = this.inNative;
    this.inNative = true;
    try {
      return run();
    } finally {
      this.inNative = before;
    }
  }

  private callback(fn: Method): Method {
    return (...args) => void this.loop.after(0, () => fn(...args.map((arg) => copyInto(this.realm, arg))));
  }

  private later(run: () => unknown): Promise<unknown> {
    return new this.realm.Promise((resolve, reject) => {
      const answer = [this.callback(resolve), this.callback(reject)];
      this.loop.after(0, () => void (run() as Promise<unknown>).then(...answer));
    });
  }
}
