import type { TariffRule } from "@tiba/core";

/** The rule of the specification's worked example. It is not current law. */
export const EXAMPLE_TARIFF_RULE: TariffRule = {
  category: "example",
  dutyRate: 0.075,
  vatRate: 0.11,
  incomeTaxRate: 0.1,
  exemptionThresholdUsd: 3,
  effectiveFrom: "2025-01-01",
  name: { en: "Example tariff", id: "Tarif contoh" },
  examples: {
    en: "For development, not current law",
    id: "Untuk pengembangan, bukan aturan resmi",
  },
};
