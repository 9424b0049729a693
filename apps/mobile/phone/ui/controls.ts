import { isModal, isTextInput, textOf, type View } from './view';

const CONTROL_ROLES = [
  'button',
  'link',
  'radio',
  'checkbox',
  'switch',
  'tab',
  'slider',
  'adjustable',
  'menuitem',
];

/** The children that the phone draws: a stack shows only its top screen, and tabs only the active one. */
export function drawnChildren({ node, children }: View): View[] {
  const drawn = children.filter(
    ({ node: { props } }) => props.display !== 'none' && props.activityState !== 0,
  );
  return node.name === 'RNSScreenStack' ? drawn.slice(-1) : drawn;
}

const drawnUnder = (view: View): View[] => [view, ...drawnChildren(view).flatMap(drawnUnder)];

/** The modal that was presented last, or else the whole app. */
export const topLayer = (root: View): View => drawnUnder(root).findLast(({ node }) => isModal(node)) ?? root;

function isHidden({ node: { props } }: View): boolean {
  return (
    props.accessibilityElementsHidden === true || props.importantForAccessibility === 'no-hide-descendants'
  );
}

function reachableUnder(view: View): View[] {
  if (isHidden(view)) return [];
  const children = drawnChildren(view);
  const dialog = children.findLast(({ node }) => node.props.accessibilityViewIsModal === true);
  return [view, ...(dialog ? [dialog] : children).flatMap(reachableUnder)];
}

/** What a screen reader could reach, in order. */
export const reachable = (root: View): View[] => reachableUnder(topLayer(root));

export function isControl({ node }: View): boolean {
  const { role, accessibilityRole } = node.props;
  return isTextInput(node) || CONTROL_ROLES.includes(String(role ?? accessibilityRole));
}

export function isDisabled({ node: { props } }: View): boolean {
  return (
    (props.accessibilityState as { disabled?: boolean } | undefined)?.disabled === true ||
    props.editable === false
  );
}

function wordsOf(view: View): string[] {
  if (view.node.name === 'RCTText') return [textOf(view.node)];
  return drawnChildren(view).flatMap((child) => (isHidden(child) ? [] : wordsOf(child)));
}

/** Its accessible name: its label, or else the words inside it. */
export const nameOf = (view: View): string =>
  (view.node.props.accessibilityLabel as string | undefined) ?? wordsOf(view).join(' ').trim();

/** Every text, label and typed value that is drawn, whether or not a screen reader is kept from it. */
export function textsOn(root: View): string[] {
  const visibleUnder = (view: View): View[] =>
    view.node.props.opacity === 0 && isHidden(view)
      ? []
      : [view, ...drawnChildren(view).flatMap(visibleUnder)];
  return visibleUnder(root)
    .flatMap(({ node, typed }) => [
      node.props.accessibilityLabel,
      node.name === 'RCTText' && textOf(node),
      isTextInput(node) && (node.props.text ?? typed),
    ])
    .filter((text): text is string => typeof text === 'string' && /[\p{L}\p{N}]/u.test(text));
}
