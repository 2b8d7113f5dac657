import Big from "big.js";
import { roundUpToThousand, sumDecimals } from "../money/rounding";
import { findExchangeRate, type ExchangeRate } from "../rates/exchangeRate";
import type { IsoDate } from "../time/calendar";
import type { CalculationInput, DutyEstimate } from "./calculationSchemas";
import { calculateItemLevies, type ParcelValues } from "./itemLevies";
import { findTariffRule, type TariffRule } from "./tariffRule";

/** Largest customs value in rupiah for which every result is a safe integer. */
export const MAX_CUSTOMS_VALUE = 1e15;

export interface CalculationContext {
  rates: ExchangeRate[];
  tariffRules: TariffRule[];
  calculationDate: IsoDate;
}

export type DutyOutcome =
  | DutyEstimate
  | { kind: "aboveValueLimit"; goodsValueUsd: number; maxGoodsValueUsd: number }
  | { kind: "amountTooLarge" }
  | { kind: "missingRate"; currency: string }
  | { kind: "missingTariffRule"; category: string };

interface RatedItem {
  value: Big;
  rule: TariffRule;
}

interface RatedParcel {
  items: RatedItem[];
  goodsValue: Big;
  cifValue: Big;
  rate: ExchangeRate;
  localValues: ParcelValues;
}

function buildEstimate({
  items,
  goodsValue,
  cifValue,
  rate,
  localValues,
}: RatedParcel): DutyEstimate {
  const customsValue = localValues.customsValue.round(0, Big.roundUp);
  const leviedItems = items.map((item) => ({
    ...item,
    ...calculateItemLevies(item.value, item.rule, localValues),
  }));

  // Items share the customs value in proportion to their value, so an amount in the input currency
  // becomes rupiah by the factor customsValue / goodsValue. The division comes last to stay exact.
  const toRupiah = (amount: Big): number =>
    amount.times(customsValue).div(goodsValue).round(2).toNumber();
  const toRoundedRupiah = (amount: Big): number =>
    roundUpToThousand(amount.times(customsValue), goodsValue);

  const dutySum = sumDecimals(leviedItems.map((item) => item.duty));
  const vatSum = sumDecimals(leviedItems.map((item) => item.vat));
  const incomeTaxSum = sumDecimals(leviedItems.map((item) => item.incomeTax));
  const duty = toRoundedRupiah(dutySum);
  const vat = toRoundedRupiah(vatSum);
  const incomeTax = toRoundedRupiah(incomeTaxSum);

  return {
    kind: "estimate",
    customsValueLocal: customsValue.toNumber(),
    duty,
    vat,
    incomeTax,
    total: duty + vat + incomeTax,
    rateUsed: rate.ratePerUnit,
    rateDate: rate.validFrom,
    rateValidTo: rate.validTo,
    ruleEffectiveFrom: items
      .map((item) => item.rule.effectiveFrom)
      .reduce((latestDate, date) => (date > latestDate ? date : latestDate)),
    goodsValue: goodsValue.toFixed(),
    cifValue: cifValue.toFixed(),
    items: leviedItems.map(({ rule, ...item }) => ({
      ...item,
      category: rule.category,
      exemptionThresholdUsd: rule.exemptionThresholdUsd,
      value: item.value.toFixed(),
      customsValue: toRupiah(item.value),
      duty: toRupiah(item.duty),
      taxBase: toRupiah(item.taxBase),
      vat: toRupiah(item.vat),
      incomeTax: toRupiah(item.incomeTax),
    })),
  };
}

/** Estimates the import duty and taxes on one parcel. The item values must sum to more than 0. */
export function calculateDuty(
  input: CalculationInput,
  { rates, tariffRules, calculationDate }: CalculationContext,
): DutyOutcome {
  const goodsValue = sumDecimals(input.items.map((item) => item.value));
  if (goodsValue.lte(0)) {
    throw new RangeError(
      `Item values must sum to more than 0 (goodsValue=${goodsValue.toFixed()})`,
    );
  }

  const rate = findExchangeRate(rates, input.currency);
  if (!rate)
    return { kind: "missingRate", currency: input.currency === "IDR" ? "USD" : input.currency };
  const rupiahPerUsd = findExchangeRate(rates, "USD")?.ratePerUnit;
  if (!rupiahPerUsd) return { kind: "missingRate", currency: "USD" };

  const cifValue = goodsValue.plus(input.freight).plus(input.insurance);
  const localValues = {
    goodsValue: goodsValue.times(rate.ratePerUnit),
    customsValue: cifValue.times(rate.ratePerUnit),
    rupiahPerUsd,
  };

  const items: RatedItem[] = [];
  for (const { value, category } of input.items) {
    const rule = findTariffRule(tariffRules, category, calculationDate);
    if (!rule) return { kind: "missingTariffRule", category };
    const { maxGoodsValueUsd } = rule;
    if (
      maxGoodsValueUsd &&
      localValues.goodsValue.gt(new Big(maxGoodsValueUsd).times(rupiahPerUsd))
    ) {
      const goodsValueUsd = localValues.goodsValue
        .div(rupiahPerUsd)
        .round(2, Big.roundUp)
        .toNumber();
      return { kind: "aboveValueLimit", goodsValueUsd, maxGoodsValueUsd };
    }
    items.push({ value: new Big(value), rule });
  }
  if (localValues.customsValue.gt(MAX_CUSTOMS_VALUE)) return { kind: "amountTooLarge" };

  return buildEstimate({ items, goodsValue, cifValue, rate, localValues });
}
