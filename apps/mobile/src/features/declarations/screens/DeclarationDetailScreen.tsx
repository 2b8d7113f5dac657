import { normalizeIdentifier } from "@tiba/core";
import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { ListRow, Notice, RowGroup, SectionLabel, ValueRow } from "../../../components";
import { useI18n } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation/routes";
import {
  describeArrival,
  FilingDetail,
  FilingTicket,
  getDisplayState,
  PassportRow,
} from "../../filings";
import { DeclaredDevices, DeclaredGoods } from "../components/DeclaredGoods";
import { EMPTY_DECLARATION } from "../declarationForm";
import { declarationService, formatFlightNumber } from "../declarations";

export function DeclarationDetailScreen({
  route,
  navigation,
}: StackScreenProps<"DeclarationDetail">): ReactElement | null {
  const { t, locale } = useI18n();
  const { recordKey } = route.params;
  const declaration = declarationService.store.useRecord(recordKey);
  if (!declaration) return null;
  const state = getDisplayState(declaration);
  const details = declaration.state === "draft" ? declaration.form : declaration.content;
  const { passportNo, fullName, nationality, birthDate } = declaration.form;

  async function copyToNewDraft(): Promise<void> {
    const newKey = randomUUID();
    const form = { ...EMPTY_DECLARATION, passportNo, fullName, nationality, birthDate };
    if (await declarationService.saveFilingDraft(newKey, form))
      navigation.replace("DeclarationWizard", { recordKey: newKey });
  }

  return (
    <FilingDetail
      title={t("declarations.detailTitle")}
      service={declarationService}
      recordKey={recordKey}
      filing={declaration}
      onEdit={() => navigation.replace("DeclarationWizard", { recordKey })}
    >
      {state === "submitted" && (
        <Notice icon="time-outline" tone="primary" message={t("declarations.submittedNote")} />
      )}
      <FilingTicket
        caption={describeArrival(details.arrivalDate, { t, locale })}
        title={formatFlightNumber(details.flightNo) || t("declarations.detailTitle")}
        state={state}
        qrReference={declaration.state === "accepted" ? declaration.reference : null}
      >
        <ValueRow label={t("filings.traveller")} value={details.fullName} />
        <PassportRow passportNumber={normalizeIdentifier(passportNo)} />
        <ValueRow label={t("declarations.familyMembers")} value={String(details.familyCount)} />
      </FilingTicket>
      {state === "accepted" && (details.restrictedGoods || details.cashOverLimit) && (
        <Notice icon="alert-circle-outline" tone="warning" message={t("declarations.reportNote")} />
      )}
      {state === "accepted" && details.devices.length > 0 && (
        <Notice
          icon="phone-portrait-outline"
          tone="primary"
          title={t("imei.officer.title")}
          message={t("imei.officer.message")}
        />
      )}
      <SectionLabel>{t("declarations.steps.goods.name")}</SectionLabel>
      <DeclaredGoods declaration={details} />
      <SectionLabel>{t("declarations.steps.devices.name")}</SectionLabel>
      <DeclaredDevices declaration={details} />
      {/* A copy of an unconfirmed declaration can cause a duplicate submission. */}
      {state !== "unconfirmed" && (
        <RowGroup>
          <ListRow
            icon="duplicate-outline"
            title={t("declarations.copy")}
            subtitle={t("declarations.copyDetail")}
            onPress={copyToNewDraft}
          />
        </RowGroup>
      )}
    </FilingDetail>
  );
}
