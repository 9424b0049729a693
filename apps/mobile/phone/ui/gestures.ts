import type { Surface } from './surface';
import { ancestors, frameOnScreen, type Point, type View } from './view';
import type { EventLoop } from '../runtime/eventLoop';
import type { WorkletRuntime } from '../runtime/worklets';

interface Handler {
  kind: string;
  config: {
    enabled?: boolean;
    minDurationMs?: number;
    activateAfterLongPress?: number;
    dispatchesReanimatedEvents?: boolean;
  };
}

/** The recognisers under one finger. */
export interface Recognition {
  move(to: Point): void;
  lift(): void;
}

const STATE = { undetermined: 0, failed: 1, began: 2, active: 4, end: 5 };
const DEFAULT_LONG_PRESS_MS = 500;
const SLOP = 10;

/** react-native-gesture-handler, for one finger's long presses and pans. Other gestures never begin. */
export class Gestures {
  private readonly handlers = new Map<number, Handler>();

  constructor(
    private readonly surface: Surface,
    private readonly worklets: WorkletRuntime,
    private readonly loop: EventLoop,
  ) {}

  readonly modules = {
    RNGestureHandlerModule: {
      createGestureHandler: (kind: string, tag: number, config: object) =>
        this.handlers.set(tag, { kind, config }),
      setGestureHandlerConfig: (tag: number, config: object) =>
        Object.assign(this.handlers.get(tag) ?? {}, { config }),
      updateGestureHandlerConfig: (tag: number, changes: object) =>
        Object.assign(this.handlers.get(tag)?.config ?? {}, changes),
      dropGestureHandler: (tag: number) => this.handlers.delete(tag),
      installUIRuntimeBindings: () => true,
      configureRelations() {},
      flushOperations() {},
    },
  };

  /** `onActive` is when a recogniser takes the touch away from React Native. */
  begin(target: View, at: Point, onActive: () => void): Recognition[] {
    const path = ancestors(target);
    const isRooted = (view: View): boolean =>
      this.surface.device.platform === 'ios' ||
      ancestors(view).some(({ node }) => node.name === 'RNGestureHandlerRootView');
    return path
      .filter((view) => view.node.name === 'RNGestureHandlerDetector' && isRooted(view))
      .flatMap((detector) => (detector.node.props.handlerTags as number[]).map((tag) => ({ detector, tag })))
      .filter(({ tag }) => /^(LongPress|Pan)/.test(this.handlers.get(tag)?.kind ?? ''))
      .filter(({ tag }) => this.handlers.get(tag)?.config.enabled !== false)
      .map(({ detector, tag }) => this.recognise(detector, tag, at, onActive));
  }

  private recognise(detector: View, handlerTag: number, start: Point, onActive: () => void): Recognition {
    const { kind, config } = this.handlers.get(handlerTag) as Handler;
    const origin = frameOnScreen(detector.children[0] ?? detector);
    let [state, finger] = [STATE.undetermined, start];

    const report = (event: 'StateChange' | 'Event', fields: object): void => {
      const handlerData = {
        ...{ x: finger.x - origin.x, y: finger.y - origin.y, absoluteX: finger.x, absoluteY: finger.y },
        ...{ translationX: finger.x - start.x, translationY: finger.y - start.y, velocityX: 0, velocityY: 0 },
        ...{ numberOfPointers: 1, pointerType: 0 },
      };
      const payload = { handlerTag, state, handlerData, ...fields };
      if (!config.dispatchesReanimatedEvents)
        return this.surface.send(detector, `topGestureHandler${event}`, payload);
      this.loop.after(0, () =>
        this.worklets.dispatch(detector.node.tag, `onGestureHandlerReanimated${event}`, payload),
      );
    };
    const become = (next: number): void => {
      const oldState = state;
      state = next;
      report('StateChange', { oldState });
    };
    const activate = (): void => {
      if (state !== STATE.began) return;
      onActive();
      become(STATE.active);
    };

    become(STATE.began);
    const isPan = kind.startsWith('Pan');
    const waitMs = isPan ? config.activateAfterLongPress : (config.minDurationMs ?? DEFAULT_LONG_PRESS_MS);
    if (waitMs) this.loop.after(waitMs, activate);
    return {
      move(to) {
        finger = to;
        if (isPan && Math.hypot(to.x - start.x, to.y - start.y) > SLOP) activate();
        if (state === STATE.active) report('Event', {});
      },
      lift: () => become(state === STATE.active ? STATE.end : STATE.failed),
    };
  }
}
