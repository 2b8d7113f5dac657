import { getJakartaDate, getRegistrationWindow } from "@tiba/core";
import { type ReactElement } from "react";
import { FormProvider, useController, useForm } from "react-hook-form";
import {
  Button,
  Card,
  DateField,
  Notice,
  ScrollAnchor,
  ScrollBody,
  SectionLabel,
  StackScreen,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { useLocalizedResolver } from "../../../i18n/useLocalizedResolver";
import { translateFieldError } from "../../../i18n/fieldErrors";
import type { StackScreenProps } from "../../../navigation/routes";
import {
  DeviceFields,
  PassportField,
  SubmissionErrorNotice,
  useDraftAutosave,
  useFilingSubmission,
} from "../../filings";
import { DeviceCostCard } from "../components/DeviceCostCard";
import {
  createRegistrationSchema,
  EMPTY_REGISTRATION,
  type RegistrationValues,
} from "../registrationForm";
import { registrationService } from "../registrations";

function ArrivalDateField(): ReactElement {
  const { t } = useI18n();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<RegistrationValues, "arrivalDate">({ name: "arrivalDate" });
  return (
    <ScrollAnchor ref={ref}>
      <DateField
        label={t("filings.arrivalDate")}
        hint={t("imei.arrivalHint")}
        error={translateFieldError(fieldState.error?.message, t)}
        value={value}
        onChange={onChange}
        {...getRegistrationWindow(getJakartaDate())}
      />
    </ScrollAnchor>
  );
}

export function RegistrationFormScreen({
  route,
  navigation,
}: StackScreenProps<"RegistrationForm">): ReactElement {
  const { t } = useI18n();
  const { recordKey } = route.params;
  const form = useForm({
    resolver: useLocalizedResolver(createRegistrationSchema),
    defaultValues:
      registrationService.store.getRecords().get(recordKey)?.form ?? EMPTY_REGISTRATION,
  });
  useDraftAutosave(registrationService, recordKey, form);
  const { submitDraft, isSubmitting, error } = useFilingSubmission(
    registrationService,
    recordKey,
    () => navigation.replace("RegistrationDetail", { recordKey }),
  );

  const footer = (
    <>
      {error && (
        <SubmissionErrorNotice error={error} officialUrl={registrationService.officialUrl} />
      )}
      <Button
        label={t("filings.submit")}
        isBusy={isSubmitting}
        onPress={form.handleSubmit((content) => submitDraft(form.getValues(), content))}
      />
    </>
  );

  return (
    <StackScreen title={t("imei.title")} footer={footer}>
      <FormProvider {...form}>
        <ScrollBody>
          <SectionLabel>{t("device.title")}</SectionLabel>
          <Card>
            <DeviceFields path="device" />
          </Card>
          <DeviceCostCard />
          <SectionLabel>{t("filings.traveller")}</SectionLabel>
          <Card>
            <PassportField />
            <ArrivalDateField />
          </Card>
          <Notice icon="information-circle-outline" tone="primary" message={t("imei.rulesNote")} />
        </ScrollBody>
      </FormProvider>
    </StackScreen>
  );
}
