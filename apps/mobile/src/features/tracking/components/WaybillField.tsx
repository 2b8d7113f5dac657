import { detectWaybillFormat, parseWaybill } from "@tiba/core";
import { useRef, type ReactElement } from "react";
import type { TextInput } from "react-native";
import { ScanButton, TextField, type TextFieldProps } from "../../../components";
import { useI18n } from "../../../i18n";
import type { WaybillEntry } from "../hooks/useWaybillEntry";

export function WaybillField({
  entry,
  ...fieldProps
}: Partial<TextFieldProps> & { entry: WaybillEntry }): ReactElement {
  const { t } = useI18n();
  const inputRef = useRef<TextInput>(null);
  return (
    <TextField
      ref={inputRef}
      label={t("tracking.waybillLabel")}
      autoCapitalize="characters"
      returnKeyType="search"
      value={entry.text}
      onChangeText={entry.changeText}
      onSubmitEditing={() => entry.submitText(entry.text)}
      trailing={
        <ScanButton
          title={t("tracking.scanTitle")}
          instruction={t("tracking.scanInstruction")}
          parseBarcode={parseWaybill}
          isCertain={(waybill) => detectWaybillFormat(waybill)?.isCheckDigitValid === true}
          onResult={entry.submitText}
          onManualEntry={() => inputRef.current?.focus()}
        />
      }
      {...fieldProps}
    />
  );
}
