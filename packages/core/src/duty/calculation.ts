import { z } from "zod";
import type { DecimalString } from "../money/parseAmount";
import { exchangeRateSchema } from "../rates/exchangeRate";
import { isoDateSchema } from "../time/calendar";
import { calculateDuty, type CalculationContext, type DutyOutcome } from "./calculateDuty";
import {
  calculationInputSchema,
  dutyEstimateSchema,
  type CalculationInput,
  type DutyEstimate,
} from "./calculationSchemas";
import { listEffectiveRules, tariffRuleSchema } from "./tariffRule";

/** An estimate with everything needed to show, store and reproduce it. */
export const calculationSchema = z.object({
  kind: z.literal("calculation"),
  input: calculationInputSchema,
  estimate: dutyEstimateSchema,
  /** The carrier's own fees in rupiah. They add to the cost but not to the customs value. */
  carrierFees: z.number(),
  /** Customs value, duty, taxes and carrier fees, in rupiah. */
  totalCost: z.number(),
  /** Only the rates and rules that `input` uses. */
  context: z.object({
    rates: z.array(exchangeRateSchema),
    tariffRules: z.array(tariffRuleSchema),
    calculationDate: isoDateSchema,
  }),
});

export type Calculation = z.infer<typeof calculationSchema>;
export type CalculationFailure = Exclude<DutyOutcome, DutyEstimate>;

export function createCalculation(
  input: CalculationInput,
  carrierFees: DecimalString | number,
  context: CalculationContext,
): Calculation | CalculationFailure {
  const estimate = calculateDuty(input, context);
  if (estimate.kind !== "estimate") return estimate;

  const { rates, tariffRules, calculationDate } = context;
  return {
    kind: "calculation",
    input,
    estimate,
    carrierFees: Number(carrierFees),
    totalCost: estimate.customsValueLocal + estimate.total + Number(carrierFees),
    context: {
      calculationDate,
      rates: rates.filter(({ currency }) => currency === input.currency || currency === "USD"),
      tariffRules: listEffectiveRules(tariffRules, calculationDate)
        .filter((rule) => input.items.some((item) => item.category === rule.category))
        .map((rule) => ({ ...rule, examples: undefined, keywords: undefined })),
    },
  };
}
