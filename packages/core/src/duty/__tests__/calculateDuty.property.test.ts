import fc from "fast-check";
import { expect, it } from "vitest";
import { calculateDuty } from "../calculateDuty";
import { calculationContext } from "./calculationFixtures";

fc.configureGlobal({ seed: 20270109, numRuns: 500 });

const itemArbitrary = fc.record({
  centCount: fc.integer({ min: 2, max: 7500 }),
  category: fc.constantFrom(...calculationContext.tariffRules.map((rule) => rule.category)),
});
const parcelArbitrary = fc.record({
  currency: fc.constantFrom("USD", "HKD", "JPY"),
  items: fc.array(itemArbitrary, { minLength: 1, maxLength: 20 }),
  freightCentCount: fc.nat(50_000),
});

function calculateLevies({ currency, items, freightCentCount }) {
  const input = {
    currency,
    items: items.map(({ centCount, category }) => ({
      value: (centCount / 100).toFixed(2),
      category,
    })),
    freight: (freightCentCount / 100).toFixed(2),
    insurance: "0",
  };
  const { duty, vat, incomeTax, total } = calculateDuty(input, calculationContext);
  return { components: [duty, vat, incomeTax], total };
}

it("returns components that are multiples of 1,000", () => {
  fc.assert(
    fc.property(parcelArbitrary, (parcel) => {
      expect(calculateLevies(parcel).components.map((amount) => amount % 1000)).toEqual([0, 0, 0]);
    }),
  );
});

it("returns components that sum to the total", () => {
  fc.assert(
    fc.property(parcelArbitrary, (parcel) => {
      const { components, total } = calculateLevies(parcel);
      expect(components.reduce((sum, amount) => sum + amount)).toBe(total);
    }),
  );
});

it("is independent of item order", () => {
  fc.assert(
    fc.property(parcelArbitrary, (parcel) => {
      expect(calculateLevies({ ...parcel, items: parcel.items.toReversed() })).toEqual(
        calculateLevies(parcel),
      );
    }),
  );
});

it("is unchanged when an item is split in two", () => {
  fc.assert(
    fc.property(parcelArbitrary, fc.nat(), (parcel, splitSeed) => {
      const [{ centCount, category }, ...otherItems] = parcel.items;
      const firstCentCount = 1 + (splitSeed % (centCount - 1));
      const items = [
        { centCount: firstCentCount, category },
        { centCount: centCount - firstCentCount, category },
        ...otherItems,
      ];
      expect(calculateLevies({ ...parcel, items })).toEqual(calculateLevies(parcel));
    }),
  );
});
