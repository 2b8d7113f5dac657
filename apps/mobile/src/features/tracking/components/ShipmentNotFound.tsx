import { detectWaybillFormat } from "@tiba/core";
import type { ReactElement } from "react";
import { EmptyState, ListRow, RowGroup } from "../../../components";
import { useI18n } from "../../../i18n";

export function ShipmentNotFound({ waybill }: { waybill: string }): ReactElement {
  const { t } = useI18n();
  const hasWrongCheckDigit = detectWaybillFormat(waybill)?.isCheckDigitValid === false;
  return (
    <>
      <EmptyState icon="cube-outline" title={t("tracking.notFound.title")} message={waybill} />
      <RowGroup>
        <ListRow
          icon="airplane-outline"
          title={t("tracking.notFound.inTransit")}
          subtitle={t("tracking.notFound.inTransitDetail")}
        />
        <ListRow
          icon="create-outline"
          tone={hasWrongCheckDigit ? "warning" : "primary"}
          title={t("tracking.notFound.typo")}
          subtitle={t(
            hasWrongCheckDigit
              ? "tracking.notFound.checkDigitDetail"
              : "tracking.notFound.typoDetail",
          )}
        />
      </RowGroup>
    </>
  );
}
