import type { Locale } from "@tiba/core";
import en from "i18n-iso-countries/langs/en.json";
import id from "i18n-iso-countries/langs/id.json";

/** Names that the library's Indonesian list misspells or leaves in English. */
const INDONESIAN_CORRECTIONS = {
  AQ: "Antarktika",
  AX: "Kepulauan Åland",
  CN: "Tiongkok",
  DZ: "Aljazair",
  FR: "Prancis",
  GT: "Guatemala",
  LU: "Luksemburg",
  MA: "Maroko",
  MV: "Maladewa",
  SE: "Swedia",
  VN: "Vietnam",
};

const NAMES_BY_LOCALE: Record<Locale, Record<string, string | string[]>> = {
  en: en.countries,
  id: { ...id.countries, ...INDONESIAN_CORRECTIONS },
};

/** Countries whose list starts with the formal name and ends with the everyday one. */
const FORMALLY_NAMED_CODES = ["CN", "GM", "IR", "MK", "PS", "RU", "TW", "TZ"];

export const COUNTRY_CODES: string[] = Object.keys(en.countries);

export function getCountryName(countryCode: string, locale: Locale): string {
  const names = [NAMES_BY_LOCALE[locale][countryCode]].flat();
  return names.at(FORMALLY_NAMED_CODES.includes(countryCode) ? -1 : 0) ?? countryCode;
}

/** Returns every name and alias of a country in both languages, for a search. */
export function listCountryNames(countryCode: string): string[] {
  return Object.values(NAMES_BY_LOCALE).flatMap((names) => names[countryCode] ?? []);
}
