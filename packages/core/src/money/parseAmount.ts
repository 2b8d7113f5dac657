import Big from "big.js";
import type { Locale } from "../text/locale";
import { normalizeTypedText } from "../text/normalizeText";
import { findCurrenciesBySymbol } from "./currencySymbols";

/** A non-negative decimal with a dot and no grouping, such as "1500.25". */
export type DecimalString = string;

export type AmountErrorReason =
  | "empty"
  | "negative"
  | "notANumber"
  | "misplacedSeparator"
  | "tooManyDecimals"
  | "tooLarge"
  | "currencyMismatch";

export type ParsedAmount =
  | { kind: "valid"; value: DecimalString }
  | { kind: "ambiguous"; groupedReading: DecimalString; decimalReading: DecimalString }
  | { kind: "invalid"; reason: AmountErrorReason };

const MAX_INTEGER_DIGITS = 12;
const MAX_FRACTION_DIGITS = 2;
const MAX_TEXT_LENGTH = 64;
const GROUP_SEPARATORS: Record<Locale, string> = { id: ".", en: "," };

/** Captures a leading symbol ("Rp."), the number and a trailing symbol; ",-" marks whole rupiah. */
const PRICE_PATTERN = /^([A-Za-z]+\. ?|[^\d.,]*)([\d.,'’ ]+?)(?:[.,]-)? ?([^\d.,'’ ]*)$/;
/** One separator before exactly three digits: either a thousands group or three decimals. */
const SINGLE_GROUP_PATTERN = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,'’ ])\d{3}(\1\d{3})*$/;
const DECIMAL_PATTERN = /^(.*)([.,])(\d*)$/;

function rejectAmount(reason: AmountErrorReason): ParsedAmount {
  return { kind: "invalid", reason };
}

function buildAmount(integerText: string, fractionDigits = ""): ParsedAmount {
  const integerDigits = integerText.replace(/\D/g, "").replace(/^0+/, "");
  if (integerDigits.length > MAX_INTEGER_DIGITS) return rejectAmount("tooLarge");
  if (fractionDigits.length > MAX_FRACTION_DIGITS) return rejectAmount("tooManyDecimals");
  return { kind: "valid", value: new Big(`0${integerDigits}.${fractionDigits}0`).toFixed() };
}

function parseNumberText(numberText: string, locale: Locale): ParsedAmount {
  const [, leadingDigits, groupSeparator, trailingDigits] =
    SINGLE_GROUP_PATTERN.exec(numberText) ?? [];
  if (groupSeparator && groupSeparator !== GROUP_SEPARATORS[locale]) {
    return {
      kind: "ambiguous",
      groupedReading: `${leadingDigits}${trailingDigits}`,
      decimalReading: new Big(`${leadingDigits}.${trailingDigits}`).toFixed(),
    };
  }
  if (/^\d+$/.test(numberText) || GROUPED_INTEGER_PATTERN.test(numberText)) {
    return buildAmount(numberText);
  }

  const [, integerText = "", decimalSeparator, fractionDigits] =
    DECIMAL_PATTERN.exec(numberText) ?? [];
  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText);
  if (!decimalSeparator || !isIntegerValid || integerText.includes(decimalSeparator)) {
    return rejectAmount("misplacedSeparator");
  }
  return buildAmount(integerText, fractionDigits);
}

/**
 * Parses a typed or pasted amount. `locale` only decides whether a single separator before three
 * digits is a thousands group. A currency symbol is ignored unless it contradicts `currency`.
 */
export function parseAmount(text: string, locale: Locale, currency?: string): ParsedAmount {
  const normalizedText = normalizeTypedText(text);
  if (normalizedText === "") return rejectAmount("empty");
  if (normalizedText.length > MAX_TEXT_LENGTH) return rejectAmount("tooLarge");
  if (/^\D*-\D*\d/.test(normalizedText)) return rejectAmount("negative");

  const [, prefix = "", numberText = "", suffix = ""] = PRICE_PATTERN.exec(normalizedText) ?? [];
  if (!/\d/.test(numberText)) return rejectAmount("notANumber");

  for (const symbol of [prefix, suffix].filter(Boolean)) {
    const currencies = findCurrenciesBySymbol(symbol);
    if (currencies.length === 0) return rejectAmount("notANumber");
    if (currency && !currencies.includes(currency)) return rejectAmount("currencyMismatch");
  }
  // "Rp 900.000" is Indonesian notation in any app language.
  const isIndonesianPrice = /^rp/i.test(prefix) && numberText.includes(".");
  return parseNumberText(numberText.trim(), isIndonesianPrice ? "id" : locale);
}
