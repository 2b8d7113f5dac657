import { formatMoney, formatPercentage, formatRupiah, type AssessmentCause } from "@tiba/core";
import type { Translator } from "../../i18n";

/** `difference` is the assessed total minus the estimated one. */
export function describeDifference(difference: number, { t, locale }: Translator): string {
  if (difference === 0) return t("comparison.equal");
  return t(difference > 0 ? "comparison.above" : "comparison.below", {
    amount: formatRupiah(Math.abs(difference), locale),
  });
}

export function describeCause(cause: AssessmentCause, { t, locale }: Translator): string {
  switch (cause.kind) {
    case "currency":
      return t("comparison.causes.currency.title", { currency: cause.currency });
    case "category":
      return t("comparison.causes.category.title", {
        rate: formatPercentage(cause.dutyRate, locale),
      });
    case "value":
      return t("comparison.causes.value.title", {
        value: formatMoney(
          cause.isFromService ? cause.customsValueUsd : Math.round(cause.customsValueUsd),
          "USD",
          locale,
        ),
      });
    default:
      return t(`comparison.causes.${cause.kind}.title`);
  }
}
