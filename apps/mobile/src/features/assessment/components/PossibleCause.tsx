import {
  compareAssessment,
  formatMoney,
  getJakartaDate,
  isRateInForce,
  type AssessedAmounts,
  type Calculation,
} from "@tiba/core";
import type { ReactElement } from "react";
import { ListRow, RowGroup } from "../../../components";
import { useI18n } from "../../../i18n";
import { describeGoods, tariffResource } from "../../calculator";
import { rateResource } from "../../rates";
import { describeCause } from "../describeComparison";

interface PossibleCauseProps {
  calculation: Calculation;
  assessment: AssessedAmounts;
  customsValueUsd?: number;
}

export function PossibleCause({
  calculation,
  assessment,
  customsValueUsd,
}: PossibleCauseProps): ReactElement {
  const { t, locale } = useI18n();
  const { input, estimate, context } = calculation;
  const rates = rateResource
    .useCachedData()
    ?.filter((rate) => isRateInForce(rate, getJakartaDate(assessment.at)));
  // The estimate's own rules come last, so that they replace a current rule of the same date.
  const tariffRules = [...(tariffResource.useCachedData() ?? []), ...context.tariffRules];
  const cause = compareAssessment(
    input,
    { ...assessment, customsValueUsd, rates },
    { ...context, tariffRules },
  );
  return (
    <RowGroup>
      <ListRow
        icon={cause.kind === "rounding" ? "checkmark-circle-outline" : "bulb-outline"}
        tone={cause.kind === "rounding" ? "success" : "accent"}
        title={describeCause(cause, { t, locale })}
        subtitle={t(`comparison.causes.${cause.kind}.detail`)}
      />
      <ListRow
        icon="calculator-outline"
        tone="neutral"
        title={t("comparison.yourInput", {
          value: formatMoney(estimate.cifValue, input.currency, locale),
        })}
        subtitle={describeGoods(calculation, locale)}
      />
      {customsValueUsd ? (
        <ListRow
          icon="business-outline"
          tone="neutral"
          title={t("comparison.recordedValue", {
            value: formatMoney(customsValueUsd, "USD", locale),
          })}
        />
      ) : null}
    </RowGroup>
  );
}
