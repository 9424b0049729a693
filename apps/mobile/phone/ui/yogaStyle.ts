import {
  Align,
  Direction,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
  type Node,
} from 'yoga-layout';

import type { Props } from './view';

type Setter = (node: Node, value: never) => void;

/** Yoga names `space-between` as `SpaceBetween`. React Native ignores a word that it does not know. */
const keyword =
  (names: object, set: Setter): Setter =>
  (node, word: string) => {
    const wanted = word.replaceAll('-', '');
    const found = Object.entries(names).find(([name]) => name.toLowerCase() === wanted);
    if (found) set(node, found[1] as never);
  };

const EDGES = {
  '': Edge.All,
  Horizontal: Edge.Horizontal,
  Vertical: Edge.Vertical,
  Inline: Edge.Horizontal,
  Block: Edge.Vertical,
  Top: Edge.Top,
  Bottom: Edge.Bottom,
  Left: Edge.Left,
  Right: Edge.Right,
  Start: Edge.Start,
  End: Edge.End,
  InlineStart: Edge.Start,
  InlineEnd: Edge.End,
  BlockStart: Edge.Top,
  BlockEnd: Edge.Bottom,
};

const SETTERS: Record<string, Setter> = {
  alignContent: keyword(Align, (node, value) => node.setAlignContent(value)),
  alignItems: keyword(Align, (node, value) => node.setAlignItems(value)),
  alignSelf: keyword(Align, (node, value) => node.setAlignSelf(value)),
  direction: keyword(Direction, (node, value) => node.setDirection(value)),
  display: keyword(Display, (node, value) => node.setDisplay(value)),
  flexDirection: keyword(FlexDirection, (node, value) => node.setFlexDirection(value)),
  flexWrap: keyword(Wrap, (node, value) => node.setFlexWrap(value)),
  justifyContent: keyword(Justify, (node, value) => node.setJustifyContent(value)),
  overflow: keyword(Overflow, (node, value) => node.setOverflow(value)),
  position: keyword(PositionType, (node, value) => node.setPositionType(value)),
  aspectRatio: (node, value) => node.setAspectRatio(value),
  flex: (node, value) => node.setFlex(value),
  flexBasis: (node, value) => node.setFlexBasis(value),
  flexGrow: (node, value) => node.setFlexGrow(value),
  flexShrink: (node, value) => node.setFlexShrink(value),
  width: (node, value) => node.setWidth(value),
  height: (node, value) => node.setHeight(value),
  minWidth: (node, value) => node.setMinWidth(value),
  minHeight: (node, value) => node.setMinHeight(value),
  maxWidth: (node, value) => node.setMaxWidth(value),
  maxHeight: (node, value) => node.setMaxHeight(value),
  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
};

for (const [side, edge] of Object.entries(EDGES)) {
  SETTERS[`margin${side}`] = (node, value) => node.setMargin(edge, value);
  SETTERS[`padding${side}`] = (node, value) => node.setPadding(edge, value);
  SETTERS[`border${side}Width`] = (node, value) => node.setBorder(edge, value);
  const inset = /^(Inline|Block|$)/.test(side) ? `inset${side}` : side.toLowerCase();
  SETTERS[inset] = (node, value) => node.setPosition(edge, value);
}
// On a view these two mean something else.
delete SETTERS.horizontal;
delete SETTERS.vertical;

export function applyStyle(node: Node, props: Props): void {
  for (const [name, value] of Object.entries(props)) {
    if (value !== null && value !== undefined) SETTERS[name]?.(node, value as never);
  }
}
