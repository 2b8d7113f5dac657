import Big from "big.js";
import type { TariffRule } from "./tariffRule";

/** The whole parcel's unrounded values in rupiah, against which each item's rule is tested. */
export interface ParcelValues {
  goodsValue: Big;
  customsValue: Big;
  rupiahPerUsd: number;
}

type LevyRates = Pick<TariffRule, "dutyRate" | "vatRate" | "incomeTaxRate">;
type Levies = Record<"duty" | "taxBase" | "vat" | "incomeTax", Big>;

/** Returns the unrounded levies on `value`, in its currency. */
export function applyLevyRates(
  value: Big,
  { dutyRate, vatRate, incomeTaxRate }: LevyRates,
): Levies {
  const duty = value.times(dutyRate);
  const taxBase = value.plus(duty);
  return { duty, taxBase, vat: taxBase.times(vatRate), incomeTax: taxBase.times(incomeTaxRate) };
}

/** Returns the rates that apply to an item, and the levies on its `value` without freight. */
export function calculateItemLevies(
  value: Big,
  rule: TariffRule,
  parcel: ParcelValues,
): LevyRates & Levies & { isExempt: boolean } {
  const threshold = new Big(rule.exemptionThresholdUsd).times(parcel.rupiahPerUsd);
  const isExempt = parcel[rule.thresholdBasis ?? "customsValue"].lte(threshold);
  const appliedRates = {
    dutyRate: isExempt ? 0 : rule.dutyRate,
    vatRate: rule.vatRate,
    incomeTaxRate: isExempt && rule.isIncomeTaxExemptBelowThreshold ? 0 : rule.incomeTaxRate,
  };
  return { isExempt, ...appliedRates, ...applyLevyRates(value, appliedRates) };
}
