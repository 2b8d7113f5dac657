import {
  findParcelStatus,
  formatClockTime,
  formatCompactDate,
  formatEventTime,
  formatRupiah,
  getAssessment,
  getClearanceProgress,
  getJakartaDate,
  type IsoInstant,
  type Locale,
  type Shipment,
  type ShipmentEvent,
  type StatusGroup,
} from "@tiba/core";
import type { TFunction } from "i18next";
import type { IconAppearance } from "../../components";
import type { Translator } from "../../i18n";

type DisplayGroup = StatusGroup | "undocumented" | "notFound";

const GROUP_APPEARANCES: Record<DisplayGroup, IconAppearance> = {
  received: { icon: "download-outline", tone: "neutral" },
  inReview: { icon: "search-outline", tone: "neutral" },
  documentsNeeded: { icon: "document-attach-outline", tone: "warning" },
  refile: { icon: "documents-outline", tone: "warning" },
  restricted: { icon: "hand-left-outline", tone: "danger" },
  assessed: { icon: "receipt-outline", tone: "primary" },
  corrected: { icon: "create-outline", tone: "warning" },
  overdue: { icon: "alarm-outline", tone: "danger" },
  paid: { icon: "wallet-outline", tone: "success" },
  released: { icon: "checkmark-circle-outline", tone: "success" },
  rejected: { icon: "close-circle-outline", tone: "danger" },
  cancelled: { icon: "ban-outline", tone: "danger" },
  reExported: { icon: "return-up-back-outline", tone: "danger" },
  undocumented: { icon: "information-circle-outline", tone: "neutral" },
  notFound: { icon: "cube-outline", tone: "neutral" },
};

const CARRIER_ACRONYMS = ["PT", "CV", "DHL", "EMS", "JNE", "SF", "TNT", "UPS", "FedEx"];

export function getStatusAppearance(
  statusCode: string | undefined,
): IconAppearance & { group: DisplayGroup } {
  const group =
    statusCode === undefined ? "notFound" : (findParcelStatus(statusCode)?.group ?? "undocumented");
  return { group, ...GROUP_APPEARANCES[group] };
}

/** Returns our title for a documented code, otherwise the service's description. */
export function getEventTitle({ statusCode, description }: ShipmentEvent, t: TFunction): string {
  const status = findParcelStatus(statusCode);
  if (status) return t(`parcelStatuses.${status.code}.title`);
  return description || t("tracking.statusCode", { statusCode });
}

/** Converts the service's upper-case "DHL EXPRESS" to "DHL Express". */
export function formatCarrierName(carrier: string): string {
  return carrier.replace(
    /[A-Z]{2,}/g,
    (word) =>
      CARRIER_ACRONYMS.find((acronym) => acronym.toUpperCase() === word) ??
      word.charAt(0) + word.slice(1).toLowerCase(),
  );
}

/** Formats `instant` as its clock time when it is today, otherwise as its date. */
export function formatCheckTime(instant: IsoInstant, locale: Locale): string {
  return getJakartaDate(instant) === getJakartaDate()
    ? formatClockTime(instant, locale)
    : formatCompactDate(instant, locale);
}

export function formatShipmentSummary(
  { waybill, carrier, events }: Shipment,
  { t, locale }: Translator,
): string {
  const event = getClearanceProgress(events)?.event;
  const assessment = getAssessment(events);
  return [
    [waybill, formatCarrierName(carrier)].filter(Boolean).join(" · "),
    event && `${getEventTitle(event, t)} (${formatEventTime(event.at, locale)})`,
    assessment.kind === "assessed" &&
      `${t("tracking.assessment.total")}: ${formatRupiah(assessment.total, locale)}`,
    `tiba://track/${waybill}`,
  ]
    .filter(Boolean)
    .join("\n");
}
