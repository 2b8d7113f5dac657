import { detectWaybillFormat } from "@tiba/core";
import * as Clipboard from "expo-clipboard";
import { memo, type ReactElement } from "react";
import { ActionLine, Button, Card, FieldMessage } from "../../../components";
import { useI18n } from "../../../i18n";
import { getCountryName } from "../../../i18n/countryNames";
import { useWaybillEntry } from "../hooks/useWaybillEntry";
import { parcelStore } from "../savedParcels";
import { WaybillField } from "./WaybillField";

function FormatHint({ waybill }: { waybill: string }): ReactElement | null {
  const { t, locale } = useI18n();
  const format = detectWaybillFormat(waybill);
  if (!format) return null;
  const formatName = t(`tracking.formats.${format.name}`, {
    country: getCountryName(format.countryCode ?? "", locale),
  });
  return format.isCheckDigitValid ? (
    <FieldMessage
      icon="checkmark-circle"
      tone="success"
      text={t("tracking.formatHint", { formatName })}
    />
  ) : (
    <FieldMessage icon="warning" tone="warning" text={t("tracking.typoHint", { formatName })} />
  );
}

export const WaybillForm = memo(function WaybillForm({
  initialText,
}: {
  initialText?: string;
}): ReactElement {
  const { t } = useI18n();
  const entry = useWaybillEntry(initialText);
  const savedParcel = parcelStore.useRecord(entry.waybill ?? "");
  const submitEntry = (): void => entry.submitText(entry.text);

  return (
    <Card>
      <WaybillField
        entry={entry}
        placeholder={t("tracking.waybillPlaceholder")}
        error={entry.error}
      />
      {entry.text === "" && (
        <ActionLine
          text={t("tracking.waybillHint")}
          label={t("tracking.paste")}
          onPress={() => Clipboard.getStringAsync().then(entry.changeText)}
        />
      )}
      {entry.waybill ? <FormatHint waybill={entry.waybill} /> : null}
      {savedParcel && (
        <ActionLine
          text={t("tracking.alreadySaved", { name: savedParcel.label ?? savedParcel.waybill })}
          label={t("tracking.openSaved")}
          onPress={submitEntry}
        />
      )}
      <Button label={t("tracking.track")} onPress={submitEntry} />
    </Card>
  );
});
