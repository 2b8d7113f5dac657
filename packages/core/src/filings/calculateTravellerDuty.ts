import Big from "big.js";
import { MAX_CUSTOMS_VALUE } from "../duty/calculateDuty";
import type { CalculationResult } from "../duty/calculationSchemas";
import { applyLevyRates } from "../duty/itemLevies";
import type { DecimalString } from "../money/parseAmount";
import { roundUpToThousand } from "../money/rounding";
import { findExchangeRate, type ExchangeRate } from "../rates/exchangeRate";
import type { IsoDate } from "../time/calendar";
import type { TravellerRule } from "./travellerRule";

export interface TravellerItem {
  /** Value of one unit. */
  value: DecimalString;
  currency: string;
  quantity: number;
}

interface TravellerContext {
  rates: ExchangeRate[];
  travellerRule: TravellerRule;
  calculationDate: IsoDate;
}

export type TravellerDutyOutcome =
  | ({ kind: "estimate" } & CalculationResult)
  | { kind: "missingRate"; currency: string }
  | { kind: "missingTariffRule" | "amountTooLarge" };

/** Estimates one traveller's duty and taxes. `customsValueLocal` is the value above the allowance. */
export function calculateTravellerDuty(
  { items, hasAllowance }: { items: TravellerItem[]; hasAllowance: boolean },
  { rates, travellerRule, calculationDate }: TravellerContext,
): TravellerDutyOutcome {
  if (travellerRule.effectiveFrom > calculationDate) return { kind: "missingTariffRule" };
  const usdRate = findExchangeRate(rates, "USD");
  if (!usdRate) return { kind: "missingRate", currency: "USD" };

  let goodsValue = new Big(0);
  for (const { value, currency, quantity } of items) {
    const rate = findExchangeRate(rates, currency);
    if (!rate) return { kind: "missingRate", currency };
    goodsValue = goodsValue.plus(new Big(value).times(quantity).times(rate.ratePerUnit));
  }
  if (goodsValue.gt(MAX_CUSTOMS_VALUE)) return { kind: "amountTooLarge" };

  const allowance = new Big(hasAllowance ? travellerRule.allowanceUsd : 0).times(
    usdRate.ratePerUnit,
  );
  const customsValue = goodsValue.gt(allowance)
    ? goodsValue.minus(allowance).round(0, Big.roundUp)
    : new Big(0);
  const levies = applyLevyRates(customsValue, travellerRule);
  const duty = roundUpToThousand(levies.duty);
  const vat = roundUpToThousand(levies.vat);
  const incomeTax = roundUpToThousand(levies.incomeTax);

  return {
    kind: "estimate",
    customsValueLocal: customsValue.toNumber(),
    duty,
    vat,
    incomeTax,
    total: duty + vat + incomeTax,
    rateUsed: usdRate.ratePerUnit,
    rateDate: usdRate.validFrom,
    rateValidTo: usdRate.validTo,
    ruleEffectiveFrom: travellerRule.effectiveFrom,
  };
}
