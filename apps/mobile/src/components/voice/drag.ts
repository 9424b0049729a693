import type { ReactNode } from 'react';

export interface DragAreaProps {
  /** A finger lands, `x` from the left edge. */
  onBegin(x: number): void;
  /** How far it is from where it landed. */
  onMove(dx: number, dy: number): void;
  /** `lifted` is false where the system took the touch away. */
  onEnd(lifted: boolean): void;
  children: ReactNode;
}
