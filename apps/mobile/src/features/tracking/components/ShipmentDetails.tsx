import {
  formatEventTime,
  getClearanceProgress,
  type Shipment,
  type ShipmentEvent,
} from "@tiba/core";
import { memo, type ComponentType, type ReactElement } from "react";
import { EventTimeline, SectionLabel, type TimelineEntry } from "../../../components";
import { useI18n, type Translator } from "../../../i18n";
import { getEventTitle, getStatusAppearance } from "../statusPresentation";
import { AssessmentCard, type EstimateLineProps } from "./AssessmentCard";
import { EvidenceChecklist } from "./EvidenceChecklist";
import { StatusCard } from "./StatusCard";

function buildTimelineEntry(
  event: ShipmentEvent,
  isCurrent: boolean,
  { t, locale }: Translator,
): TimelineEntry {
  const { icon, tone } = getStatusAppearance(event.statusCode);
  return {
    icon,
    tone: isCurrent ? tone : "neutral",
    title: getEventTitle(event, t),
    caption: [formatEventTime(event.at, locale), event.office, event.statusCode]
      .filter(Boolean)
      .join(" ·\u00a0"),
    expandedText:
      event.description && t("tracking.officialWording", { description: event.description }),
  };
}

export const ShipmentDetails = memo(function ShipmentDetails({
  shipment,
  EstimateLine,
}: {
  shipment: Shipment;
  EstimateLine: ComponentType<EstimateLineProps>;
}): ReactElement {
  const translator = useI18n();
  const progress = getClearanceProgress(shipment.events);
  return (
    <>
      <StatusCard shipment={shipment} />
      {progress?.status?.group === "documentsNeeded" && <EvidenceChecklist />}
      <AssessmentCard shipment={shipment} EstimateLine={EstimateLine} />
      {shipment.events.length > 0 && (
        <>
          <SectionLabel>{translator.t("tracking.timeline")}</SectionLabel>
          <EventTimeline
            entries={shipment.events.map((event) =>
              buildTimelineEntry(event, event === progress?.event, translator),
            )}
          />
        </>
      )}
    </>
  );
});
