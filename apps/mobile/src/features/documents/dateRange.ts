import { addCalendarDays, getJakartaDate, type IsoDate } from "@tiba/core";

/** Both dates are inclusive. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

/** Returns the last `dayCount` days, today included. */
export function getRecentRange(dayCount: number): DateRange {
  const to = getJakartaDate();
  return { from: addCalendarDays(to, 1 - dayCount), to };
}
