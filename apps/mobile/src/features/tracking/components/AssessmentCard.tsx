import {
  formatMoney,
  formatRupiah,
  getAssessment,
  getClearanceProgress,
  listAssessedLevies,
  type AssessedAmounts,
  type Assessment,
  type Shipment,
} from "@tiba/core";
import type { ComponentType, ReactElement } from "react";
import { Card, Column, DetailText, FieldMessage, ValueRow } from "../../../components";
import { useI18n } from "../../../i18n";

export interface EstimateLineProps {
  waybill: string;
  assessment: Assessment;
}

function AssessedRows({
  assessment,
  customsValueUsd,
}: {
  assessment: AssessedAmounts;
  customsValueUsd?: number;
}): ReactElement {
  const { t, locale } = useI18n();
  const { total, isExempt, isPaid, previousTotal } = assessment;
  return (
    <Column gap="sm">
      <ValueRow
        isTotal
        label={t("tracking.assessment.total")}
        value={formatRupiah(total, locale)}
      />
      {isExempt ? (
        <DetailText color="success">{t("tracking.assessment.exempt")}</DetailText>
      ) : (
        listAssessedLevies(assessment).map(([name, amount]) => (
          <ValueRow key={name} label={t(`levies.${name}`)} value={formatRupiah(amount, locale)} />
        ))
      )}
      {customsValueUsd ? (
        <DetailText>
          {t("tracking.assessment.value", { value: formatMoney(customsValueUsd, "USD", locale) })}
        </DetailText>
      ) : null}
      {isPaid && (
        <FieldMessage icon="checkmark-circle" tone="success" text={t("tracking.assessment.paid")} />
      )}
      {previousTotal !== undefined && (
        <DetailText>
          {t("tracking.assessment.reassessed", {
            previousTotal: formatRupiah(previousTotal, locale),
          })}
        </DetailText>
      )}
    </Column>
  );
}

interface AssessmentCardProps {
  shipment: Shipment;
  EstimateLine: ComponentType<EstimateLineProps>;
}

export function AssessmentCard({ shipment, EstimateLine }: AssessmentCardProps): ReactElement {
  const { t } = useI18n();
  const assessment = getAssessment(shipment.events);
  const isFinal = getClearanceProgress(shipment.events)?.status?.nextActor === "none";
  return (
    <Card>
      {assessment.kind === "assessed" ? (
        <AssessedRows assessment={assessment} customsValueUsd={shipment.customsValueUsd} />
      ) : (
        <ValueRow
          label={t("tracking.assessment.label")}
          value={t(
            `tracking.assessment.${isFinal && assessment.kind === "notAssessed" ? "none" : assessment.kind}`,
          )}
        />
      )}
      {assessment.kind === "unknown" && (
        <DetailText>{t(`tracking.assessment.unknownReasons.${assessment.reason}`)}</DetailText>
      )}
      <EstimateLine waybill={shipment.waybill} assessment={assessment} />
    </Card>
  );
}
