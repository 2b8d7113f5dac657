import Big from "big.js";
import type { TariffRule } from "./tariffRule";

/** The whole parcel's unrounded values in rupiah, against which each item's rule is tested. */
export interface ParcelValues {
  goodsValue: Big;
  customsValue: Big;
  rupiahPerUsd: number;
}

/** Levies on an item's own value, in the input currency, before freight and insurance. */
export interface ItemLevies {
  isExempt: boolean;
  dutyRate: number;
  vatRate: number;
  incomeTaxRate: number;
  duty: Big;
  taxBase: Big;
  vat: Big;
  incomeTax: Big;
}

export function calculateItemLevies(
  value: Big,
  rule: TariffRule,
  parcel: ParcelValues,
): ItemLevies {
  const threshold = new Big(rule.exemptionThresholdUsd).times(parcel.rupiahPerUsd);
  const isExempt = parcel[rule.thresholdBasis ?? "customsValue"].lte(threshold);
  const dutyRate = isExempt ? 0 : rule.dutyRate;
  const incomeTaxRate = isExempt && rule.isIncomeTaxExemptBelowThreshold ? 0 : rule.incomeTaxRate;
  const duty = value.times(dutyRate);
  const taxBase = value.plus(duty);
  return {
    isExempt,
    dutyRate,
    vatRate: rule.vatRate,
    incomeTaxRate,
    duty,
    taxBase,
    vat: taxBase.times(rule.vatRate),
    incomeTax: taxBase.times(incomeTaxRate),
  };
}
