import type { Box } from '@/components/envelope';

/** The letter's page. The sheet unfolds to the same measures, so that one becomes the other without a jump. */
export const PAGE = { gutter: 16, above: 4, below: 12, footer: 76 };

export function sheetIn({ width, height }: Box): Box {
  return {
    x: PAGE.gutter,
    y: PAGE.above,
    width: width - 2 * PAGE.gutter,
    height: height - PAGE.above - PAGE.below - PAGE.footer,
  };
}
