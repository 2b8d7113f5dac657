import fc from "fast-check";
import { expect, it } from "vitest";
import {
  createWordSearch,
  detectWaybillFormat,
  parseAmount,
  parseBirthDate,
  parseImei,
  parseWaybill,
} from "..";

fc.configureGlobal({ seed: 20270109, numRuns: 5000 });

const textArbitrary = fc.oneof(
  fc.string({ maxLength: 300 }),
  fc.string({ unit: "binary" }),
  fc.stringMatching(/^[\d.,' $Rp/-]{1,20}$/),
  fc.stringMatching(/^(\d{15}|[0-3]\d[01]\d19\d\d)$/),
);

it.each([
  ["parseAmount (en)", (text) => parseAmount(text, "en"), /^(0|[1-9]\d{0,11})(\.\d{1,2})?$/],
  ["parseAmount (id)", (text) => parseAmount(text, "id"), /^(0|[1-9]\d{0,11})(\.\d{1,2})?$/],
  ["parseWaybill", parseWaybill, /^[A-Z\d-]{6,30}$/],
  ["parseImei", parseImei, /^\d{15}$/],
  ["parseBirthDate", (text) => parseBirthDate(text, "2027-01-09"), /^(19|20)\d\d-\d\d-\d\d$/],
])(
  "%s rejects arbitrary text or returns a canonical value",
  (_name, parseText, canonicalPattern) => {
    const expectedPattern = new RegExp(`^(invalid|ambiguous)$|${canonicalPattern.source}`);
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const { kind, value = kind } = parseText(text);
        expect(value).toMatch(expectedPattern);
      }),
    );
  },
);

it("detects no waybill format in text with a foreign character", () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(detectWaybillFormat(`${text}#`)).toBeUndefined();
    }),
  );
});

it("finds any text by searching for that text", () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(createWordSearch([text], (entry) => [entry])(text)).toEqual([text]);
    }),
  );
});
