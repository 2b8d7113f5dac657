import { z } from "zod";
import { countDaysBetween, isoDateSchema, isoInstantSchema, type IsoDate } from "../time/calendar";

const MAX_RATE_AGE_DAYS = 7;

export const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/);

export const exchangeRateSchema = z.object({
  currency: currencyCodeSchema,
  /** Rupiah per one unit of `currency`, also for JPY, which the decree quotes per 100. */
  ratePerUnit: z.number().positive(),
  validFrom: isoDateSchema,
  fetchedAt: isoInstantSchema,
  validTo: isoDateSchema.optional(),
  /** Difference from the previous decree, in rupiah per one unit. */
  changePerUnit: z.number().optional(),
  decree: z.string().optional(),
});

export const rateTableSchema = z.array(exchangeRateSchema).min(1);

export type ExchangeRate = z.infer<typeof exchangeRateSchema>;

/** Returns the rate of `currency`. IDR has rate 1 and the validity period of the USD rate. */
export function findExchangeRate(
  rates: ExchangeRate[],
  currency: string,
): ExchangeRate | undefined {
  if (currency !== "IDR") return rates.find((rate) => rate.currency === currency);
  const usdRate = findExchangeRate(rates, "USD");
  return usdRate && { ...usdRate, currency, ratePerUnit: 1, changePerUnit: 0 };
}

/** True when `validFrom` is more than 7 days before `currentDate`, or `validTo` has passed. */
export function isRateOutdated(
  { validFrom, validTo }: Pick<ExchangeRate, "validFrom" | "validTo">,
  currentDate: IsoDate,
): boolean {
  const hasExpired = validTo !== undefined && validTo < currentDate;
  return hasExpired || countDaysBetween(validFrom, currentDate) > MAX_RATE_AGE_DAYS;
}

/** Returns `fetchedRates`, unless its `validFrom` is older than that of `cachedRates`. */
export function selectLatestRates(
  cachedRates: ExchangeRate[] | undefined,
  fetchedRates: ExchangeRate[],
): ExchangeRate[] {
  const cachedValidFrom = cachedRates?.[0]?.validFrom ?? "";
  const fetchedValidFrom = fetchedRates[0]?.validFrom ?? "";
  return cachedRates && fetchedValidFrom < cachedValidFrom ? cachedRates : fetchedRates;
}

export function isRateInForce(
  { validFrom, validTo = validFrom }: ExchangeRate,
  date: IsoDate,
): boolean {
  return validFrom <= date && date <= validTo;
}
