import { ancestors, frameOnScreen, type View } from './view';

type Reply = (...numbers: number[]) => void;

/** `compareDocumentPosition`'s bits. */
const POSITION = { disconnected: 1, preceding: 2, following: 4, contains: 8, containedBy: 16 };

function comparePositions(view: View, other: View): number {
  if (view === other) return 0;
  const [mine, theirs] = [ancestors(view).reverse(), ancestors(other).reverse()];
  if (mine.includes(other)) return POSITION.contains | POSITION.preceding;
  if (theirs.includes(view)) return POSITION.containedBy | POSITION.following;
  const fork = mine.findIndex((step, at) => step !== theirs[at]);
  const siblings: (View | undefined)[] = mine[fork - 1]?.children ?? [];
  return siblings.indexOf(mine[fork]) < siblings.indexOf(theirs[fork])
    ? POSITION.following
    : POSITION.preceding;
}

/** What a ref can ask about its view. A view that has left the screen gives no answer. */
export function domModule(viewOf: (handle: unknown) => View | undefined): object {
  function rectOf(handle: unknown): [number, number, number, number] {
    const view = viewOf(handle);
    const { x, y, width, height } = view ? frameOnScreen(view) : { x: 0, y: 0, width: 0, height: 0 };
    return [x, y, width, height];
  }

  return {
    isConnected: (handle: unknown) => viewOf(handle) !== undefined,
    getParentNode: (handle: unknown) => viewOf(handle)?.parent?.node.instance ?? null,
    getChildNodes: (handle: unknown) => viewOf(handle)?.children.map(({ node }) => node.instance) ?? [],
    getBoundingClientRect: rectOf,
    compareDocumentPosition(handle: unknown, otherHandle: unknown) {
      const [view, other] = [viewOf(handle), viewOf(otherHandle)];
      return view && other ? comparePositions(view, other) : POSITION.disconnected;
    },
    measureInWindow: (handle: unknown, reply: Reply) => reply(...rectOf(handle)),
    measure(handle: unknown, reply: Reply) {
      const { x = 0, y = 0 } = viewOf(handle)?.frame ?? {};
      const [pageX, pageY, width, height] = rectOf(handle);
      reply(x, y, width, height, pageX, pageY);
    },
    measureLayout(handle: unknown, relativeTo: unknown, onFail: () => void, reply: Reply) {
      const [view, ancestor] = [viewOf(handle), viewOf(relativeTo)];
      const path = view ? ancestors(view) : [];
      if (!view || !ancestor || !path.includes(ancestor)) return onFail();
      const sum = (axis: 'x' | 'y'): number =>
        path.slice(0, path.indexOf(ancestor)).reduce((total, { frame }) => total + frame[axis], 0);
      reply(sum('x'), sum('y'), view.frame.width, view.frame.height);
    },
    // Only animations that JavaScript drives use it, and those are not drawn.
    setNativeProps() {},
  };
}
