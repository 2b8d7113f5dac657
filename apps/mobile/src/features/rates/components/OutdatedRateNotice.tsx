import { formatFullDate, getJakartaDate, isRateOutdated, type ExchangeRate } from "@tiba/core";
import type { ReactElement } from "react";
import { Notice } from "../../../components";
import { useI18n } from "../../../i18n";

export function OutdatedRateNotice({
  rate,
}: {
  rate: Pick<ExchangeRate, "validFrom" | "validTo">;
}): ReactElement | null {
  const { t, locale } = useI18n();
  if (!isRateOutdated(rate, getJakartaDate())) return null;
  return (
    <Notice
      icon="time-outline"
      tone="warning"
      title={t("rates.outdated.title")}
      message={t("rates.outdated.message", { date: formatFullDate(rate.validFrom, locale) })}
    />
  );
}
