import { describe, expect, it } from "vitest";
import {
  buildInput,
  buildRate,
  calculationContext,
} from "../../duty/__tests__/calculationFixtures";
import { checkPaymentRequest } from "../checkPaymentRequest";
import { compareAssessment } from "../compareAssessment";
import { getObjectionDeadline } from "../objectionDeadline";

describe("compareAssessment", () => {
  const generalInput = buildInput("general", "100", { freight: "10" });
  const footwearInput = buildInput("footwear", "100", { freight: "10" });

  it.each([
    [{ kind: "rounding" }, generalInput, 132_000, 208_120],
    [{ kind: "insurance" }, generalInput, 133_000, 209_160],
    [{ kind: "category", dutyRate: 0.25 }, generalInput, 440_000, 352_000],
    [{ kind: "value", customsValueUsd: expect.closeTo(125, 0) }, footwearInput, 500_000, 400_000],
    [
      { kind: "currency", currency: "HKD" },
      buildInput("textiles", "200", { currency: "HKD" }),
      800_000,
      640_000,
    ],
    [
      { kind: "value", customsValueUsd: expect.closeTo(125, 0) },
      buildInput("footwear", "2"),
      500_000,
      400_000,
    ],
    [{ kind: "unexplained" }, generalInput, 900_000, 10_000],
    [{ kind: "unexplained" }, generalInput, 132_000, 211_000],
  ])("reports %j for %j assessed at %i + %i", (expectedCause, input, duty, taxes) => {
    expect(compareAssessment(input, { duty, taxes }, calculationContext)).toMatchObject(
      expectedCause,
    );
  });

  it.each([
    ["exchangeRate", 134_000, 210_721],
    ["category", 446_000, 356_400],
  ])("reports %s under the rate of the assessment's week", (kind, duty, taxes) => {
    const assessed = { duty, taxes, customsValueUsd: 110, rates: [buildRate("USD", 16200)] };

    expect(compareAssessment(generalInput, assessed, calculationContext).kind).toBe(kind);
  });

  it("prefers the value on the service's record", () => {
    const assessed = { duty: 500_000, taxes: 400_000, customsValueUsd: 124.9 };

    expect(compareAssessment(footwearInput, assessed, calculationContext)).toEqual({
      kind: "value",
      customsValueUsd: 124.9,
      isFromService: true,
    });
  });
});

describe("checkPaymentRequest", () => {
  const assessment = { kind: "assessed", total: 900_000 };

  it.each([
    ["personalAccount", 900_000, assessment, { kind: "doNotPay" }],
    ["personalAccount", 1, { kind: "lookupFailed" }, { kind: "doNotPay" }],
    ["billingCode", 900_000, { kind: "lookupFailed" }, { kind: "cannotTell" }],
    ["billingCode", 900_000, { kind: "unknown" }, { kind: "cannotTell" }],
    ["billingCode", 900_000, { kind: "notFound" }, { kind: "noBill" }],
    ["carrierInvoice", 900_000, { kind: "notAssessed" }, { kind: "noBill" }],
    ["carrierInvoice", 950_000, assessment, { kind: "aboveAssessment", difference: 50_000 }],
    ["carrierInvoice", 500_000, assessment, { kind: "belowAssessment", difference: 400_000 }],
    ["billingCode", 900_000, assessment, { kind: "equalsAssessment" }],
  ])("judges %s for Rp %i against %j", (method, amount, record, expectedVerdict) => {
    expect(checkPaymentRequest({ amount, method }, record)).toMatchObject(expectedVerdict);
  });
});

it("counts the assessment day in Jakarta as day 1 of the objection period", () => {
  expect(getObjectionDeadline("2027-01-07T20:00:00Z")).toBe("2027-03-08");
});
