import { z } from "zod";
import { levyRateSchema } from "../duty/tariffRule";
import { isoDateSchema } from "../time/calendar";

export const travellerRuleSchema = z.object({
  allowanceUsd: z.number().nonnegative(),
  dutyRate: levyRateSchema,
  vatRate: levyRateSchema,
  incomeTaxRate: levyRateSchema,
  maxDeviceCount: z.int().positive(),
  effectiveFrom: isoDateSchema,
  regulation: z.string().optional(),
});

export const travellerRuleTableSchema = z.array(travellerRuleSchema).min(1);

export type TravellerRule = z.infer<typeof travellerRuleSchema>;
