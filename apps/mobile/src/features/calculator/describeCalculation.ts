import {
  formatDateRange,
  formatFullDate,
  formatMoney,
  formatPercentage,
  formatRupiah,
  type Calculation,
  type DutyEstimate,
  type Locale,
} from "@tiba/core";
import type { Translator } from "../../i18n";
import { formatRateEquation } from "../rates";
import { getCategoryName } from "./categories";

export const LEVY_NAMES = ["duty", "vat", "incomeTax"] as const;

export type LevyName = (typeof LEVY_NAMES)[number];

/** Formats as "Footwear · USD 100". */
export function describeGoods({ input, estimate, context }: Calculation, locale: Locale): string {
  const categoryNames = new Set(
    input.items.map((item) => getCategoryName(item.category, context.tariffRules, locale)),
  );
  return `${[...categoryNames].join(", ")} · ${formatMoney(estimate.goodsValue, input.currency, locale)}`;
}

/** Formats as "VAT 11%", without the rate when the items' rates differ. */
export function describeLevy(
  levyName: LevyName,
  { items }: DutyEstimate,
  { t, locale }: Translator,
): string {
  const rates = [
    ...new Set(items.map((item) => formatPercentage(item[`${levyName}Rate`], locale))),
  ];
  const label = t(`levies.${levyName}`);
  return rates.length === 1 ? `${label} ${rates[0]}` : label;
}

/** Returns one line for the exchange rate and one for the regulation, each with its dates. */
export function describeSources(
  { input, estimate, context }: Calculation,
  { t, locale }: Translator,
): string[] {
  const regulations = new Set(
    context.tariffRules.map((rule) => rule.regulation ?? t("estimate.unnamedRegulation")),
  );
  return [
    t("estimate.rateSource", {
      rate: formatRateEquation(
        { currency: input.currency, ratePerUnit: estimate.rateUsed },
        locale,
      ),
      period: formatDateRange(estimate.rateDate, estimate.rateValidTo ?? estimate.rateDate, locale),
    }),
    t("estimate.ruleSource", {
      regulation: [...regulations].join(", "),
      date: formatFullDate(estimate.ruleEffectiveFrom, locale),
    }),
  ];
}

export function formatCalculationSummary(
  calculation: Calculation,
  { t, locale }: Translator,
): string {
  const { input, estimate, context, carrierFees, totalCost } = calculation;
  const formatInputLine = (label: string, amount: string): string =>
    `${label}: ${formatMoney(amount, input.currency, locale)}`;
  const formatResultLine = (label: string, amount: number): string =>
    `${label}: ${formatRupiah(amount, locale)}`;
  const paragraphs = [
    [t("estimate.shareTitle")],
    [
      ...input.items.map((item) =>
        formatInputLine(getCategoryName(item.category, context.tariffRules, locale), item.value),
      ),
      formatInputLine(t("calculator.freight"), input.freight),
      formatInputLine(t("calculator.insurance"), input.insurance),
    ],
    [
      formatResultLine(t("levies.customsValue"), estimate.customsValueLocal),
      ...LEVY_NAMES.map((levyName) =>
        formatResultLine(describeLevy(levyName, estimate, { t, locale }), estimate[levyName]),
      ),
      formatResultLine(t("levies.total"), estimate.total),
      ...(carrierFees > 0 ? [formatResultLine(t("calculator.carrierFees"), carrierFees)] : []),
      formatResultLine(t("estimate.totalCost"), totalCost),
    ],
    [...describeSources(calculation, { t, locale }), t("calculator.disclaimer")],
  ];
  return paragraphs.map((lines) => lines.join("\n")).join("\n\n");
}
