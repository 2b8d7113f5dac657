import { DEFAULT_MAX_DEVICE_COUNT } from "@tiba/core";
import type { ReactElement } from "react";
import { DetailText, Notice } from "../../../components";
import { useI18n } from "../../../i18n";
import { DeviceFields, EMPTY_DEVICE, useTravellerRule } from "../../filings";
import { EntryList } from "../components/EntryList";

export function DevicesStep(): ReactElement {
  const { t } = useI18n();
  const maxCount = useTravellerRule()?.maxDeviceCount ?? DEFAULT_MAX_DEVICE_COUNT;
  return (
    <>
      <DetailText>{t("declarations.devicesIntro")}</DetailText>
      <EntryList
        name="devices"
        maxCount={maxCount}
        limitNotice={
          <Notice
            icon="people-outline"
            tone="warning"
            message={t("declarations.deviceLimit", { maxCount })}
          />
        }
        addLabel={t("declarations.addDevice")}
        sheetTitle={t("device.title")}
        emptyEntry={EMPTY_DEVICE}
        Fields={DeviceFields}
      />
      <Notice icon="information-circle-outline" tone="primary" message={t("imei.rulesNote")} />
    </>
  );
}
