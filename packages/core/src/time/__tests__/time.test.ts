import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { addCalendarDays, getJakartaDate } from "../calendar";
import { formatDateRange, formatEventTime, formatWeekdayDate } from "../formatTime";

beforeEach(() => vi.useFakeTimers({ now: new Date("2027-01-09T20:00:00Z") }));
afterEach(() => vi.useRealTimers());

it("takes the current date from Jakarta", () => {
  expect(getJakartaDate()).toBe("2027-01-10");
});

it("adds days across a year boundary", () => {
  expect(addCalendarDays("2026-12-30", 3)).toBe("2027-01-02");
});

it.each([
  ["2027-01-06T09:42:00Z", "en", "6 Jan, 16:42 WIB"],
  ["2027-01-06T09:42:00Z", "id", "6 Jan, 16.42 WIB"],
  ["2026-12-30T20:00:00Z", "id", "31 Des 2026, 03.00 WIB"],
])("formats event time %s in locale %s", (instant, locale, expectedText) => {
  expect(formatEventTime(instant, locale)).toBe(expectedText);
});

it("formats a date with its weekday", () => {
  expect(formatWeekdayDate("2027-01-10", "en")).toBe("Sun, 10 Jan 2027");
});

it.each([
  ["2027-01-06", "2027-01-06", "6 Jan 2027"],
  ["2027-01-06", "2027-01-12", "6–12 Jan 2027"],
  ["2027-01-27", "2027-02-02", "27 Jan – 2 Feb 2027"],
  ["2026-12-30", "2027-01-05", "30 Dec 2026 – 5 Jan 2027"],
])("formats the range %s to %s", (startDate, endDate, expectedText) => {
  expect(formatDateRange(startDate, endDate, "en")).toBe(expectedText);
});
