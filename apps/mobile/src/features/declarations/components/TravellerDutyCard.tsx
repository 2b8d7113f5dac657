import { formatMoney, formatRupiah, type Locale, type TravellerItem } from "@tiba/core";
import type { ReactElement } from "react";
import { Card, DetailText, Divider, SectionLabel, ValueRow } from "../../../components";
import { useI18n } from "../../../i18n";
import { useTravellerDuty, useTravellerRule } from "../../filings";
import { OutdatedRateNotice } from "../../rates";
import { createDeclarationSchema, type DeclarationValues } from "../declarationForm";

/** Returns the goods and devices together; none while the declaration is invalid. */
function listTravellerItems(values: DeclarationValues, locale: Locale): TravellerItem[] {
  const { items = [], devices = [] } = createDeclarationSchema(locale).safeParse(values).data ?? {};
  return [...items, ...devices].map((entry) => ({
    quantity: 1,
    ...entry,
    value: String(entry.value),
  }));
}

export function TravellerDutyCard({ values }: { values: DeclarationValues }): ReactElement | null {
  const { t, locale } = useI18n();
  const items = listTravellerItems(values, locale);
  const rule = useTravellerRule();
  const estimate = useTravellerDuty(items, true);
  if (items.length === 0 || !rule || !estimate) return null;

  return (
    <>
      <SectionLabel>{t("filings.estimateTitle")}</SectionLabel>
      <Card>
        <ValueRow
          label={t("declarations.aboveAllowance", {
            allowance: formatMoney(rule.allowanceUsd, "USD", locale),
          })}
          value={formatRupiah(estimate.customsValueLocal, locale)}
        />
        <ValueRow label={t("levies.duty")} value={formatRupiah(estimate.duty, locale)} />
        <ValueRow
          label={t("levies.taxes")}
          value={formatRupiah(estimate.vat + estimate.incomeTax, locale)}
        />
        <Divider />
        <ValueRow isTotal label={t("levies.sum")} value={formatRupiah(estimate.total, locale)} />
        <OutdatedRateNotice
          rate={{ validFrom: estimate.rateDate, validTo: estimate.rateValidTo }}
        />
        <DetailText variant="caption">{`${t("declarations.allowanceNote")} ${t("calculator.disclaimer")}`}</DetailText>
      </Card>
    </>
  );
}
