import { expect, it } from "vitest";
import travellerRules from "../../../../../apps/server/config/traveller-rules.json";
import { buildRate, calculationContext } from "../../duty/__tests__/calculationFixtures";
import { calculateTravellerDuty } from "../calculateTravellerDuty";

const context = { ...calculationContext, travellerRule: travellerRules[0] };

it.each([
  ["799", "USD", 1, true, 1_058_000],
  ["799", "USD", 1, false, 2_826_000],
  ["500", "USD", 1, true, 0],
  ["3196", "HKD", 2, true, 1_058_000],
])(
  "estimates %s %s x %i with hasAllowance=%s",
  (value, currency, quantity, hasAllowance, expectedTotal) => {
    const outcome = calculateTravellerDuty(
      { items: [{ value, currency, quantity }], hasAllowance },
      context,
    );

    expect(outcome.total).toBe(expectedTotal);
  },
);

it("reproduces the example of the Lampung customs office", () => {
  const outcome = calculateTravellerDuty(
    { items: [{ value: "750", currency: "USD", quantity: 1 }], hasAllowance: true },
    {
      ...context,
      rates: [buildRate("USD", 15000)],
      travellerRule: { ...travellerRules[0], incomeTaxRate: 0.15 },
    },
  );

  expect(outcome).toMatchObject({ duty: 375_000, vat: 454_000, incomeTax: 619_000 });
});

it("names a currency that has no rate", () => {
  const items = [{ value: "10", currency: "EUR", quantity: 1 }];

  expect(calculateTravellerDuty({ items, hasAllowance: true }, context)).toEqual({
    kind: "missingRate",
    currency: "EUR",
  });
});
