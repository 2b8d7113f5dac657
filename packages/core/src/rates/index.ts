export * from "./convertCurrency";
export * from "./exchangeRate";
