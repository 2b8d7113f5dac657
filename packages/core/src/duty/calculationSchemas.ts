import { z } from "zod";
import { currencyCodeSchema } from "../rates/exchangeRate";
import { isoDateSchema } from "../time/calendar";

export const decimalStringSchema = z.string().regex(/^\d+(\.\d+)?$/);

export const calculationInputSchema = z.object({
  currency: currencyCodeSchema,
  items: z.array(z.object({ value: decimalStringSchema, category: z.string() })).min(1),
  freight: decimalStringSchema,
  insurance: decimalStringSchema,
});

export const calculationResultSchema = z.object({
  customsValueLocal: z.int(),
  duty: z.int(),
  vat: z.int(),
  incomeTax: z.int(),
  total: z.int(),
  rateUsed: z.number(),
  rateDate: isoDateSchema,
  rateValidTo: isoDateSchema.optional(),
  ruleEffectiveFrom: isoDateSchema,
});

/** One item's applied rates and its rupiah amounts before rounding up, to two decimals. */
const itemBreakdownSchema = z.object({
  category: z.string(),
  value: decimalStringSchema,
  isExempt: z.boolean(),
  exemptionThresholdUsd: z.number(),
  dutyRate: z.number(),
  vatRate: z.number(),
  incomeTaxRate: z.number(),
  customsValue: z.number(),
  duty: z.number(),
  taxBase: z.number(),
  vat: z.number(),
  incomeTax: z.number(),
});

/** A `CalculationResult` with the intermediate values that explain it. */
export const dutyEstimateSchema = calculationResultSchema.extend({
  kind: z.literal("estimate"),
  /** Sum of the item values, in the input currency. */
  goodsValue: decimalStringSchema,
  /** Goods value plus freight and insurance, in the input currency. */
  cifValue: decimalStringSchema,
  items: z.array(itemBreakdownSchema),
});

export type CalculationInput = z.infer<typeof calculationInputSchema>;
export type CalculationResult = z.infer<typeof calculationResultSchema>;
export type DutyEstimate = z.infer<typeof dutyEstimateSchema>;
