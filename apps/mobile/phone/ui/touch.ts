import { reachable } from './controls';
import type { Surface } from './surface';
import { frameOnScreen, type Point, type View } from './view';
import type { RunningApp } from '../runtime/runningApp';

export interface Finger {
  slide(dx: number, dy: number): void;
  lift(): void;
}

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

/** The swipe from the edge on iOS, which the top screen of a stack may forbid or take over. */
export function swipeBack(surface: Surface): void {
  const screens =
    reachable(surface.root).findLast(({ node }) => node.name === 'RNSScreenStack')?.children ?? [];
  const top = screens.at(-1);
  if (!top || screens.length < 2 || top.node.props.gestureEnabled === false) return;
  const event = top.node.props.preventNativeDismiss ? 'topNativeDismissCancelled' : 'topDismissed';
  surface.send(top, event, { dismissCount: 1 });
}
