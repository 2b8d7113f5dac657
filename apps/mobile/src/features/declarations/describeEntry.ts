import { normalizeImei, type DeclaredDevice, type DeclaredItem } from "@tiba/core";
import type { IconAppearance } from "../../components";
import type { Translator } from "../../i18n";
import { formatDeviceName, formatTypedMoney, type DeviceValues } from "../filings";
import type { ItemValues } from "./declarationForm";

/** Returns the list row of an item or a device, as typed or as validated. */
export function describeEntry(
  entry: ItemValues | DeclaredItem | DeviceValues | DeclaredDevice,
  { t, locale }: Translator,
): IconAppearance & { title: string; subtitle: string } {
  const valueText = formatTypedMoney(entry, locale);
  if ("description" in entry) {
    return {
      icon: "bag-handle-outline",
      tone: "warning",
      title: entry.description || t("declarations.item"),
      subtitle: valueText && `${entry.quantity} × ${valueText}`,
    };
  }
  const details = [normalizeImei(entry.imei1), normalizeImei(entry.imei2 ?? ""), valueText];
  return {
    icon: "phone-portrait-outline",
    tone: "accent",
    title: formatDeviceName(entry) || t("device.title"),
    subtitle: details.filter(Boolean).join(" · "),
  };
}
