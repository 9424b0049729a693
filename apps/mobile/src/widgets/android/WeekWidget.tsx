import type { ReactNode } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import type { Face, FaceColors } from '../widgetView';
import { envelopeSvg } from './envelopeSvg';
import FaceLine from './WidgetLine';

const DISC = { width: 30, height: 30, borderRadius: 15, marginVertical: 4 };

export default function WeekFace({ face, colors }: { face: Face; colors: FaceColors }): ReactNode {
  const { ritual } = face;
  const envelope = envelopeSvg(ritual ? colors.ink : colors.wax, colors.ground, null);
  return (
    <FlexWidget style={{ width: 'match_parent' }}>
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', justifyContent: 'space-between' }}>
        <FaceLine text={face.heading} size={13} color={colors.faded} ritual={ritual} />
        <FaceLine text={face.caption} size={13} color={colors.ink} ritual={ritual} />
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', marginTop: 8 }}>
        {face.days.map(({ weekday, date, due, letter }) => (
          <FlexWidget key={date} style={{ flex: 1, width: 0, alignItems: 'center' }}>
            <FaceLine text={weekday} size={12} color={colors.faded} ritual={ritual} />
            <FlexWidget
              style={{
                ...DISC,
                alignItems: 'center',
                justifyContent: 'center',
                backgroundColor: due ? colors.mark : colors.ground,
              }}
            >
              <FaceLine text={date} size={15} color={due ? colors.onMark : colors.ink} ritual={ritual} />
            </FlexWidget>
            {letter && <SvgWidget svg={envelope} style={{ width: 14, height: 10 }} />}
          </FlexWidget>
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}
