import productionRules from "../../../../../apps/server/config/tariffs.json";
import { EXAMPLE_TARIFF_RULE } from "../../../../../dev/exampleTariff";

export function buildRate(currency, ratePerUnit) {
  return { currency, ratePerUnit, validFrom: "2027-01-06", fetchedAt: "2027-01-06T02:00:00Z" };
}

export const calculationContext = {
  rates: [buildRate("USD", 16000), buildRate("HKD", 2000), buildRate("JPY", 115.0249)],
  tariffRules: [...productionRules, EXAMPLE_TARIFF_RULE],
  calculationDate: "2027-01-09",
};

export function buildInput(category, value, overrides = {}) {
  return {
    currency: "USD",
    items: [{ value, category }],
    freight: "0",
    insurance: "0",
    ...overrides,
  };
}
