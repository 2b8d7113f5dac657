import {
  calculateTravellerDuty,
  findEffectiveRule,
  getJakartaDate,
  travellerRuleTableSchema,
  type CalculationResult,
  type TravellerItem,
  type TravellerRule,
} from "@tiba/core";
import { createCachedResource } from "../../services/http/cachedResource";
import { rateResource } from "../rates";

export const travellerRuleResource = createCachedResource({
  name: "travellerRules",
  path: "/config/traveller-rules",
  schema: travellerRuleTableSchema,
});

export function useTravellerRule(): TravellerRule | undefined {
  return findEffectiveRule(travellerRuleResource.useResource().data ?? [], getJakartaDate());
}

/** Returns undefined when the rule or a rate is missing. */
export function useTravellerDuty(
  items: TravellerItem[],
  hasAllowance: boolean,
): CalculationResult | undefined {
  const rates = rateResource.useResource().data ?? [];
  const travellerRule = useTravellerRule();
  const outcome =
    travellerRule &&
    calculateTravellerDuty(
      { items, hasAllowance },
      { rates, travellerRule, calculationDate: getJakartaDate() },
    );
  return outcome?.kind === "estimate" ? outcome : undefined;
}
