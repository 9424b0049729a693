import type { ReactNode } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import type { WidgetView, WidgetColors } from '../widgetView';
import { envelopeSvg } from './envelopeSvg';
import WidgetLine from './WidgetLine';

const DISC = { width: 30, height: 30, borderRadius: 15, marginVertical: 4 };

export default function WeekWidget({ view, colors }: { view: WidgetView; colors: WidgetColors }): ReactNode {
  const { ritual } = view;
  const envelope = envelopeSvg(ritual ? colors.ink : colors.wax, colors.background, null);
  return (
    <FlexWidget style={{ width: 'match_parent' }}>
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', justifyContent: 'space-between' }}>
        <WidgetLine text={view.heading} size={13} color={colors.muted} ritual={ritual} />
        <WidgetLine text={view.caption} size={13} color={colors.ink} ritual={ritual} />
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', marginTop: 8 }}>
        {view.days.map(({ weekday, date, due, letter }) => (
          <FlexWidget key={date} style={{ flex: 1, width: 0, alignItems: 'center' }}>
            <WidgetLine text={weekday} size={12} color={colors.muted} ritual={ritual} />
            <FlexWidget
              style={{
                ...DISC,
                alignItems: 'center',
                justifyContent: 'center',
                backgroundColor: due ? colors.dueDay : colors.background,
              }}
            >
              <WidgetLine text={date} size={15} color={due ? colors.onDueDay : colors.ink} ritual={ritual} />
            </FlexWidget>
            {letter && <SvgWidget svg={envelope} style={{ width: 14, height: 10 }} />}
          </FlexWidget>
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}
