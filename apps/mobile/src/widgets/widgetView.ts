/** As registered in plugins/withWidgets.js. */
export const WIDGET_NAMES = ['ReviewCountdown', 'NextReviewDay', 'ReviewWeek'] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

export type Hex = `#${string}`;

export interface WidgetColors {
  ground: Hex;
  ink: Hex;
  faded: Hex;
  /** A review day's mark, and the text on it. */
  mark: Hex;
  onMark: Hex;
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

/** One widget on one day, in words and colours. iOS stores it as a property list, which cannot hold a null. */
export interface WidgetView {
  heading: string;
  /** The large line. Empty where there is only a caption. */
  figure: string;
  caption: string;
  /** Only in the 7-day overview. */
  days: WeekCell[];
  /** Whether what it shows involves a sealed letter. */
  letter: boolean;
  ritual: boolean;
  spoken: string;
  url: string;
  light: WidgetColors;
  dark: WidgetColors;
}
