import { memoize } from 'es-toolkit/function/memoize';

import type { View } from './view';

/** React's record of one component. */
interface Fiber {
  type: unknown;
  memoizedProps: { className?: unknown } | null;
  stateNode: { current?: Fiber } | null;
  return: Fiber | null;
  child: Fiber | null;
  sibling: Fiber | null;
}

/** Uniwind's components are known by the call that turns classes into a style. */
const appliesClasses = memoize((type: unknown) => /\.useStyle\)|\.getStyles\(/.test(String(type)));

function classesOf({ memoizedProps }: Fiber): string[] {
  const className = memoizedProps?.className;
  return typeof className === 'string'
    ? className.split(' ').filter((name) => name && !name.startsWith('web:'))
    : [];
}

function someInside(fiber: Fiber, test: (fiber: Fiber) => boolean): boolean {
  if (test(fiber)) return true;
  for (let child = fiber.child; child; child = child.sibling) if (someInside(child, test)) return true;
  return false;
}

function collect(fiber: Fiber, applied: unknown, found: Set<string>): void {
  const classes = classesOf(fiber);
  const className = fiber.memoizedProps?.className;
  if (classes.length > 0 && className !== applied) {
    const applies = (inner: Fiber): boolean =>
      typeof inner.type === 'function' &&
      classesOf(inner).some((name) => classes.includes(name)) &&
      appliesClasses(inner.type);
    const draws = (inner: Fiber): boolean => typeof inner.type === 'string';
    // Uniwind hands the classes on to what it wraps, after applying them.
    if (applies(fiber)) applied = className;
    else if (!someInside(fiber, applies) && someInside(fiber, draws)) found.add(classes.join(' '));
  }
  for (let child = fiber.child; child; child = child.sibling) collect(child, applied, found);
}

/** Classes given to a component that never applies them. A browser would, because there they reach an element. */
export function ignoredClasses(root: View): string[] {
  let top = root.children[0]?.node.instance as Fiber | undefined;
  while (top?.return) top = top.return;
  const found = new Set<string>();
  if (top?.stateNode?.current) collect(top.stateNode.current, null, found);
  return [...found].map((classes) => `The classes "${classes}" do nothing on a phone`);
}
