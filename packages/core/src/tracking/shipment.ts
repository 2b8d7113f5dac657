import { z } from "zod";
import { isoInstantSchema } from "../time/calendar";

const amountSchema = z.number().nonnegative();

export const shipmentEventSchema = z.object({
  waybill: z.string(),
  at: isoInstantSchema,
  /** Empty when the service names no office. */
  office: z.string(),
  statusCode: z.string(),
  description: z.string(),
  dutyAssessed: amountSchema.optional(),
  /** VAT, luxury goods tax and income tax together. */
  taxAssessed: amountSchema.optional(),
  vatAssessed: amountSchema.optional(),
  incomeTaxAssessed: amountSchema.optional(),
});

export const shipmentSchema = z.object({
  waybill: z.string(),
  /** Empty when the service names no carrier. */
  carrier: z.string(),
  /** Oldest first; events at the same instant keep the service's order. */
  events: z.array(shipmentEventSchema),
  /** The customs value (CIF) on the customs record, in USD. */
  customsValueUsd: amountSchema.optional(),
});

export type ShipmentEvent = z.infer<typeof shipmentEventSchema>;
export type Shipment = z.infer<typeof shipmentSchema>;
