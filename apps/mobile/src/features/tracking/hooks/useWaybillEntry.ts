import { parseWaybill } from "@tiba/core";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useI18n } from "../../../i18n";
import { useStackNavigation } from "../../../navigation/routes";

export interface WaybillEntry {
  text: string;
  /** The normalized number, while `text` is valid. */
  waybill?: string;
  error?: string;
  changeText: (text: string) => void;
  /** Opens Tracking Result for `text`, or shows why it is invalid. */
  submitText: (text: string) => void;
}

export function useWaybillEntry(initialText = ""): WaybillEntry {
  const { t } = useI18n();
  const navigation = useStackNavigation();
  const [{ text, isSubmitted }, setEntry] = useState({ text: initialText, isSubmitted: false });
  const parsedWaybill = parseWaybill(text);

  return {
    text,
    waybill: parsedWaybill.kind === "valid" ? parsedWaybill.value : undefined,
    error:
      isSubmitted && parsedWaybill.kind === "invalid"
        ? t(`tracking.waybillErrors.${parsedWaybill.reason}`)
        : undefined,
    changeText: (newText) => setEntry({ text: newText, isSubmitted: false }),
    submitText(submittedText) {
      setEntry({ text: submittedText, isSubmitted: true });
      const waybill = parseWaybill(submittedText);
      if (waybill.kind === "invalid") return;
      Keyboard.dismiss();
      navigation.navigate("TrackingResult", { waybill: waybill.value });
    },
  };
}
