import Yoga, { Errata, MeasureMode, type Node } from 'yoga-layout';

import { textSize } from './textSize';
import { isModal, isTextInput, textOf, type Props, type ShadowNode, type View } from './view';
import { applyStyle } from './yogaStyle';
import type { Device } from '../../tests/support/native/device';

const config = Yoga.Config.create();
// React Native keeps all of Yoga's old behaviours.
config.setErrata(Errata.All);
config.setPointScaleFactor(3);
const UNSTYLED = Yoga.Node.create(config);

const SWITCH = { width: 51, height: 31 };
const hasText = (node: ShadowNode): boolean => node.name === 'RCTText' || isTextInput(node);
/** These draw their children themselves. */
const isLeaf = (node: ShadowNode): boolean => hasText(node) || node.name.startsWith('RNSVG');

/** Keeps the views on screen, and their frames, in step with the tree that React commits. */
export class Layout {
  readonly views = new Map<number, View>();
  private readonly boxes = new Map<number, Node>();

  constructor(private readonly device: Device) {}

  /** Gives the root, and the views that are new or have moved. */
  update(tree: ShadowNode): { root: View; changed: View[] } {
    const root = this.mount(tree, null);
    this.box(root).calculateLayout(this.device.screen.width, this.device.screen.height);
    const changed: View[] = [];
    this.readFrames(root, changed);
    return { root, changed };
  }

  /** Yoga's memory is outside JavaScript's heap. */
  free(): void {
    for (const box of this.boxes.values()) box.free();
    this.boxes.clear();
  }

  private box = (view: View): Node => this.boxes.get(view.node.tag) as Node;

  private mount(node: ShadowNode, parent: View | null): View {
    const known = this.views.get(node.tag);
    if (known?.node === node) return known;
    const view = known ?? this.create(node, parent);
    const box = this.box(view);
    if (known?.node.props !== node.props) {
      box.copyStyle(UNSTYLED);
      applyStyle(box, { ...node.props, ...this.nativeStyle(node) });
    }
    view.node = node;
    if (hasText(node)) box.markDirty();
    if (!isLeaf(node)) this.mountChildren(view, box);
    return view;
  }

  private mountChildren(view: View, box: Node): void {
    const before = view.children;
    view.children = view.node.children.map((child) => this.mount(child, view));
    if (before.length === view.children.length && before.every((child, at) => child === view.children[at]))
      return;
    for (const child of before) box.removeChild(this.box(child));
    for (const child of before) if (!view.children.includes(child)) this.unmount(child);
    view.children.forEach((child, at) => box.insertChild(this.box(child), at));
  }

  private create(node: ShadowNode, parent: View | null): View {
    const frame = { x: NaN, y: NaN, width: NaN, height: NaN };
    const view: View = { node, parent, children: [], frame, scroll: { x: 0, y: 0 } };
    const box = Yoga.Node.create(config);
    if (hasText(node)) {
      box.setMeasureFunc((width, mode) =>
        this.measure(view, mode === MeasureMode.Undefined ? Infinity : width),
      );
    }
    this.views.set(node.tag, view);
    this.boxes.set(node.tag, box);
    return view;
  }

  private unmount(view: View): void {
    for (const child of view.children) this.unmount(child);
    this.box(view).free();
    this.boxes.delete(view.node.tag);
    this.views.delete(view.node.tag);
  }

  private measure({ node, typed }: View, maxWidth: number): { width: number; height: number } {
    const { props } = node;
    if (!isTextInput(node)) return textSize(textOf(node), props, this.device.fontScale, maxWidth);
    const text = String(props.text || typed || props.placeholder || ' ');
    return textSize(
      text,
      { ...props, numberOfLines: props.multiline ? 0 : 1 },
      this.device.fontScale,
      maxWidth,
    );
  }

  /** The sizes that native code gives to some views, whatever their style. */
  private nativeStyle(node: ShadowNode): Props {
    const { width, height } = this.device.screen;
    if (isModal(node)) return { position: 'absolute', width, height };
    if (/^(RCT|Android)Switch$/.test(node.name)) return SWITCH;
    if (node.name === 'RNSScreenStackHeaderConfig') return { display: 'none' };
    return {};
  }

  private readFrames(view: View, changed: View[]): void {
    const box = this.box(view);
    const passesThrough = view.node.props.display === 'contents';
    if (!box.hasNewLayout() && !passesThrough) return;
    box.markLayoutSeen();
    const { left: x, top: y, width, height } = box.getComputedLayout();
    const { frame } = view;
    if (x !== frame.x || y !== frame.y || width !== frame.width || height !== frame.height) {
      view.frame = { x, y, width, height };
      changed.push(view);
    }
    for (const child of view.children) this.readFrames(child, changed);
  }
}
