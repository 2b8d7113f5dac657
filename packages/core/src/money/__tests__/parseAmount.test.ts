import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { formatMoney } from "../formatNumber";
import { parseAmount } from "../parseAmount";

it.each([
  ["1.500", "id"],
  ["1,500", "en"],
])("reads %s as a thousands group in locale %s", (text, locale) => {
  expect(parseAmount(text, locale)).toEqual({ kind: "valid", value: "1500" });
});

it.each([
  ["1,500", "id"],
  ["1.500", "en"],
])("returns both readings of %s in locale %s", (text, locale) => {
  expect(parseAmount(text, locale)).toEqual({
    kind: "ambiguous",
    groupedReading: "1500",
    decimalReading: "1.5",
  });
});

it("rejects a symbol of another currency", () => {
  expect(parseAmount("€100", "en", "USD")).toEqual({ kind: "invalid", reason: "currencyMismatch" });
});

describe.each(["id", "en"])("in locale %s", (locale) => {
  it.each([
    ["12,50", "12.5"],
    ["12.50", "12.5"],
    ["1.500,25", "1500.25"],
    ["1,500.25", "1500.25"],
    ["1 500,25", "1500.25"],
    ["1\u202f500,25", "1500.25"],
    ["1'500.25", "1500.25"],
    ["1.500.000", "1500000"],
    [".5", "0.5"],
    ["12.", "12"],
    ["007", "7"],
    ["0", "0"],
    ["１００", "100"],
    ["US $12.99", "12.99"],
    ["12,99 €", "12.99"],
    ["Rp 900.000", "900000"],
    ["Rp. 1.250.000,-", "1250000"],
    ["999999999999.99", "999999999999.99"],
  ])("reads %j as %s", (text, value) => {
    expect(parseAmount(text, locale)).toEqual({ kind: "valid", value });
  });

  it.each([
    ["", "empty"],
    ["0.014", "tooManyDecimals"],
    ["1.2.3", "misplacedSeparator"],
    ["1,500,25", "misplacedSeparator"],
    ["12 50", "misplacedSeparator"],
    ["1e3", "notANumber"],
    ["500rb", "notANumber"],
    [".", "notANumber"],
    ["-5", "negative"],
    ["1234567890123", "tooLarge"],
  ])("rejects %j as %s", (text, reason) => {
    expect(parseAmount(text, locale)).toEqual({ kind: "invalid", reason });
  });

  it("reads back every amount that formatMoney produces", () => {
    const centCounts = fc.integer({ min: 0, max: 99_999_999_999_999 });
    fc.assert(
      fc.property(centCounts, fc.constantFrom("USD", "IDR"), (centCount, currency) => {
        const text = formatMoney(centCount / 100, currency, locale);
        expect(parseAmount(text, locale, currency)).toEqual({
          kind: "valid",
          value: String(centCount / 100),
        });
      }),
      { seed: 1, numRuns: 2000, examples: [[150_000, "USD"]] },
    );
  });
});
