export const CLEARANCE_STAGES = ["received", "review", "payment", "released", "stopped"] as const;

export type ClearanceStage = (typeof CLEARANCE_STAGES)[number];
export type NextActor = "recipient" | "carrier" | "customs" | "none";

/** Statuses that a parcel list shows with the same short label. */
export type StatusGroup =
  | "received"
  | "inReview"
  | "documentsNeeded"
  | "restricted"
  | "refile"
  | "assessed"
  | "corrected"
  | "overdue"
  | "paid"
  | "released"
  | "rejected"
  | "cancelled"
  | "reExported";

export interface ParcelStatus {
  code: ParcelStatusCode;
  clearanceStage: ClearanceStage;
  nextActor: NextActor;
  group: StatusGroup;
}

/** The parcel status codes of DJBC's CEISA 4.0 documentation. The mapping is model-labelled. */
const STATUS_DEFINITIONS = {
  "100": ["received", "customs", "received"],
  "102": ["received", "customs", "received"],
  "201": ["received", "customs", "received"],
  "202": ["received", "customs", "received"],
  "203": ["review", "customs", "inReview"],
  "205": ["review", "customs", "inReview"],
  "206": ["review", "customs", "inReview"],
  "207": ["review", "customs", "inReview"],
  "211": ["review", "customs", "inReview"],
  "212": ["review", "customs", "inReview"],
  "213": ["review", "customs", "inReview"],
  "214": ["review", "carrier", "inReview"],
  "215": ["review", "customs", "inReview"],
  "216": ["review", "customs", "inReview"],
  "217": ["review", "customs", "inReview"],
  "218": ["review", "customs", "inReview"],
  "219": ["review", "customs", "inReview"],
  "220": ["review", "customs", "inReview"],
  "221": ["review", "customs", "inReview"],
  "301": ["received", "carrier", "received"],
  "302": ["review", "customs", "inReview"],
  "303": ["payment", "recipient", "assessed"],
  "304": ["stopped", "recipient", "restricted"],
  "305": ["review", "recipient", "documentsNeeded"],
  "306": ["stopped", "recipient", "restricted"],
  "307": ["review", "carrier", "inReview"],
  "308": ["review", "customs", "inReview"],
  "309": ["review", "customs", "inReview"],
  "310": ["payment", "recipient", "corrected"],
  "401": ["payment", "recipient", "assessed"],
  "402": ["payment", "recipient", "corrected"],
  "403": ["released", "carrier", "released"],
  "404": ["released", "carrier", "released"],
  "405": ["payment", "carrier", "paid"],
  "406": ["payment", "recipient", "overdue"],
  "407": ["stopped", "none", "cancelled"],
  "408": ["released", "none", "released"],
  "409": ["payment", "carrier", "paid"],
  "413": ["released", "carrier", "released"],
  "414": ["released", "carrier", "released"],
  "501": ["review", "carrier", "inReview"],
  "502": ["review", "carrier", "inReview"],
  "503": ["review", "carrier", "inReview"],
  "504": ["review", "carrier", "inReview"],
  "900": ["stopped", "carrier", "rejected"],
  "914": ["review", "recipient", "refile"],
  "915": ["review", "recipient", "refile"],
  "917": ["stopped", "recipient", "rejected"],
  "918": ["stopped", "none", "cancelled"],
  "919": ["stopped", "none", "reExported"],
  "921": ["review", "recipient", "refile"],
} satisfies Record<string, [ClearanceStage, NextActor, StatusGroup]>;

export type ParcelStatusCode = keyof typeof STATUS_DEFINITIONS;

function isParcelStatusCode(code: string): code is ParcelStatusCode {
  return Object.hasOwn(STATUS_DEFINITIONS, code);
}

/** Returns undefined for an undocumented `code`, which implies no stage or next actor. */
export function findParcelStatus(code: string): ParcelStatus | undefined {
  if (!isParcelStatusCode(code)) return undefined;
  const [clearanceStage, nextActor, group] = STATUS_DEFINITIONS[code];
  return { code, clearanceStage, nextActor, group };
}
