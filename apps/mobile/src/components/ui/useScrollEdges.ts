import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Of the visible height. The rest stays in view, so that the reader keeps their place. */
const PAGE_SHARE = 0.8;

interface ScrollEdges {
  /** Content is out of sight beyond that edge, which then needs a line to be read as one. */
  above: boolean;
  below: boolean;
  /** The offset that shows the next screenful. */
  nextPage(): number;
  /** For the scroll view. */
  listeners: Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'onContentSizeChange' | 'scrollEventThrottle'>;
}

export function useScrollEdges(): ScrollEdges {
  const [above, setAbove] = useState(false);
  const [below, setBelow] = useState(false);
  const known = useRef({ offset: 0, view: Infinity, content: 0 });

  function update(change: Partial<typeof known.current>): void {
    const { offset, view, content } = Object.assign(known.current, change);
    setAbove(offset > 1);
    setBelow(content - view - offset > 1);
  }

  return {
    above,
    below,
    nextPage: () => known.current.offset + known.current.view * PAGE_SHARE,
    listeners: {
      scrollEventThrottle: 32,
      onScroll: ({ nativeEvent }) => update({ offset: nativeEvent.contentOffset.y }),
      onLayout: ({ nativeEvent }) => update({ view: nativeEvent.layout.height }),
      onContentSizeChange: (_width, content) => update({ content }),
    },
  };
}
