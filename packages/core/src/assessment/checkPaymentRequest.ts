import type { Assessment } from "../tracking/assessment";

export const PAYMENT_METHODS = ["billingCode", "carrierInvoice", "personalAccount"] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** The result of a fresh lookup. A cached timeline is no evidence of what is owed now. */
export type CustomsRecord = Assessment | { kind: "notFound" } | { kind: "lookupFailed" };

/** No verdict calls a request safe: a matching amount does not identify the payee. */
export type PaymentVerdict =
  | { kind: "doNotPay" | "cannotTell" | "noBill" }
  | {
      kind: "aboveAssessment" | "belowAssessment" | "equalsAssessment";
      assessedTotal: number;
      difference: number;
      isPaid?: boolean;
    };

/** Compares a request for `amount` rupiah with the customs record. */
export function checkPaymentRequest(
  { amount, method }: { amount: number; method: PaymentMethod },
  record: CustomsRecord,
): PaymentVerdict {
  if (method === "personalAccount") return { kind: "doNotPay" };
  if (record.kind === "lookupFailed" || record.kind === "unknown") return { kind: "cannotTell" };
  if (record.kind !== "assessed") return { kind: "noBill" };

  const comparison = {
    assessedTotal: record.total,
    isPaid: record.isPaid,
    difference: Math.abs(amount - record.total),
  };
  if (amount > record.total) return { kind: "aboveAssessment", ...comparison };
  return { kind: amount < record.total ? "belowAssessment" : "equalsAssessment", ...comparison };
}
