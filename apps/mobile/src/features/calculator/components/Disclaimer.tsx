import type { ReactElement } from "react";
import { Notice } from "../../../components";
import { useI18n } from "../../../i18n";

export function Disclaimer(): ReactElement {
  const { t } = useI18n();
  return (
    <Notice icon="information-circle-outline" tone="warning" message={t("calculator.disclaimer")} />
  );
}
