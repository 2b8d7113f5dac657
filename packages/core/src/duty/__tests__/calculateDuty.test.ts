import { expect, it } from "vitest";
import { EXAMPLE_TARIFF_RULE } from "../../../../../dev/exampleTariff";
import { calculateDuty } from "../calculateDuty";
import { buildInput, buildRate, calculationContext } from "./calculationFixtures";

it.each([
  ["example", "100", "10", 1_760_000, 132_000, 209_000, 190_000],
  ["general", "100", "10", 1_760_000, 132_000, 209_000, 0],
  ["footwear", "100", "10", 1_760_000, 440_000, 242_000, 110_000],
  ["general", "2.50", "4", 104_000, 0, 12_000, 0],
  ["example", "2.50", "4", 104_000, 8_000, 13_000, 12_000],
  ["example", "2", "0", 32_000, 0, 4_000, 4_000],
  ["footwear", "2", "0", 32_000, 0, 4_000, 0],
  ["general", "3", "0", 48_000, 0, 6_000, 0],
  ["general", "4.03", "0", 64_480, 5_000, 8_000, 0],
  ["general", "28", "0", 448_000, 34_000, 53_000, 0],
  ["general", "1500", "0", 24_000_000, 1_800_000, 2_838_000, 0],
  ["books", "100", "10", 1_760_000, 0, 0, 0],
])(
  "estimates %s, USD %s, freight %s",
  (category, value, freight, customsValueLocal, duty, vat, incomeTax) => {
    const outcome = calculateDuty(buildInput(category, value, { freight }), calculationContext);

    expect(outcome).toMatchObject({ kind: "estimate", customsValueLocal, duty, vat, incomeTax });
  },
);

it("reproduces the two-category assessment that Tribunnews published in April 2023", () => {
  const items = [
    { value: "40", category: "flat" },
    { value: "1108", category: "bags" },
  ];
  const tariffRules = [
    { ...EXAMPLE_TARIFF_RULE, category: "flat", dutyRate: 0.075, incomeTaxRate: 0 },
    { ...EXAMPLE_TARIFF_RULE, category: "bags", dutyRate: 0.2, incomeTaxRate: 0.15 },
  ];

  const outcome = calculateDuty(
    { currency: "USD", items, freight: "0", insurance: "0" },
    { ...calculationContext, rates: [buildRate("USD", 15404)], tariffRules },
  );

  expect(outcome).toMatchObject({
    duty: 3_460_000,
    vat: 2_326_000,
    incomeTax: 3_073_000,
    total: 8_859_000,
  });
});

it("returns no total above the goods value limit", () => {
  expect(calculateDuty(buildInput("general", "1500.01"), calculationContext)).toEqual({
    kind: "aboveValueLimit",
    goodsValueUsd: 1500.01,
    maxGoodsValueUsd: 1500,
  });
});

it("refuses a customs value that exceeds the safe integer range", () => {
  const input = buildInput("general", "1", { freight: "999999999999" });

  expect(calculateDuty(input, calculationContext)).toEqual({ kind: "amountTooLarge" });
});

it("rounds the customs value up to a whole rupiah", () => {
  const input = buildInput("general", "1001", { currency: "JPY" });

  expect(calculateDuty(input, calculationContext).customsValueLocal).toBe(115_140);
});

it("accepts IDR at rate 1", () => {
  const input = buildInput("general", "1760000", { currency: "IDR" });

  expect(calculateDuty(input, calculationContext)).toMatchObject({ rateUsed: 1, total: 341_000 });
});

it("names a currency that has no rate", () => {
  const input = buildInput("general", "10", { currency: "EUR" });

  expect(calculateDuty(input, calculationContext)).toEqual({
    kind: "missingRate",
    currency: "EUR",
  });
});

it("names a category that has no rule", () => {
  expect(calculateDuty(buildInput("yachts", "10"), calculationContext)).toEqual({
    kind: "missingTariffRule",
    category: "yachts",
  });
});

it("applies the latest rule in force on calculationDate", () => {
  const tariffRules = [
    { ...EXAMPLE_TARIFF_RULE, dutyRate: 0.3, effectiveFrom: "2027-01-10" },
    { ...EXAMPLE_TARIFF_RULE, dutyRate: 0.2, effectiveFrom: "2027-01-09" },
    { ...EXAMPLE_TARIFF_RULE, dutyRate: 0.1, effectiveFrom: "2026-01-01" },
  ];

  const outcome = calculateDuty(buildInput("example", "100"), {
    ...calculationContext,
    tariffRules,
  });

  expect(outcome).toMatchObject({ duty: 320_000, ruleEffectiveFrom: "2027-01-09" });
});
