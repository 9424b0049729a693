/** As registered in plugins/withWidgets.js. */
export const WIDGET_NAMES = ['ReviewCountdown', 'NextReviewDay', 'ReviewWeek'] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

export type Hex = `#${string}`;

export interface WidgetColors {
  background: Hex;
  ink: Hex;
  muted: Hex;
  /** The circle behind a review day, and the text on it. */
  dueDay: Hex;
  onDueDay: Hex;
  /** An envelope and its seal. */
  paper: Hex;
  wax: Hex;
}

export interface WeekCell {
  weekday: string;
  date: string;
  due: boolean;
  letter: boolean;
}

/** The text and colours of one widget on one day. iOS stores it as a property list, which cannot hold a null. */
export interface WidgetView {
  heading: string;
  /** The large line. Empty where there is only a caption. */
  figure: string;
  caption: string;
  /** Only in the 7-day overview. */
  days: WeekCell[];
  /** Whether what it shows involves a sealed letter. */
  letter: boolean;
  /** True for Pro's layout in the colours of the ritual skin. */
  ritual: boolean;
  accessibilityLabel: string;
  url: string;
  light: WidgetColors;
  dark: WidgetColors;
}
