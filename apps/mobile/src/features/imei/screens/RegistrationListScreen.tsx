import { normalizeImei, sortByNewest } from "@tiba/core";
import { randomUUID } from "expo-crypto";
import { memo, type ReactElement } from "react";
import {
  Button,
  EmptyState,
  ListBody,
  Notice,
  StackScreen,
  StorageFaultNotices,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { useStackNavigation, type StackScreenProps } from "../../../navigation/routes";
import { useFocusedValue } from "../../../navigation/useFocusedValue";
import { describeArrival, FilingCard, formatDeviceName, getDisplayState } from "../../filings";
import { getQrReference, registrationService, type Registration } from "../registrations";

const RegistrationCard = memo(function RegistrationCard({
  recordKey,
  registration,
}: {
  recordKey: string;
  registration: Registration;
}): ReactElement {
  const { t, locale } = useI18n();
  const navigation = useStackNavigation();
  const { device, arrivalDate } = registration.form;
  return (
    <FilingCard
      icon="phone-portrait-outline"
      tone="accent"
      title={formatDeviceName(device) || t("device.title")}
      subtitle={normalizeImei(device.imei1)}
      state={getDisplayState(registration)}
      summary={
        (registration.state === "rejected" && registration.rejectReason) ||
        describeArrival(arrivalDate, { t, locale })
      }
      hasQrCode={getQrReference(registration) !== null}
      onPress={() => navigation.navigate("RegistrationDetail", { recordKey })}
      onContinue={() => navigation.navigate("RegistrationForm", { recordKey })}
      onDelete={() =>
        registrationService.store.deleteWithUndo(recordKey, t("filings.draftDeleted"))
      }
    />
  );
});

export function RegistrationListScreen({
  navigation,
}: StackScreenProps<"Registrations">): ReactElement {
  const { t } = useI18n();
  const registrations = useFocusedValue(registrationService.store.useRecords());
  return (
    <StackScreen
      title={t("imei.listTitle")}
      footer={
        <Button
          icon="add"
          label={t("imei.title")}
          onPress={() => navigation.navigate("RegistrationForm", { recordKey: randomUUID() })}
        />
      }
    >
      <ListBody
        header={
          <>
            <StorageFaultNotices />
            <Notice
              icon="information-circle-outline"
              tone="primary"
              message={t("imei.rulesNote")}
            />
          </>
        }
        data={sortByNewest(registrations, ([, registration]) => registration.updatedAt)}
        keyExtractor={([recordKey]) => recordKey}
        renderItem={({ item: [recordKey, registration] }) => (
          <RegistrationCard recordKey={recordKey} registration={registration} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="phone-portrait-outline"
            tone="accent"
            title={t("imei.empty.title")}
            message={t("imei.empty.message")}
          />
        }
      />
    </StackScreen>
  );
}
