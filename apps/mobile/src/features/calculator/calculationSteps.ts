import {
  formatAmount,
  formatDecimal,
  formatMoney,
  formatPercentage,
  formatRupiah,
  type Calculation,
} from "@tiba/core";
import type { Translator } from "../../i18n";
import { getCategoryName } from "./categories";
import { LEVY_NAMES, type LevyName } from "./describeCalculation";

interface CalculationStep {
  title: string;
  rule: string;
  lines: { label: string; caption?: string; value: string }[];
  result: { label: string; value: string };
}

function buildLevyStep(
  levyName: LevyName,
  { estimate, context }: Calculation,
  { t, locale }: Translator,
): CalculationStep {
  const isExempt = levyName === "duty" && estimate.items.every((item) => item.isExempt);
  return {
    title: t(`levies.${levyName}`),
    rule: t(isExempt ? "steps.rules.exempt" : `steps.rules.${levyName}`),
    lines: estimate.items.map((item) => ({
      label: `${formatPercentage(item[`${levyName}Rate`], locale)} × ${formatAmount(levyName === "duty" ? item.customsValue : item.taxBase, locale)}`,
      caption: getCategoryName(item.category, context.tariffRules, locale),
      value: formatRupiah(item[levyName], locale),
    })),
    result: { label: t("steps.roundedUp"), value: formatRupiah(estimate[levyName], locale) },
  };
}

/** Formats the intermediate values that `calculateDuty` returned. Nothing is computed again. */
export function listCalculationSteps(
  calculation: Calculation,
  { t, locale }: Translator,
): CalculationStep[] {
  const { input, estimate } = calculation;
  const formatInput = (amount: string): string => formatMoney(amount, input.currency, locale);
  return [
    {
      title: t("levies.customsValue"),
      rule: t("steps.rules.customsValue"),
      lines: [
        { label: t("calculator.goodsValue"), value: formatInput(estimate.goodsValue) },
        { label: t("calculator.freight"), value: `+ ${formatInput(input.freight)}` },
        { label: t("calculator.insurance"), value: `+ ${formatInput(input.insurance)}` },
      ],
      result: {
        label: `${formatAmount(estimate.cifValue, locale)} × ${formatDecimal(estimate.rateUsed, locale, 0, 4)}`,
        value: formatRupiah(estimate.customsValueLocal, locale),
      },
    },
    ...LEVY_NAMES.map((levyName) => buildLevyStep(levyName, calculation, { t, locale })),
    {
      title: t("levies.total"),
      rule: t("steps.rules.total"),
      lines: LEVY_NAMES.map((levyName) => ({
        label: t(`levies.${levyName}`),
        value: formatRupiah(estimate[levyName], locale),
      })),
      result: { label: t("levies.sum"), value: formatRupiah(estimate.total, locale) },
    },
  ];
}
