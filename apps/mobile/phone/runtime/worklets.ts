import { runInContext } from 'node:vm';

import type { EventLoop } from './eventLoop';
import { copyInto, createRealm, type Realm } from './realm';
import { serializers, unpack } from './serializables';

type Worklet = (...args: unknown[]) => unknown;

const FRAME_MS = 16;
const RUNTIME_KIND = { app: 1, ui: 2 };
const doNothing = (): void => undefined;

/**
 * The native side of react-native-worklets and Reanimated. Worklets run from their shipped source in a second
 * runtime, as on the UI thread, where they reach only what they captured. Animated styles are computed and not drawn.
 */
export class WorkletRuntime {
  private readonly ui: Realm;
  private readonly eventHandlers = new Map<number, { handler: object; event: string; tag: number }>();
  private lastHandlerId = 0;

  constructor(
    private readonly app: Realm,
    private readonly loop: EventLoop,
  ) {
    this.ui = createRealm(app.Date.now);
  }

  readonly modules = {
    WorkletsModule: {
      installTurboModule: () => this.installWorklets(),
      start: doNothing,
    },
    ReanimatedModule: { installTurboModule: () => this.installReanimated() },
  };

  /** Gives a view's event to the worklets that listen for it. */
  dispatch(tag: number, event: string, payload: object): void {
    for (const listener of [...this.eventHandlers.values()]) {
      if (listener.tag !== tag || listener.event !== event) continue;
      this.inUi(listener.handler)(
        this.loop.elapsed,
        copyInto(this.ui, { ...payload, eventName: `${tag}${event}` }),
      );
    }
  }

  private inUi = (ref: unknown): Worklet => unpack(ref, this.ui) as Worklet;

  private proxyFor(realm: Realm): Record<string, unknown> {
    const { app, ui, loop } = this;
    const runSync = (worklet: object): unknown => {
      const result = this.inUi(worklet)();
      return result === undefined ? undefined : unpack(result, realm);
    };
    const callInApp = (fn: object, args: unknown[]): void => void (unpack(fn, app) as Worklet)(...args);
    return {
      ...serializers(realm, ui),
      loadUnpackersWithCode(...parts: string[]) {
        // Each unpacker comes as its code, its location and its source map.
        for (const code of parts.filter((_, at) => at % 3 === 0)) runInContext(code, ui)();
      },
      runOnUISync: runSync,
      runOnRuntimeSyncWithId: (_id: number, worklet: object) => runSync(worklet),
      scheduleOnRuntimeWithId: (_id: number, worklet: object) => loop.after(0, () => this.inUi(worklet)()),
      scheduleOnUI: (worklets: object, args: object) =>
        loop.after(0, () => {
          const argumentLists = unpack(args, ui) as unknown[][];
          (unpack(worklets, ui) as Worklet[]).forEach((worklet, at) => worklet(...(argumentLists[at] ?? [])));
        }),
      scheduleOnRN: (fn: object, args?: object) =>
        loop.after(0, () => callInApp(fn, args ? (unpack(args, app) as unknown[]) : [])),
      handlePromise: (settle: object, value: object) =>
        loop.after(0, () => callInApp(settle, [unpack(value, app)])),
      registerCustomSerializable: doNothing,
      setDynamicFeatureFlag: doNothing,
      getStaticFeatureFlag: () => false,
      getUIRuntimeHolder: () => ({}),
      getUISchedulerHolder: () => ({}),
    };
  }

  private installWorklets(): boolean {
    const { app, ui, loop } = this;
    const proxy = this.proxyFor(ui);
    for (const [name, create] of Object.entries(proxy))
      if (name.startsWith('createSer')) ui[`_${name}`] = create;
    Object.assign(ui, {
      __RUNTIME_KIND: RUNTIME_KIND.ui,
      __RUNTIME_NAME: 'UI',
      __DEV__: false,
      _WORKLET: true,
      __workletsModuleProxy: proxy,
      __nativeRequestAnimationFrame: (draw: Worklet) => loop.after(FRAME_MS, () => draw(loop.elapsed)),
      __drainMicrotasks: doNothing,
      _toString: String,
      HermesInternal: { enqueueJob: queueMicrotask },
      performance: { now: () => loop.elapsed },
    });
    Object.assign(app, {
      __RUNTIME_KIND: RUNTIME_KIND.app,
      _WORKLET: false,
      __workletsModuleProxy: this.proxyFor(app),
    });
    return true;
  }

  private installReanimated(): boolean {
    Object.assign(this.ui, {
      _getAnimationTimestamp: () => this.loop.elapsed,
      _updateProps: doNothing,
      _dispatchCommand: doNothing,
      _maybeFlushUIUpdatesQueue: doNothing,
    });
    this.app._REANIMATED_IS_REDUCED_MOTION = false;
    this.app.__reanimatedModuleProxy = {
      registerEventHandler: (handler: object, event: string, tag: number) => {
        this.eventHandlers.set(++this.lastHandlerId, { handler, event, tag });
        return this.lastHandlerId;
      },
      unregisterEventHandler: (id: number) => this.eventHandlers.delete(id),
      getStaticFeatureFlag: () => false,
      getSettledUpdates: () => [],
      setCSSEventHandler: doNothing,
      setDynamicFeatureFlag: doNothing,
      configureLayoutAnimationBatch: doNothing,
      markNodeAsRemovable: doNothing,
      unmarkNodeAsRemovable: doNothing,
    };
    return true;
  }
}
