import { describe, expect, it } from "vitest";
import { getJakartaDate } from "../../time/calendar";
import { getDeclarationWindow, getRegistrationWindow } from "../arrivalWindow";
import { flightNumberSchema, fullNameSchema, passportNumberSchema } from "../fieldSchemas";
import { parseBirthDate } from "../parseBirthDate";
import { parseImei } from "../parseImei";

describe("parseImei", () => {
  it.each([
    "35 123456 789012 4",
    "35-123456-789012-4",
    "IMEI1: 351234567890124 / 01",
    "IMEI 351234567890124",
    "IMEI (slot 1) 351234567890124",
    "351234/56/789012/4",
  ])("normalizes %j", (text) => {
    expect(parseImei(text)).toEqual({ kind: "valid", value: "351234567890124" });
  });

  it.each([
    ["351234567890125", "wrongCheckDigit"],
    ["000000000000000", "wrongCheckDigit"],
    ["8806095299471", "wrongLength"],
    ["35123456789O124", "invalidCharacter"],
  ])("rejects %s as %s", (text, reason) => {
    expect(parseImei(text)).toEqual({ kind: "invalid", reason });
  });
});

describe("parseBirthDate", () => {
  it.each(["17081990", "17/8/1990", "17.08.1990", "17 Agustus 1990", "17 AUG 1990", "1990-08-17"])(
    "reads %j",
    (text) => {
      expect(parseBirthDate(text, "2027-01-09")).toEqual({ kind: "valid", value: "1990-08-17" });
    },
  );

  it.each([
    ["17/08/90", "dateFormat"],
    ["08/17/1990", "dateNonexistent"],
    ["29/02/1990", "dateNonexistent"],
    ["17 xyz 1990", "dateNonexistent"],
    ["10/01/2027", "birthDateRange"],
  ])("rejects %s as %s", (text, reason) => {
    expect(parseBirthDate(text, "2027-01-09")).toEqual({ kind: "invalid", reason });
  });
});

it.each(["Sumarni", "Siti Nur’aini", "I G. A. Ratih-Dewi", "Nguyễn Văn An", "Ravi A/L Kumar"])(
  "accepts the name %s",
  (name) => {
    expect(fullNameSchema.parse(name)).toBe(name);
  },
);

it("normalizes a passport number", () => {
  expect(passportNumberSchema.parse(" x 1234567 ")).toBe("X1234567");
});

it.each([
  ["ga 875", "GA875"],
  ["3k-201", "3K201"],
])("normalizes the flight number %j", (text, expectedFlightNumber) => {
  expect(flightNumberSchema.parse(text)).toBe(expectedFlightNumber);
});

it("opens declarations from today in Jakarta to 3 days ahead", () => {
  expect(getDeclarationWindow(getJakartaDate("2027-01-09T20:00Z"))).toEqual({
    minDate: "2027-01-10",
    maxDate: "2027-01-13",
  });
});

it("opens registrations from 60 days ago to 3 days ahead", () => {
  expect(getRegistrationWindow("2027-01-10")).toEqual({
    minDate: "2026-11-11",
    maxDate: "2027-01-13",
  });
});
