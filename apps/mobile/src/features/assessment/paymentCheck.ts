import {
  checkPaymentRequest,
  findAmountError,
  getAssessment,
  parseWaybill,
  PAYMENT_METHODS,
  readAmountField,
  type CustomsRecord,
  type Locale,
  type PaymentMethod,
  type PaymentVerdict,
} from "@tiba/core";
import { z } from "zod";
import { fetchShipment } from "../tracking";

/** The fields as typed. */
export type PaymentRequestValues = Record<"waybill" | "amount" | "method", string>;

interface PaymentRequest {
  /** Undefined when the request names no parcel. */
  waybill: string | undefined;
  amount: number;
  method: PaymentMethod;
}

const optionalWaybillSchema = z.string().transform((text, context) => {
  const waybill = parseWaybill(text);
  if (waybill.kind === "valid") return waybill.value;
  if (waybill.reason !== "empty") context.addIssue("waybillFormat");
  return undefined;
});

export function createPaymentRequestSchema(
  locale: Locale,
): z.ZodType<PaymentRequest, PaymentRequestValues> {
  return z.object({
    waybill: optionalWaybillSchema,
    amount: z.string().transform((text, context) => {
      const errorCode = findAmountError({ text, locale, currency: "IDR" });
      if (!errorCode) return Number(readAmountField(text, locale));
      context.addIssue(errorCode);
      return z.NEVER;
    }),
    method: z.string().pipe(z.enum(PAYMENT_METHODS, "choiceRequired")),
  });
}

async function fetchCustomsRecord(waybill: string): Promise<CustomsRecord> {
  try {
    const shipment = await fetchShipment(waybill);
    return shipment ? getAssessment(shipment.events) : { kind: "notFound" };
  } catch {
    return { kind: "lookupFailed" };
  }
}

export async function fetchPaymentVerdict({
  waybill,
  ...request
}: PaymentRequest): Promise<PaymentVerdict> {
  const verdictWithoutRecord = checkPaymentRequest(request, { kind: "lookupFailed" });
  // A warning that no record can change must not wait for a slow lookup.
  if (!waybill || verdictWithoutRecord.kind === "doNotPay") return verdictWithoutRecord;
  return checkPaymentRequest(request, await fetchCustomsRecord(waybill));
}
