import { expect, it } from "vitest";
import { parseWaybill } from "../parseWaybill";

it.each([
  " rr 246 813 576 cn",
  "No. Resi: RR246813576CN",
  "AWB RR246813576CN",
  "RR\u00a0246\u00a0813\u00a0576\u00a0CN",
  "\u200bRR246813576CN\u200b\n",
  "ＲＲ２４６８１３５７６ＣＮ",
])("normalizes %j", (text) => {
  expect(parseWaybill(text)).toEqual({ kind: "valid", value: "RR246813576CN" });
});

it("replaces a typographic dash with a hyphen", () => {
  expect(parseWaybill("126–12345675")).toEqual({ kind: "valid", value: "126-12345675" });
});

it("extracts the tracking number from a FedEx barcode", () => {
  expect(parseWaybill("1001921334250001000300779017972697")).toEqual({
    kind: "valid",
    value: "779017972697",
  });
});

it.each([
  ["  ", "empty"],
  ["AB123", "tooShort"],
  ["A".repeat(31), "tooLong"],
  ["RR2468/13576", "invalidCharacter"],
])("rejects %j as %s", (text, reason) => {
  expect(parseWaybill(text)).toEqual({ kind: "invalid", reason });
});
