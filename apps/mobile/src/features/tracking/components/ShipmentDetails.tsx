import {
  formatEventTime,
  getClearanceProgress,
  type Shipment,
  type ShipmentEvent,
} from "@tiba/core";
import type { ComponentType, ReactElement } from "react";
import { EventTimeline, SectionLabel, type TimelineEntry } from "../../../components";
import { useI18n, type Translator } from "../../../i18n";
import { getEventTitle, getStatusAppearance } from "../statusPresentation";
import { AssessmentCard, type EstimateLineProps } from "./AssessmentCard";
import { EvidenceChecklist } from "./EvidenceChecklist";
import { StatusCard } from "./StatusCard";

function buildTimelineEntry(event: ShipmentEvent, { t, locale }: Translator): TimelineEntry {
  return {
    ...getStatusAppearance(event.statusCode),
    title: getEventTitle(event, t),
    caption: [formatEventTime(event.at, locale), event.office, event.statusCode]
      .filter(Boolean)
      .join(" · "),
    expandedText:
      event.description && t("tracking.officialWording", { description: event.description }),
  };
}

export function ShipmentDetails({
  shipment,
  EstimateLine,
}: {
  shipment: Shipment;
  EstimateLine: ComponentType<EstimateLineProps>;
}): ReactElement {
  const translator = useI18n();
  return (
    <>
      <StatusCard shipment={shipment} />
      {getClearanceProgress(shipment.events)?.status?.group === "documentsNeeded" && (
        <EvidenceChecklist />
      )}
      <AssessmentCard shipment={shipment} EstimateLine={EstimateLine} />
      {shipment.events.length > 0 && (
        <>
          <SectionLabel>{translator.t("tracking.timeline")}</SectionLabel>
          <EventTimeline
            entries={shipment.events.map((event) => buildTimelineEntry(event, translator))}
          />
        </>
      )}
    </>
  );
}
