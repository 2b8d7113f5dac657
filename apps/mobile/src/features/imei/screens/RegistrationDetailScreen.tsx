import { normalizeIdentifier, normalizeImei } from "@tiba/core";
import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { ListRow, Notice, RowGroup, SectionLabel, ValueRow } from "../../../components";
import { useI18n } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation/routes";
import {
  describeArrival,
  EMPTY_DEVICE,
  FilingDetail,
  FilingTicket,
  formatDeviceName,
  formatTypedMoney,
  getDisplayState,
  PassportRow,
} from "../../filings";
import { getQrReference, registrationService } from "../registrations";

const OFFICER_REQUIREMENTS = [
  { name: "qrCode", icon: "qr-code-outline" },
  { name: "passport", icon: "id-card-outline" },
  { name: "boardingPass", icon: "ticket-outline" },
  { name: "device", icon: "phone-portrait-outline" },
] as const;

export function RegistrationDetailScreen({
  route,
  navigation,
}: StackScreenProps<"RegistrationDetail">): ReactElement | null {
  const { t, locale } = useI18n();
  const { recordKey } = route.params;
  const registration = registrationService.store.useRecord(recordKey);
  if (!registration) return null;
  const { state, form } = registration;
  const { device } = form;

  async function registerAnotherDevice(): Promise<void> {
    const newKey = randomUUID();
    if (await registrationService.saveFilingDraft(newKey, { ...form, device: EMPTY_DEVICE }))
      navigation.replace("RegistrationForm", { recordKey: newKey });
  }

  return (
    <FilingDetail
      title={t("imei.detailTitle")}
      service={registrationService}
      recordKey={recordKey}
      filing={registration}
      onEdit={() => navigation.replace("RegistrationForm", { recordKey })}
    >
      {state === "registered" && (
        <Notice
          isAlert
          icon="checkmark-circle-outline"
          tone="success"
          message={t("imei.registeredNote")}
        />
      )}
      <FilingTicket
        caption={describeArrival(form.arrivalDate, { t, locale })}
        title={formatDeviceName(device) || t("device.title")}
        state={getDisplayState(registration)}
        qrReference={getQrReference(registration)}
      >
        <ValueRow label="IMEI 1" value={normalizeImei(device.imei1)} />
        {device.imei2 !== "" && <ValueRow label="IMEI 2" value={normalizeImei(device.imei2)} />}
        <ValueRow
          label={t("device.value")}
          value={formatTypedMoney(
            registration.state === "draft" ? device : registration.content,
            locale,
          )}
        />
        <PassportRow passportNumber={normalizeIdentifier(form.passportNo)} />
      </FilingTicket>
      {getDisplayState(registration) === "submitted" && (
        <>
          <Notice
            icon="person-outline"
            tone="primary"
            title={t("imei.officer.title")}
            message={t("imei.officer.message")}
          />
          <SectionLabel>{t("imei.requirementsTitle")}</SectionLabel>
          <RowGroup>
            {OFFICER_REQUIREMENTS.map(({ name, icon }) => (
              <ListRow key={name} icon={icon} title={t(`imei.requirements.${name}`)} />
            ))}
          </RowGroup>
        </>
      )}
      {getQrReference(registration) !== null && (
        <RowGroup>
          <ListRow
            icon="add"
            tone="accent"
            title={t("imei.registerAnother")}
            subtitle={t("imei.registerAnotherDetail")}
            onPress={registerAnotherDevice}
          />
        </RowGroup>
      )}
    </FilingDetail>
  );
}
