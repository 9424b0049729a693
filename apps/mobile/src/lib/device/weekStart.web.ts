interface WeekInfo {
  /** From 1 for Monday to 7 for Sunday. */
  firstDay: number;
}

/** The locale's first day of the week, from 0 for Sunday. Monday in a browser that does not say. */
export function weekStart(): number {
  const locale = new Intl.Locale(navigator.language) as { getWeekInfo?(): WeekInfo };
  return (locale.getWeekInfo?.().firstDay ?? 1) % 7;
}
