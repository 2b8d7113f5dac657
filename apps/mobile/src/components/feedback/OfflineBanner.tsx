import type { ReactElement } from "react";
import { useI18n } from "../../i18n";
import { useIsOnline } from "../../services/deviceState";
import { Notice } from "./Notice";

export function OfflineBanner(): ReactElement | null {
  const { t } = useI18n();
  if (useIsOnline()) return null;
  return (
    <Notice
      isAlert
      tone="neutral"
      icon="cloud-offline-outline"
      title={t("errors.offline.title")}
      message={t("common.offlineBanner")}
    />
  );
}
