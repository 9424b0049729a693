import type { EventLoop } from './eventLoop';
import type { Realm } from './realm';
import type { StandIns } from '../../tests/support/native/device';

type Callback = (...args: unknown[]) => unknown;

const FRAME_MS = 16;
const WARNING_LEVEL = 2;

/** React's scheduler, which on a phone is native and runs each piece of work as a task. */
function reactScheduler(loop: EventLoop): object {
  function schedule(work: Callback, task = { id: 0 }): object {
    task.id = loop.after(0, () => {
      const rest = work(false);
      if (typeof rest === 'function') schedule(rest as Callback, task);
    });
    return task;
  }
  return {
    unstable_ImmediatePriority: 1,
    unstable_UserBlockingPriority: 2,
    unstable_NormalPriority: 3,
    unstable_LowPriority: 4,
    unstable_IdlePriority: 5,
    unstable_getCurrentPriorityLevel: () => 3,
    unstable_scheduleCallback: (_priority: number, work: Callback) => schedule(work),
    unstable_cancelCallback: ({ id }: { id: number }) => loop.cancel(id),
    unstable_shouldYield: () => false,
    unstable_requestPaint() {},
    unstable_now: () => loop.elapsed,
  };
}

/** What React Native's C++ puts into a runtime before the bundle runs. Warnings and errors go to `onFault`. */
export function installGlobals(realm: Realm, loop: EventLoop, onFault: (fault: unknown) => void): void {
  const cancel = (id: number): void => loop.cancel(id);
  Object.assign(realm, {
    setTimeout: (run: Callback, ms: number, ...args: unknown[]) => loop.after(ms, () => run(...args)),
    setInterval: (run: Callback, ms: number, ...args: unknown[]) => loop.every(ms, () => run(...args)),
    requestAnimationFrame: (run: Callback) => loop.after(FRAME_MS, () => run(loop.elapsed)),
    clearTimeout: cancel,
    clearInterval: cancel,
    cancelAnimationFrame: cancel,
    nativePerformanceNow: () => loop.elapsed,
    nativeRuntimeScheduler: reactScheduler(loop),
    nativeLoggingHook: (message: string, level: number) => level >= WARNING_LEVEL && onFault(message),
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$useAlwaysAvailableJSErrorHandling: true,
    RN$isRuntimeReady: () => true,
    RN$hasHandledFatalException: () => false,
    RN$notifyOfFatalException() {},
    RN$handleException: (error: unknown) => (onFault(error), true),
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({ bubblingEventTypes: {}, directEventTypes: {} }),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
  });
}

/** React Native's C++ modules, which take JavaScript's own functions and objects. */
export function runtimeModules(loop: EventLoop): StandIns {
  return {
    NativeMicrotasksCxx: { queueMicrotask },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (run: Callback) =>
        loop.after(1, () => run({ didTimeout: false, timeRemaining: () => 50 })),
      cancelIdleCallback: (id: number) => loop.cancel(id),
    },
    NativePerformanceCxx: {
      now: () => loop.elapsed,
      timeOrigin: () => 0,
      getSupportedPerformanceEntryTypes: () => [],
    },
    // Each flag falls back on its default, with no complaint that the module is missing.
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => undefined }),
  };
}
