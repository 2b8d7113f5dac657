import { createWordSearch } from "@tiba/core";
import type { TFunction } from "i18next";
import { useDeferredValue, useMemo } from "react";
import type { ImageSourcePropType } from "react-native";
import * as flags from "../../../assets/flags";
import { i18n } from "../../i18n";
import { listCountryNames } from "../../i18n/countryNames";

type KnownCurrency = keyof typeof flags;

const EURO_COUNTRY_CODES = "AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK".split(
  " ",
);

function isKnownCurrency(currency: string): currency is KnownCurrency {
  return currency in flags;
}

export function findCurrencyFlag(currency: string): ImageSourcePropType | undefined {
  const flagsByCurrency: Record<string, ImageSourcePropType> = flags;
  return flagsByCurrency[currency];
}

/** Returns the code itself for a currency that a later decree adds. */
export function getCurrencyName(currency: string, t: TFunction): string {
  return isKnownCurrency(currency) ? t(`currencies.${currency}`) : currency;
}

function listSearchTexts(currency: string): string[] {
  // An ISO 4217 code starts with the ISO 3166 code of its country.
  const countryCodes = currency === "EUR" ? EURO_COUNTRY_CODES : [currency.slice(0, 2)];
  const names = ["en", "id"].map((locale) => getCurrencyName(currency, i18n.getFixedT(locale)));
  return [currency, ...names, ...countryCodes.flatMap(listCountryNames)];
}

/** Filters `entries` by currency code, name or country, in either language. */
export function useCurrencySearch<Entry extends { currency: string }>(
  entries: Entry[],
  query: string,
): Entry[] {
  const searchEntries = useMemo(
    () => createWordSearch(entries, (entry) => listSearchTexts(entry.currency)),
    [entries],
  );
  const deferredQuery = useDeferredValue(query);
  return useMemo(() => searchEntries(deferredQuery), [searchEntries, deferredQuery]);
}
