import { isControl, nameOf, reachable } from './controls';
import { ignoredClasses } from './ignoredClasses';
import {
  ancestors,
  contentSize,
  frameOnScreen,
  isModal,
  isScrollView,
  isTextInput,
  scrollAxis,
  type View,
} from './view';
import type { Screen } from '../../tests/support/native/device';

type Axis = 'x' | 'y';
type Span = [start: number, end: number];

/** Rounding to pixels moves an edge by less than this. */
const TOLERANCE = 1;
const SIZE = { x: 'width', y: 'height' } as const;

function spanOf(view: View, axis: Axis): Span {
  const frame = frameOnScreen(view);
  return [frame[axis], frame[axis] + frame[SIZE[axis]]];
}

/** Whether some scrolling brings each end of the control inside the safe area and all that clips it. */
function canBeSeen(control: View, axis: Axis, safeArea: Span): boolean {
  // How far forward the control's start can be brought, and how far back its end.
  let [start, end] = spanOf(control, axis);
  for (const view of ancestors(control).slice(1)) {
    if (isModal(view.node)) break;
    const scrolls = isScrollView(view.node);
    if (!scrolls && view.node.props.overflow !== 'hidden') continue;
    const [from, to] = spanOf(view, axis);
    if (scrolls && scrollAxis(view.node) === axis) {
      start += view.scroll[axis];
      end -= Math.max(0, contentSize(view)[SIZE[axis]] - (to - from)) - view.scroll[axis];
    }
    if (to - from < TOLERANCE || start < from - TOLERANCE || end > to + TOLERANCE) return false;
    [start, end] = [Math.min(start, to), Math.max(end, from)];
  }
  return start >= safeArea[0] - TOLERANCE && end <= safeArea[1] + TOLERANCE;
}

const isOffCentre = ({ node }: View): boolean =>
  isTextInput(node) && !node.props.multiline && Boolean(node.props.lineHeight);

function faultOf(control: View, { width, height, top, bottom }: Screen): string | null {
  if (!(control.frame.width >= 1 && control.frame.height >= 1)) return 'has no size';
  if (isOffCentre(control)) return 'is a single line with a line height, which iOS draws off centre';
  if (!canBeSeen(control, 'x', [0, width]) || !canBeSeen(control, 'y', [0, height]))
    return 'is cut off or off the screen';
  return canBeSeen(control, 'y', [top, height - bottom]) ? null : 'lies under a system bar';
}

function faultyControls(root: View, screen: Screen): string[] {
  return reachable(root)
    .filter(isControl)
    .flatMap((control) => {
      const fault = faultOf(control, screen);
      if (!fault) return [];
      const { x, y, width, height } = frameOnScreen(control);
      const place = `${Math.round(width)}×${Math.round(height)} at ${Math.round(x)},${Math.round(y)}`;
      return [`"${nameOf(control)}" ${fault} (${place} on ${screen.width}×${screen.height})`];
    });
}

/** The controls that are out of reach even by scrolling or are drawn wrongly, and the classes that had no effect. */
export const layoutFaults = (root: View, screen: Screen): string[] => [
  ...faultyControls(root, screen),
  ...ignoredClasses(root),
];
