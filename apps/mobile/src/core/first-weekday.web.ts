interface WeekInfo {
  /** From 1 for Monday to 7 for Sunday. */
  firstDay: number;
}

/** expo-localization gives none in a browser. One that does not know its locale's week gets Monday. */
export function firstWeekday(): number {
  const locale: { language: string; getWeekInfo?: () => WeekInfo; weekInfo?: WeekInfo } =
    new Intl.Locale(navigator.language);
  return ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 1) % 7;
}
