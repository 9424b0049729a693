import type { ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { Paper } from '@/theme/skins';

import { scrawl } from './shapes';
import { usePaintIds } from './usePaintIds';

/** How many panels lie above each, the shade at its top and bottom, and the lengths of its lines of writing. */
const PARTS = {
  top: { above: 0, shade: [0, 0.07], lines: [0, 28, 0, 72, 68] },
  middle: { above: 1, shade: [0.02, 0.06], lines: [70, 72, 46, 71, 67] },
  bottom: { above: 2, shade: [0.015, 0.03], lines: [72, 38, 0, 22, 0] },
  cover: { above: null, shade: [0, 0.1], lines: [] },
  tuck: { above: null, shade: [0.16, 0.05], lines: [] },
};

/** Where the letter's printed border runs. */
const MARGIN = 9.5;

interface SheetPanelProps {
  paper: Paper;
  shadeColor: string;
  part: keyof typeof PARTS;
  width: number;
  height: number;
  written?: boolean;
}

/** A third of the sheet. */
export default function SheetPanel({
  paper,
  shadeColor,
  part,
  width,
  height,
  written = false,
}: SheetPanelProps): ReactNode {
  const { id, url } = usePaintIds();
  const { above, shade, lines } = PARTS[part];
  const writing = (written ? lines : [])
    .map((length, row) =>
      length > 0 ? scrawl(width * 0.14, (height * (row + 0.6)) / 5, (width * length) / 100, width / 95) : '',
    )
    .join('');

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={id('crease')} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={shadeColor} stopOpacity={shade[0]} />
          <Stop offset="0.4" stopColor={shadeColor} stopOpacity={0.01} />
          <Stop offset="1" stopColor={shadeColor} stopOpacity={shade[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={paper.sheet} />
      <Rect width={width} height={height} fill={url('crease')} stroke={paper.line} strokeWidth={1.5} />
      {above !== null && (
        <Rect
          x={MARGIN}
          y={MARGIN - above * height}
          width={width - 2 * MARGIN}
          height={3 * height - 2 * MARGIN}
          fill="none"
          stroke={paper.line}
        />
      )}
      {part === 'cover' && (
        <Path
          d={`M${width / 2} ${height * 0.44}m-4 0l4-4l4 4l-4 4zm-6 0h-28m48 0h28`}
          fill={paper.accent}
          stroke={paper.accent}
          strokeWidth={0.6}
          opacity={0.6}
        />
      )}
      {writing !== '' && (
        <Path
          d={writing}
          fill="none"
          stroke={paper.ink}
          strokeOpacity={0.55}
          strokeWidth={width / 380}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
}
