import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { Skin } from '@/theme/skins';

import EnvelopeBack from './EnvelopeBack';
import EnvelopePocket from './EnvelopePocket';
import FlapInside from './FlapInside';
import FlapOutside from './FlapOutside';
import FlapShadow from './FlapShadow';
import { FLAP_LENGTH, HEIGHT, placed, SEAL_Y, WIDTH } from './shapes';
import WaxSeal from './WaxSeal';

interface EnvelopeProps {
  skin: Skin;
  /** Sealed, it is about two thirds as tall as this. Opened, it is a little taller than wide. */
  width: number;
  opened?: boolean;
}

const FINE_FROM_WIDTH = 120;
const GRAIN_FROM_WIDTH = 240;

/** A still picture, and always decoration. */
function Envelope({ skin, width, opened = false }: EnvelopeProps): ReactNode {
  const unit = width / WIDTH;
  const fine = width >= FINE_FROM_WIDTH;
  const part = { look: skin.envelope, fine, grain: width >= GRAIN_FROM_WIDTH };
  const above = opened ? FLAP_LENGTH : 0;
  const height = (above + HEIGHT) * unit;
  const { sheet, line, faded } = skin.paper.light;

  return (
    <View aria-hidden style={{ width, height, pointerEvents: 'none' }}>
      <View
        className="absolute inset-x-0 bottom-0"
        style={{
          height: HEIGHT * unit,
          borderRadius: 4 * unit,
          boxShadow: `0 ${10 * unit}px ${24 * unit}px ${-4 * unit}px rgba(30, 18, 6, 0.3)`,
        }}
      />
      <View>
        <Svg width={width} height={height} viewBox={`0 ${-above} ${WIDTH} ${above + HEIGHT}`}>
          {opened && (
            <G>
              <FlapInside {...part} />
              <EnvelopeBack {...part} />
              <Rect
                x={26}
                y={-44}
                width={248}
                height={190}
                rx={3}
                fill={sheet}
                stroke={line}
                strokeWidth={1.5}
              />
              <Path
                d="M56-14h80M56 10h188M56 34h188M56 58h150"
                stroke={faded}
                strokeOpacity={0.35}
                strokeWidth={fine ? 2 : 5}
                strokeLinecap="round"
              />
            </G>
          )}
          <EnvelopePocket {...part} />
          {!opened && <FlapShadow {...part} />}
          {!opened && <FlapOutside {...part} />}
          <G transform={placed(WIDTH / 2, SEAL_Y, fine ? 1 : 1.3)}>
            <WaxSeal seal={skin.seal} fine={fine} half={opened ? 'lower' : undefined} />
          </G>
        </Svg>
      </View>
    </View>
  );
}

export default memo(Envelope);
