import { domModule } from './dom';
import { Layout } from './layout';
import { contentSize, type Point, type Props, type ShadowNode, type View } from './view';
import { ViewEvents } from './viewEvents';
import type { Device, StandIns } from '../../tests/support/native/device';
import { cpuMs } from '../runtime/cpuTime';
import type { EventLoop } from '../runtime/eventLoop';
import { copyInto, type Realm } from '../runtime/realm';

export const ROOT_TAG = 1;

const NODE = Symbol('shadow node');
/** What React holds of a node. To JavaScript it is an empty object. */
type Handle = { [NODE]: ShadowNode };
type EventHandler = (instance: object, type: string, payload: unknown) => void;

const PRIORITY = { default: 0, discrete: 1 };
const DISCRETE_EVENT = /^top(Touch(Start|End|Cancel)|Change|Focus|Blur|SubmitEditing)$/;

/** Fabric's native half: it takes React's commits, lays them out, and sends events back. */
export class Surface {
  /** CPU time spent on layout, which a phone does in C++. */
  layoutMs = 0;
  /** Goes up with every commit. */
  revision = 0;
  readonly modules: StandIns;
  private readonly layout: Layout;
  private readonly events: ViewEvents;
  private tree: ShadowNode = { tag: ROOT_TAG, name: 'Root', props: {}, children: [], instance: {} };
  private handleEvent: EventHandler = () => undefined;
  private priority = PRIORITY.default;

  constructor(
    private readonly realm: Realm,
    private readonly loop: EventLoop,
    readonly device: Device,
    onFault: (fault: unknown) => void,
  ) {
    this.layout = new Layout(device);
    this.events = new ViewEvents(this, onFault);
    this.layout.update(this.tree);
    realm.nativeFabricUIManager = this.uiManager();
    this.modules = {
      NativeDOMCxx: {
        ...domModule((handle) => this.viewOf(handle)),
        linkRootNode: (_tag: number, instance: object) =>
          this.handleOf((this.tree = { ...this.tree, instance })),
      },
    };
  }

  get root(): View {
    return this.layout.views.get(ROOT_TAG) as View;
  }

  /** Sends a native event to a view, as a task of its own. */
  send(view: View, type: string, payload: object = {}): void {
    const { tag, instance } = view.node;
    this.loop.after(0, () => {
      if (!this.layout.views.has(tag)) return;
      this.priority = DISCRETE_EVENT.test(type) ? PRIORITY.discrete : PRIORITY.default;
      this.handleEvent(instance, type, copyInto(this.realm, { target: tag, ...payload }));
      this.priority = PRIORITY.default;
    });
  }

  scrollTo(view: View, { x, y }: Point): void {
    const content = contentSize(view);
    const { width, height } = view.frame;
    const clamp = (value: number, most: number): number => Math.max(0, Math.min(value, most));
    const next = { x: clamp(x, content.width - width), y: clamp(y, content.height - height) };
    if (next.x === view.scroll.x && next.y === view.scroll.y) return;
    view.scroll = next;
    this.send(view, 'topScroll', {
      contentOffset: next,
      contentSize: content,
      layoutMeasurement: { width, height },
    });
  }

  free(): void {
    this.layout.free();
  }

  private viewOf = (handle: unknown): View | undefined =>
    this.layout.views.get(typeof handle === 'number' ? handle : (handle as Handle)[NODE].tag);

  private handleOf = (node: ShadowNode): Handle => Object.assign(new this.realm.Object(), { [NODE]: node });

  private commit(children: ShadowNode[]): void {
    const start = cpuMs();
    this.tree = { ...this.tree, children };
    this.revision++;
    const { changed } = this.layout.update(this.tree);
    this.events.afterCommit(changed, this.layout.views);
    this.layoutMs += cpuMs() - start;
  }

  private uiManager(): object {
    const clone = ({ [NODE]: node }: Handle, children: ShadowNode[], changes?: Props): Handle =>
      this.handleOf({ ...node, children, props: changes ? { ...node.props, ...changes } : node.props });
    return {
      ...domModule((handle) => this.viewOf(handle)),
      createNode: (tag: number, name: string, _root: number, props: Props | null, instance: object) =>
        this.handleOf({ tag, name, props: props ?? {}, children: [], instance }),
      cloneNodeWithNewProps: (handle: Handle, changes: Props) =>
        clone(handle, handle[NODE].children, changes),
      cloneNodeWithNewChildren: (handle: Handle) => clone(handle, []),
      cloneNodeWithNewChildrenAndProps: (handle: Handle, changes: Props) => clone(handle, [], changes),
      appendChild: (parent: Handle, child: Handle) => parent[NODE].children.push(child[NODE]),
      createChildSet: () => [],
      appendChildToSet: (set: ShadowNode[], child: Handle) => set.push(child[NODE]),
      completeRoot: (_root: number, children: ShadowNode[]) => this.commit(children),
      registerEventHandler: (handler: EventHandler) => void (this.handleEvent = handler),
      findShadowNodeByTag_DEPRECATED: (tag: number) => {
        const view = this.viewOf(tag);
        return view && this.handleOf(view.node);
      },
      dispatchCommand: (handle: Handle, command: string, args: unknown[]) => {
        const view = this.viewOf(handle);
        if (view) this.events.runCommand(view, command, args);
      },
      setIsJSResponder() {},
      sendAccessibilityEvent() {},
      unstable_DefaultEventPriority: PRIORITY.default,
      unstable_DiscreteEventPriority: PRIORITY.discrete,
      unstable_ContinuousEventPriority: 2,
      unstable_IdleEventPriority: 3,
      unstable_getCurrentEventPriority: () => this.priority,
    };
  }
}
