import { DateTime } from "luxon";
import { z } from "zod";

/** A calendar date as `YYYY-MM-DD`. Two of them compare correctly as strings. */
export type IsoDate = string;
/** An ISO 8601 instant with a UTC offset. */
export type IsoInstant = string;

export const isoDateSchema = z.iso.date();
export const isoInstantSchema = z.iso.datetime({ offset: true });

/** Asia/Jakarta (WIB). It has no daylight saving, and a fixed offset needs no `Intl` zone data. */
const JAKARTA_ZONE = "UTC+7";
const DAY_MS = 24 * 60 * 60_000;

/** Parses an `IsoInstant`, or an `IsoDate` as its midnight, in the Jakarta zone. */
export function toJakartaTime(value: IsoDate | IsoInstant): DateTime {
  return DateTime.fromISO(value, { zone: JAKARTA_ZONE, locale: "en-US" });
}

export function toCalendarDate(dateTime: DateTime): IsoDate {
  const isoDate = dateTime.toISODate();
  if (isoDate === null) throw new RangeError(`Invalid dateTime (${dateTime.invalidReason})`);
  return isoDate;
}

/** Returns the date in Jakarta at `instant`, by default the current one. */
export function getJakartaDate(instant: IsoInstant = new Date().toISOString()): IsoDate {
  return toCalendarDate(toJakartaTime(instant));
}

export function addCalendarDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns `endDate` minus `startDate` in days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns `entries` with the latest `getTime` first. The times must share one format and offset. */
export function sortByNewest<Entry>(
  entries: Iterable<Entry>,
  getTime: (entry: Entry) => IsoDate | IsoInstant,
): Entry[] {
  return [...entries].sort(
    (first, second) =>
      Number(getTime(first) < getTime(second)) - Number(getTime(first) > getTime(second)),
  );
}
