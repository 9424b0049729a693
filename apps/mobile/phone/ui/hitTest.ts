import { drawnChildren, topLayer } from './controls';
import type { Surface } from './surface';
import { ancestors, frameOnScreen, isScrollView, type Point, type View } from './view';

export interface Aim {
  point: Point;
  /** The view that a finger at that point lands on. */
  target: View;
}

function holds(view: View, { x, y }: Point): boolean {
  const frame = frameOnScreen(view);
  return x >= frame.x && x < frame.x + frame.width && y >= frame.y && y < frame.y + frame.height;
}

/** Fabric makes no native view for one that only groups others, so it takes no touches. */
function isLayoutOnly({ node: { name, props } }: View): boolean {
  const reasons = [
    'accessible',
    'backgroundColor',
    'borderWidth',
    'nativeID',
    'testID',
    'transform',
    'onTouchStart',
  ];
  const drawn =
    reasons.some((reason) => props[reason]) || Object.keys(props).some((prop) => /Responder/.test(prop));
  return name === 'RCTView' && props.collapsable !== false && (props.opacity ?? 1) === 1 && !drawn;
}

function hitTest(view: View, point: Point): View | null {
  const { pointerEvents, overflow } = view.node.props;
  const inside = holds(view, point);
  const clips = overflow === 'hidden' || isScrollView(view.node);
  if (pointerEvents === 'none' || (clips && !inside)) return null;
  if (pointerEvents !== 'box-only') {
    const zIndex = ({ node }: View): number => Number(node.props.zIndex ?? 0);
    for (const child of drawnChildren(view)
      .toSorted((a, b) => zIndex(a) - zIndex(b))
      .reverse()) {
      const hit = hitTest(child, point);
      if (hit) return hit;
    }
  }
  return inside && pointerEvents !== 'box-none' && !isLayoutOnly(view) ? view : null;
}

function centreOf(view: View): Point {
  const { x, y, width, height } = frameOnScreen(view);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Scrolls until a finger on the control's centre lands on it. Null if something else still takes the touch. */
export function scrollAndAim(surface: Surface, control: View): Aim | null {
  const aim = (): Aim | null => {
    const point = centreOf(control);
    const target = hitTest(topLayer(surface.root), point);
    return target && ancestors(target).includes(control) ? { point, target } : null;
  };
  for (const view of ancestors(control).filter(({ node }) => isScrollView(node))) {
    if (aim()) break;
    const [from, to] = [centreOf(control), centreOf(view)];
    surface.scrollTo(view, { x: view.scroll.x + from.x - to.x, y: view.scroll.y + from.y - to.y });
  }
  return aim();
}
