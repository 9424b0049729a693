export interface Point {
  x: number;
  y: number;
}

export interface Frame extends Point {
  width: number;
  height: number;
}

export type Props = Record<string, unknown>;

/** One revision of a native view. React makes a new one whenever its props or children change. */
export interface ShadowNode {
  readonly tag: number;
  readonly name: string;
  /** Styles are among them, flattened. */
  readonly props: Props;
  readonly children: ShadowNode[];
  /** React's own record of the component, to which events are addressed. */
  readonly instance: object;
}

/** A view on the screen. */
export interface View {
  node: ShadowNode;
  parent: View | null;
  children: View[];
  /** Relative to the parent. */
  frame: Frame;
  scroll: Point;
  /** A text input's content. */
  typed?: string;
}

export const isTextInput = ({ name }: ShadowNode): boolean => /TextInput(View)?$/.test(name);
export const isScrollView = ({ name }: ShadowNode): boolean =>
  /ScrollView$/.test(name) && !name.includes('Clipping');
export const isModal = ({ name }: ShadowNode): boolean => name.endsWith('ModalHostView');

export const scrollAxis = ({ name, props }: ShadowNode): 'x' | 'y' =>
  props.horizontal === true || props.flexDirection === 'row' || name.includes('Horizontal') ? 'x' : 'y';

export const textOf = (node: ShadowNode): string =>
  node.name === 'RCTRawText' ? String(node.props.text) : node.children.map(textOf).join('');

export const descendants = (view: View): View[] => [view, ...view.children.flatMap(descendants)];

/** The view and those above it, innermost first. */
export const ancestors = (view: View): View[] => [view, ...(view.parent ? ancestors(view.parent) : [])];

/** Where a view is on the screen. Transforms are left out, so this is where it comes to rest. */
export function frameOnScreen(view: View): Frame {
  const { parent, frame, node } = view;
  if (!parent || isModal(node)) return { ...frame, x: 0, y: 0 };
  const { x, y } = frameOnScreen(parent);
  return { ...frame, x: x + frame.x - parent.scroll.x, y: y + frame.y - parent.scroll.y };
}

export function contentSize({ children }: View): { width: number; height: number } {
  return {
    width: Math.max(0, ...children.map(({ frame }) => frame.x + frame.width)),
    height: Math.max(0, ...children.map(({ frame }) => frame.y + frame.height)),
  };
}
