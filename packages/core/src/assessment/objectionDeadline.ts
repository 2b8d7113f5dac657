import { addCalendarDays, getJakartaDate, type IsoDate, type IsoInstant } from "../time/calendar";

const OBJECTION_PERIOD_DAYS = 60;

/** Returns the last day to object. The assessment day counts as day 1. */
export function getObjectionDeadline(assessedAt: IsoInstant): IsoDate {
  return addCalendarDays(getJakartaDate(assessedAt), OBJECTION_PERIOD_DAYS - 1);
}
