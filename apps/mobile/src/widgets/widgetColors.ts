import type { Scheme } from '@/theme/palette';
import { CLASSIC_SKIN, SKINS } from '@/theme/skins';
import tokens from '@/theme/tokens.json';

import type { WidgetColors } from './widgetView';

/** The app's own colours, or for a ritual layout those of the skin's opening screen. */
export function widgetColors(ritualSkin: string | null, scheme: Scheme): WidgetColors {
  if (ritualSkin === null) {
    const { card, ink, muted, action, accent, 'on-action': onDueDay } = tokens[scheme];
    return {
      background: card,
      ink,
      muted,
      dueDay: action,
      onDueDay,
      paper: card,
      wax: accent,
    } as WidgetColors;
  }
  const { stage, envelope, seal } = SKINS.find(({ id }) => id === ritualSkin) ?? CLASSIC_SKIN;
  const { ground, ink, faded } = stage[scheme];
  return {
    background: ground,
    ink,
    muted: faded,
    dueDay: ink,
    onDueDay: ground,
    paper: envelope.paper,
    wax: seal.wax,
  } as WidgetColors;
}
