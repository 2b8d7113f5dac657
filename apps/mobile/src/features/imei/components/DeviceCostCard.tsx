import { formatRupiah, parseAmount } from "@tiba/core";
import { useDeferredValue, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Card, DetailText, ThemedText, ValueRow } from "../../../components";
import { useI18n } from "../../../i18n";
import { useTravellerDuty } from "../../filings";
import { OutdatedRateNotice } from "../../rates";
import type { RegistrationValues } from "../registrationForm";

export function DeviceCostCard(): ReactElement | null {
  const { t, locale } = useI18n();
  const [valueText, currency] = useWatch<RegistrationValues, ["device.value", "device.currency"]>({
    name: ["device.value", "device.currency"],
  });
  const amount = parseAmount(useDeferredValue(valueText), locale, currency);
  const items = amount.kind === "valid" ? [{ value: amount.value, currency, quantity: 1 }] : [];
  const airportEstimate = useTravellerDuty(items, true);
  const lateEstimate = useTravellerDuty(items, false);
  if (items.length === 0 || !airportEstimate || !lateEstimate) return null;

  return (
    <Card>
      <ThemedText role="heading" variant="bodyBold">
        {t("filings.estimateTitle")}
      </ThemedText>
      <ValueRow
        label={t("imei.costAtAirport")}
        value={formatRupiah(airportEstimate.total, locale)}
      />
      <ValueRow
        label={t("imei.costAfterLeaving")}
        value={formatRupiah(lateEstimate.total, locale)}
      />
      <OutdatedRateNotice
        rate={{ validFrom: airportEstimate.rateDate, validTo: airportEstimate.rateValidTo }}
      />
      <DetailText variant="caption">{`${t("imei.allowanceNote")} ${t("calculator.disclaimer")}`}</DetailText>
    </Card>
  );
}
