import { foldSearchText } from "../text/normalizeText";
import { toJakartaTime, type IsoDate } from "../time/calendar";

export type ParsedBirthDate =
  | { kind: "valid"; value: IsoDate }
  | { kind: "invalid"; reason: "required" | "dateFormat" | "dateNonexistent" | "birthDateRange" };

const MIN_BIRTH_DATE = "1900-01-01";

/** The first three letters of each month, in English and Indonesian. */
const MONTH_PREFIXES = "jan feb mar apr may|mei jun jul aug|agu|agt sep oct|okt nov dec|des"
  .split(" ")
  .map((prefixes) => prefixes.split("|"));

const ISO_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const COMPACT_PATTERN = /^(\d{2})(\d{2})(\d{4})$/;
const SEPARATED_PATTERN = /^(\d{1,2})[ ./-]+(\d{1,2}|[a-z]{3,9})[ ./-]+(\d{4})$/;

function getMonthNumber(monthText: string): number {
  if (/\d/.test(monthText)) return Number(monthText);
  return MONTH_PREFIXES.findIndex((prefixes) => prefixes.includes(monthText.slice(0, 3))) + 1;
}

function reorderAsIsoDate(text: string): string | undefined {
  if (ISO_PATTERN.test(text)) return text;
  const [, day, month, year] = COMPACT_PATTERN.exec(text) ?? SEPARATED_PATTERN.exec(text) ?? [];
  if (!day || !month) return undefined;
  return `${year}-${String(getMonthNumber(month)).padStart(2, "0")}-${day.padStart(2, "0")}`;
}

/** Parses a day-first date ("17081990", "17/8/1990", "17 Agustus 1990") or an ISO date. */
export function parseBirthDate(text: string, currentDate: IsoDate): ParsedBirthDate {
  const foldedText = foldSearchText(text);
  if (foldedText === "") return { kind: "invalid", reason: "required" };
  const date = reorderAsIsoDate(foldedText);
  if (!date) return { kind: "invalid", reason: "dateFormat" };
  if (toJakartaTime(date).toISODate() !== date)
    return { kind: "invalid", reason: "dateNonexistent" };
  if (date < MIN_BIRTH_DATE || date > currentDate)
    return { kind: "invalid", reason: "birthDateRange" };
  return { kind: "valid", value: date };
}
