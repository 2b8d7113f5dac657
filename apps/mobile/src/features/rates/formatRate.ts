import {
  formatDecimal,
  formatRupiah,
  getQuotedUnitCount,
  type ExchangeRate,
  type Locale,
} from "@tiba/core";
import type { Translator } from "../../i18n";

type RateValue = Pick<ExchangeRate, "currency" | "ratePerUnit">;

/** Returns the rate as the decree quotes it, in rupiah to two decimals. */
function getQuote({ currency, ratePerUnit }: RateValue): number {
  return Number((ratePerUnit * getQuotedUnitCount(currency)).toFixed(2));
}

/** Formats as "Rp 16,000.00". */
export function formatQuote(rate: RateValue, locale: Locale): string {
  return `Rp\u00a0${formatDecimal(getQuote(rate), locale, 2)}`;
}

/** Formats as "USD 1 = Rp 16,000". */
export function formatRateEquation(rate: RateValue, locale: Locale): string {
  return `${rate.currency} ${getQuotedUnitCount(rate.currency)} = ${formatRupiah(getQuote(rate), locale)}`;
}

/** Formats the change from `previousRate` to `currentRate` as "↑ 0.21%". */
export function formatRateChange(
  previousRate: number,
  currentRate: number,
  { t, locale }: Translator,
): string {
  if (currentRate === previousRate) return t("rates.noChange");
  const arrow = currentRate > previousRate ? "↑" : "↓";
  return `${arrow} ${formatDecimal(100 * Math.abs(currentRate / previousRate - 1), locale, 2)}%`;
}
