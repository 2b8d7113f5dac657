export * from "./exchangeRate";
