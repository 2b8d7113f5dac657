import { expect, it } from "vitest";
import { detectWaybillFormat } from "../waybillFormat";

it.each([
  ["EE314159268JP", "ems"],
  ["RR246813576CN", "postal"],
  ["126-12345675", "airWaybill"],
  ["3318810025", "dhl"],
  ["986578788855", "fedex"],
  ["779017972697", "fedex"],
  ["1Z999AA10123456784", "ups"],
])("recognises %s as %s", (waybill, name) => {
  expect(detectWaybillFormat(waybill)).toMatchObject({ name, isCheckDigitValid: true });
});

it.each(["RR246813577CN", "126-12345674", "3318810026", "986578788856", "1Z999AA10123456785"])(
  "reports the wrong check digit of %s",
  (waybill) => {
    expect(detectWaybillFormat(waybill).isCheckDigitValid).toBe(false);
  },
);

it("returns undefined for another format", () => {
  expect(detectWaybillFormat("JX1234567890")).toBeUndefined();
});
