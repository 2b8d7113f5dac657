import type { IsoInstant } from "../time/calendar";
import type { ShipmentEvent } from "./shipment";

/** An assessment, or an exemption, whose amounts are Rp 0. */
export interface AssessedAmounts {
  kind: "assessed";
  at: IsoInstant;
  duty: number;
  taxes: number;
  total: number;
  /** Present when the service itemises `taxes`. */
  taxParts?: { vat: number; incomeTax: number; otherTaxes: number };
  isExempt: boolean;
  /** True once customs has received the amount, possibly from the carrier in advance. */
  isPaid?: boolean;
  /** The total that this assessment replaces, when that one was different. */
  previousTotal?: number;
}

export type UnknownAmountReason = "corrected" | "pending" | "refile" | "unpublished";

export type Assessment =
  | AssessedAmounts
  | { kind: "notAssessed" }
  | { kind: "cancelled" }
  | { kind: "unknown"; reason: UnknownAmountReason };

const ASSESSMENT_CODE = "401";
const CANCELLATION_CODE = "407";
const PAYMENT_CODES = ["405", "409"];
const EXEMPTION_CODES = ["403", "413"];
const UNKNOWN_REASONS_BY_CODE = new Map<string, UnknownAmountReason>([
  ["310", "corrected"],
  ["402", "corrected"],
  ["501", "pending"],
  ["502", "pending"],
  ["503", "pending"],
  ["914", "refile"],
  ["915", "refile"],
  ["921", "refile"],
]);

/** Returns what `event` says about the amount owed; undefined when it says nothing. */
function readAssessment(event: ShipmentEvent): Assessment | undefined {
  const { at, statusCode, dutyAssessed, taxAssessed } = event;
  const reason = UNKNOWN_REASONS_BY_CODE.get(statusCode);
  if (reason) return { kind: "unknown", reason };
  if (statusCode === CANCELLATION_CODE) return { kind: "cancelled" };
  if (EXEMPTION_CODES.includes(statusCode)) {
    return { kind: "assessed", at, duty: 0, taxes: 0, total: 0, isExempt: true };
  }
  if (statusCode !== ASSESSMENT_CODE) return undefined;
  if (dutyAssessed === undefined && taxAssessed === undefined) {
    return { kind: "unknown", reason: "unpublished" };
  }

  const duty = dutyAssessed ?? 0;
  const taxes = taxAssessed ?? 0;
  const { vatAssessed: vat, incomeTaxAssessed: incomeTax = 0 } = event;
  return {
    kind: "assessed",
    at,
    duty,
    taxes,
    total: duty + taxes,
    taxParts:
      vat === undefined ? undefined : { vat, incomeTax, otherTaxes: taxes - (vat + incomeTax) },
    isExempt: false,
  };
}

/** Returns the amount owed according to `events`, which are sorted oldest first. */
export function getAssessment(events: ShipmentEvent[]): Assessment {
  const assessments = events.flatMap((event) => readAssessment(event) ?? []);
  const latestAssessment = assessments.at(-1) ?? { kind: "notAssessed" };
  if (latestAssessment.kind !== "assessed") return latestAssessment;

  const previousTotal = assessments
    .flatMap((assessment) => (assessment.kind === "assessed" ? assessment.total : []))
    .filter((total) => total !== latestAssessment.total)
    .at(-1);
  const isPaid = events.some(
    ({ at, statusCode }) =>
      PAYMENT_CODES.includes(statusCode) && Date.parse(at) >= Date.parse(latestAssessment.at),
  );
  return { ...latestAssessment, previousTotal, isPaid };
}

export type AssessedLevy = [
  name: "duty" | "vat" | "incomeTax" | "otherTaxes" | "taxes",
  amount: number,
];

/** Returns the components of `assessment` in as much detail as the service gives. */
export function listAssessedLevies({ duty, taxes, taxParts }: AssessedAmounts): AssessedLevy[] {
  if (!taxParts)
    return [
      ["duty", duty],
      ["taxes", taxes],
    ];
  const levies: AssessedLevy[] = [
    ["duty", duty],
    ["vat", taxParts.vat],
    ["incomeTax", taxParts.incomeTax],
  ];
  return taxParts.otherTaxes > 0 ? [...levies, ["otherTaxes", taxParts.otherTaxes]] : levies;
}
