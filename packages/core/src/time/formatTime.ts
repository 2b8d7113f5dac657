import type { Locale } from "../text/locale";
import { getJakartaDate, toJakartaTime, type IsoDate, type IsoInstant } from "./calendar";

// The names are data because `Intl` abbreviations differ between Hermes, iOS and Android versions.
const MONTH_NAMES: Record<Locale, string[]> = {
  en: ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"],
  id: ["Jan", "Feb", "Mar", "Apr", "Mei", "Jun", "Jul", "Agu", "Sep", "Okt", "Nov", "Des"],
};
const WEEKDAY_NAMES: Record<Locale, string[]> = {
  en: ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"],
  id: ["Sen", "Sel", "Rab", "Kam", "Jum", "Sab", "Min"],
};
const CLOCK_FORMATS: Record<Locale, string> = { en: "HH:mm", id: "HH.mm" };

/** Formats as "6 Jan". */
export function formatDayMonth(value: IsoDate | IsoInstant, locale: Locale): string {
  const { day, month } = toJakartaTime(value);
  return `${day} ${MONTH_NAMES[locale][month - 1]}`;
}

/** Formats as "6 Jan 2027". */
export function formatFullDate(value: IsoDate | IsoInstant, locale: Locale): string {
  return `${formatDayMonth(value, locale)} ${toJakartaTime(value).year}`;
}

/** Formats as "Wed, 6 Jan 2027". */
export function formatWeekdayDate(value: IsoDate | IsoInstant, locale: Locale): string {
  const weekdayName = WEEKDAY_NAMES[locale][toJakartaTime(value).weekday - 1];
  return `${weekdayName}, ${formatFullDate(value, locale)}`;
}

/** Formats as "6 Jan" in the current year, otherwise as "6 Jan 2026". */
export function formatCompactDate(value: IsoDate | IsoInstant, locale: Locale): string {
  const isCurrentYear = toJakartaTime(value).year === toJakartaTime(getJakartaDate()).year;
  return isCurrentYear ? formatDayMonth(value, locale) : formatFullDate(value, locale);
}

/** Formats as "6–12 Jan 2027", repeating the month and year only where they differ. */
export function formatDateRange(startDate: IsoDate, endDate: IsoDate, locale: Locale): string {
  const start = toJakartaTime(startDate);
  const end = toJakartaTime(endDate);
  const endText = formatFullDate(endDate, locale);
  if (start.year !== end.year) return `${formatFullDate(startDate, locale)} – ${endText}`;
  if (start.month !== end.month) return `${formatDayMonth(startDate, locale)} – ${endText}`;
  return start.day === end.day ? endText : `${start.day}–${endText}`;
}

/** Formats as "16:42 WIB". */
export function formatClockTime(instant: IsoInstant, locale: Locale): string {
  return `${toJakartaTime(instant).toFormat(CLOCK_FORMATS[locale])} WIB`;
}

/** Formats as "6 Jan, 16:42 WIB". */
export function formatEventTime(instant: IsoInstant, locale: Locale): string {
  return `${formatCompactDate(instant, locale)}, ${formatClockTime(instant, locale)}`;
}
