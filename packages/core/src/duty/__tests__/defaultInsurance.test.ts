import { expect, it } from "vitest";
import { calculateDefaultInsurance } from "../defaultInsurance";

it.each([
  [["100"], "10", "0.55"],
  [["60", "40"], "1", "0.51"],
  [["100"], "0.99", "0.5"],
])("rounds half up for goods %j and freight %s", (itemValues, freight, expectedInsurance) => {
  expect(calculateDefaultInsurance(itemValues, freight)).toBe(expectedInsurance);
});
