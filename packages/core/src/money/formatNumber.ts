import type { Locale } from "../text/locale";

const LANGUAGE_TAGS: Record<Locale, string> = { id: "id-ID", en: "en-US" };

// Constructing an Intl.NumberFormat is a slow native call on Hermes, so instances are reused.
const numberFormats = new Map<string, Intl.NumberFormat>();

/** Formats `value` with the grouping and decimal separators of `locale`. */
export function formatDecimal(
  value: number | string,
  locale: Locale,
  minimumFractionDigits = 0,
  maximumFractionDigits = Math.max(minimumFractionDigits, 2),
): string {
  const cacheKey = `${locale}:${minimumFractionDigits}:${maximumFractionDigits}`;
  const numberFormat =
    numberFormats.get(cacheKey) ??
    new Intl.NumberFormat(LANGUAGE_TAGS[locale], { minimumFractionDigits, maximumFractionDigits });
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat.format(Number(value));
}

/** Formats an integer without decimals and any other amount with two: "1,500", "12.50". */
export function formatAmount(amount: number | string, locale: Locale): string {
  return formatDecimal(amount, locale, Number.isInteger(Number(amount)) ? 0 : 2);
}

/** Formats as "Rp 792,000", with a no-break space. */
export function formatRupiah(amount: number | string, locale: Locale): string {
  return `Rp\u00a0${formatAmount(amount, locale)}`;
}

/** Formats as "USD 129.50", or as rupiah when `currency` is IDR. */
export function formatMoney(amount: number | string, currency: string, locale: Locale): string {
  return currency === "IDR"
    ? formatRupiah(amount, locale)
    : `${currency}\u00a0${formatAmount(amount, locale)}`;
}

/** Formats `fraction` 0.075 as "7.5%". */
export function formatPercentage(
  fraction: number,
  locale: Locale,
  maximumFractionDigits = 2,
): string {
  return `${formatDecimal(fraction * 100, locale, 0, maximumFractionDigits)}%`;
}

/** Formats for an editable field, without grouping: Backspace would turn "12,000" into 12.00. */
export function formatEditableAmount(amount: string, locale: Locale): string {
  return locale === "id" ? amount.replace(".", ",") : amount;
}
