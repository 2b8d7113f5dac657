import { z } from "zod";
import { localizedTextSchema } from "../text/locale";
import { isoDateSchema, type IsoDate } from "../time/calendar";

export const levyRateSchema = z.number().min(0).max(1);

export const tariffRuleSchema = z.object({
  category: z.string().min(1),
  dutyRate: levyRateSchema,
  vatRate: levyRateSchema,
  incomeTaxRate: levyRateSchema,
  exemptionThresholdUsd: z.number().nonnegative(),
  effectiveFrom: isoDateSchema,
  /** The parcel value that `exemptionThresholdUsd` is compared with. Default: `customsValue`. */
  thresholdBasis: z.enum(["customsValue", "goodsValue"]).optional(),
  isIncomeTaxExemptBelowThreshold: z.boolean().optional(),
  /** Inclusive upper limit of the parcel's goods value for the flat rates. */
  maxGoodsValueUsd: z.number().positive().optional(),
  name: localizedTextSchema.optional(),
  examples: localizedTextSchema.optional(),
  keywords: z.object({ id: z.array(z.string()), en: z.array(z.string()) }).optional(),
  regulation: z.string().optional(),
});

export const tariffTableSchema = z.array(tariffRuleSchema).min(1);

export type TariffRule = z.infer<typeof tariffRuleSchema>;

/** Returns the rule with the latest `effectiveFrom` on or before `calculationDate`. */
export function findEffectiveRule<Rule extends { effectiveFrom: IsoDate }>(
  rules: Rule[],
  calculationDate: IsoDate,
): Rule | undefined {
  return rules
    .filter((rule) => rule.effectiveFrom <= calculationDate)
    .sort((first, second) => Date.parse(first.effectiveFrom) - Date.parse(second.effectiveFrom))
    .at(-1);
}

/** Returns the rule for `category` that is in force on `calculationDate`. */
export function findTariffRule(
  rules: TariffRule[],
  category: string,
  calculationDate: IsoDate,
): TariffRule | undefined {
  return findEffectiveRule(
    rules.filter((rule) => rule.category === category),
    calculationDate,
  );
}

/** Returns the rule in force for each category, in the order of `rules`. */
export function listEffectiveRules(rules: TariffRule[], calculationDate: IsoDate): TariffRule[] {
  const categories = new Set(rules.map((rule) => rule.category));
  return [...categories].flatMap(
    (category) => findTariffRule(rules, category, calculationDate) ?? [],
  );
}
