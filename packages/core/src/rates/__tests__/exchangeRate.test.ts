import { expect, it } from "vitest";
import { isRateOutdated } from "../exchangeRate";

it.each([
  [{ validFrom: "2027-01-06" }, "2027-01-13", false],
  [{ validFrom: "2027-01-06" }, "2027-01-14", true],
  [{ validFrom: "2027-01-06", validTo: "2027-01-12" }, "2027-01-12", false],
  [{ validFrom: "2027-01-06", validTo: "2027-01-12" }, "2027-01-13", true],
])("isRateOutdated(%j, %s) is %s", (rate, currentDate, expectedResult) => {
  expect(isRateOutdated(rate, currentDate)).toBe(expectedResult);
});
