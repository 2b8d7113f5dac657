import { z } from "zod";

const textSchema = z.string().trim();

/** A number, a decimal string, or no value (absent, null or ""). */
const amountSchema = z
  .union([
    z.number().nonnegative(),
    textSchema.regex(/^\d+(\.\d+)?$/).transform(Number),
    textSchema.length(0).transform(() => undefined),
    z.null().transform(() => undefined),
  ])
  .optional();

const wireEventSchema = z.object({
  waktuRekam: textSchema.pipe(z.iso.datetime({ offset: true, local: true })),
  kodeStatus: z.union([textSchema, z.number().transform(String)]),
  uraian: textSchema.nullish(),
  namaKantor: textSchema.nullish(),
  totalBm: amountSchema,
  totalBmad: amountSchema,
  totalBmtp: amountSchema,
  totalPpn: amountSchema,
  totalPpnbm: amountSchema,
  totalPph: amountSchema,
});

/** Omits the recipient's and sender's names, and `totalBilling`, which can cover many parcels. */
export const wireShipmentSchema = z.object({
  namaPemberitahu: textSchema.nullish(),
  totalCif: amountSchema,
  statusTracking: z.array(wireEventSchema),
});

export type WireEvent = z.infer<typeof wireEventSchema>;
export type WireShipment = z.infer<typeof wireShipmentSchema>;
