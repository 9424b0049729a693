import { drawnChildren, topLayer } from './controls';
import type { Point } from './gestures';
import { frameOnScreen, isScrollView, type View } from './view';
import type { RunningApp } from '../runtime/runningApp';

export interface Finger {
  slide(dx: number, dy: number): void;
  lift(): void;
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

/** The view that a finger at this point lands on. */
export const viewAt = (root: View, point: Point): View | null => hitTest(topLayer(root), point);

/** Puts a finger down and keeps it there. */
export function touch({ surface, gestures, loop }: RunningApp, target: View, start: Point): Finger {
  const origin = frameOnScreen(target);
  let [at, cancelled] = [start, false];

  function send(type: string, stillDown: boolean): void {
    if (cancelled) return;
    const finger = {
      ...{ target: target.node.tag, identifier: 0, timestamp: loop.elapsed },
      ...{ pageX: at.x, pageY: at.y, locationX: at.x - origin.x, locationY: at.y - origin.y },
    };
    surface.send(target, type, { ...finger, changedTouches: [finger], touches: stillDown ? [finger] : [] });
  }

  send('topTouchStart', true);
  const recognitions = gestures.begin(target, start, () => {
    send('topTouchCancel', false);
    cancelled = true;
  });
  return {
    slide(dx, dy) {
      at = { x: start.x + dx, y: start.y + dy };
      for (const recognition of recognitions) recognition.move(at);
      send('topTouchMove', true);
    },
    lift() {
      for (const recognition of recognitions) recognition.lift();
      send('topTouchEnd', false);
    },
  };
}
