/** Upper-case symbols that shops print beside a price, by ISO 4217 code. */
const SYMBOLS_BY_CURRENCY: Record<string, string[]> = {
  AUD: ["$", "A$", "AU$"],
  BND: ["$", "B$"],
  CAD: ["$", "C$", "CA$"],
  CHF: ["FR"],
  CNY: ["¥", "CN¥", "元", "RMB"],
  DKK: ["KR"],
  EUR: ["€"],
  GBP: ["£"],
  HKD: ["$", "HK$"],
  IDR: ["RP"],
  INR: ["₹", "RS"],
  JPY: ["¥", "JP¥", "円"],
  KRW: ["₩", "원"],
  KWD: ["KD"],
  LKR: ["RS"],
  MMK: ["KS"],
  MYR: ["RM"],
  NOK: ["KR"],
  NZD: ["$", "NZ$"],
  PHP: ["₱"],
  PKR: ["RS"],
  SAR: ["SR"],
  SEK: ["KR"],
  SGD: ["$", "S$", "SG$"],
  THB: ["฿"],
  USD: ["$", "US$"],
};

/** Returns the ISO 4217 codes that `symbol` can denote; none when it is not a known symbol or code. */
export function findCurrenciesBySymbol(symbol: string): string[] {
  const normalizedSymbol = symbol.toUpperCase().replace(/[ .]/g, "");
  return Object.entries(SYMBOLS_BY_CURRENCY)
    .filter(([code, symbols]) => code === normalizedSymbol || symbols.includes(normalizedSymbol))
    .map(([code]) => code);
}
