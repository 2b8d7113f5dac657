import { externalUrlSchema } from "@tiba/core";
import * as Clipboard from "expo-clipboard";
import * as Linking from "expo-linking";
import { i18n } from "../i18n";
import { showSnackbar } from "./snackbar";

export async function copyText(
  text: string,
  message: string = i18n.t("common.copied"),
): Promise<void> {
  await Clipboard.setStringAsync(text);
  showSnackbar({ message });
}

/** Opens a `tel:`, `mailto:` or `https:` URL. Copies `displayValue` when `url` cannot be opened. */
export async function openExternalLink(url: string, displayValue: string = url): Promise<void> {
  try {
    await Linking.openURL(externalUrlSchema.parse(url));
  } catch {
    await copyText(displayValue, i18n.t("common.copiedInstead", { value: displayValue }));
  }
}
